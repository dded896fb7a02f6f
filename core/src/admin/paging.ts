import * as z from 'zod';

import { createListSchema, type ListResponse } from '../common/api';

export const PAGE_SIZE = 25;

/** The offset of a page's first row. */
export const cursorSchema = z.coerce.number().int().min(0).max(10_000_000).default(0);

export interface Page<Item> extends ListResponse<Item> {
  totalCount: number;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return createListSchema(itemSchema).extend({ totalCount: z.int() });
}

export function createPage<Item>(items: Item[], offset: number, totalCount: number): Page<Item> {
  const nextOffset = offset + PAGE_SIZE;
  return {
    items,
    totalCount,
    nextCursor: nextOffset < totalCount ? String(nextOffset) : undefined,
  };
}
