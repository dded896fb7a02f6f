import * as z from 'zod';

const errorDetailSchema = z.object({ field: z.string(), message: z.string() });
type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.array(errorDetailSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const errorResponseSchema = z.object({ error: errorBodySchema });

export interface ListResponse<Item> {
  items: Item[];
  nextCursor?: string;
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

const MAX_DETAIL_COUNT = 20;

export function createValidationError(allDetails: ErrorDetail[]): ErrorBody {
  const details = allDetails.slice(0, MAX_DETAIL_COUNT);
  const message = details.map((detail) => `${detail.field}: ${detail.message}`).join('; ');
  return { code: 'validation_failed', message, details };
}

export function convertZodError({ issues }: z.ZodError): ErrorBody {
  return createValidationError(
    issues.map(({ path, message }) => ({ field: path.join('.'), message })),
  );
}

export function createFieldError(code: string, field: string, message: string): ErrorBody {
  return { code, message: `${field}: ${message}`, details: [{ field, message }] };
}
