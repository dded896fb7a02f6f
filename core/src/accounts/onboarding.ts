import * as z from 'zod';

import type { IsoDate } from '../common/dates';
import { createQuantitySchema, dateSchema } from '../common/fields';
import { QUANTITIES } from '../common/quantities';
import { isAdult, MIN_AGE_YEARS } from './profile';
import { nameSchema } from './schemas';

export interface Identity {
  name: string;
  birthDate: IsoDate;
}

export function createIdentitySchema(
  today: IsoDate,
): z.ZodObject<{ name: typeof nameSchema; birthDate: typeof dateSchema }> {
  return z.object({
    name: nameSchema,
    birthDate: dateSchema.refine((birthDate) => isAdult(birthDate, today), {
      message: `must be at least ${MIN_AGE_YEARS} years ago`,
      params: { code: 'under_age' },
    }),
  });
}

export const bodySizeSchema = z.object({
  heightCm: createQuantitySchema(QUANTITIES.height),
  weightKg: createQuantitySchema(QUANTITIES.bodyWeight),
});
export type BodySize = z.infer<typeof bodySizeSchema>;
