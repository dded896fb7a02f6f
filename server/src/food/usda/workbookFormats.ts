import * as z from 'zod';

import type { FoodPortion } from '@core/food/catalog';
import type { Nutrients } from '@core/food/nutrients';

import type { WorkbookFormat } from './readWorkbook';

const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;

/** Also accepts a number stored as text. A comma is refused, because "1,200" is ambiguous. */
function createNumberSchema(min: number, max: number): z.ZodType<number> {
  return z.preprocess(
    (cell) => (typeof cell === 'string' && DECIMAL_PATTERN.test(cell) ? Number(cell) : cell),
    z.number(`must be a number between ${min} and ${max}`).min(min).max(max),
  );
}

function createLabelSchema(maxLength: number): z.ZodString {
  return z.string(`must be text of at most ${maxLength} characters`).max(maxLength);
}

const codeSchema = createNumberSchema(10_000_000, 99_999_999).refine(
  Number.isInteger,
  'must be an integer',
);
const gramsPer100gSchema = createNumberSchema(0, 100);

export const DESCRIPTION_WORKBOOK: WorkbookFormat<{ code: number; name: string; aliases: string }> =
  {
    title: 'Foods and Beverages',
    headers: {
      code: 'Food code',
      name: 'Main food description',
      aliases: 'Additional food description',
    },
    rowSchema: z.object({
      code: codeSchema,
      name: createLabelSchema(200),
      aliases: z.preprocess((cell) => String(cell ?? ''), createLabelSchema(2000)),
    }),
  };

export const NUTRIENT_WORKBOOK: WorkbookFormat<{ code: number } & Nutrients> = {
  title: 'FNDDS Nutrient Values',
  headers: {
    code: 'Food code',
    kcal: 'Energy (kcal)',
    proteinG: 'Protein (g)',
    carbsG: 'Carbohydrate (g)',
    fatG: 'Total Fat (g)',
  },
  rowSchema: z.object({
    code: codeSchema,
    kcal: createNumberSchema(0, 1000),
    proteinG: gramsPer100gSchema,
    carbsG: gramsPer100gSchema,
    fatG: gramsPer100gSchema,
  }),
};

export const PORTION_WORKBOOK: WorkbookFormat<{ code: number } & FoodPortion> = {
  title: 'Portions and Weights',
  headers: { code: 'Food code', label: 'Portion description', grams: 'Portion weight (g)' },
  rowSchema: z.object({
    code: codeSchema,
    label: createLabelSchema(200),
    grams: createNumberSchema(0, 20_000),
  }),
};
