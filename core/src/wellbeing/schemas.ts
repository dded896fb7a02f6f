import * as z from 'zod';

import {
  createTextSchema,
  dateSchema,
  defaultToNull,
  describeRule,
  weekdaySchema,
} from '../common/fields';
import { EQUIPMENT_TYPES } from '../exercises/schemas';
import { baseRecordSchema } from '../sync/recordFields';

export const pauseSchema = baseRecordSchema
  .extend({
    startDate: dateSchema,
    /** Inclusive. Null until the member ends an open-ended pause. */
    endDate: defaultToNull(dateSchema),
    reason: z.enum(['illness', 'holiday', 'other']).default('other'),
  })
  .refine(
    (pause) => pause.endDate === null || pause.endDate >= pause.startDate,
    describeRule('endDate', 'end_before_start', 'must not precede startDate'),
  );
export type Pause = z.infer<typeof pauseSchema>;

export const INTAKE_ID = 'intake';

export const intakeSchema = baseRecordSchema.extend({
  experience: z.enum(['beginner', 'intermediate', 'advanced']),
  equipment: z.array(z.enum(EQUIPMENT_TYPES)).max(EQUIPMENT_TYPES.length),
  availableWeekdays: z.array(weekdaySchema).max(7),
  injuries: createTextSchema(0, 1000).default(''),
  lifeStage: defaultToNull(z.enum(['pregnant', 'postpartum', 'perimenopause', 'menopause'])),
});
export type Intake = z.infer<typeof intakeSchema>;

const ratingSchema = z.int().min(1).max(5);

export const checkInSchema = baseRecordSchema.extend({
  date: dateSchema,
  energy: ratingSchema,
  sleep: ratingSchema,
  stress: ratingSchema,
  soreness: ratingSchema,
  note: createTextSchema(0, 1000).default(''),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const CYCLE_SYMPTOMS = [
  'cramps',
  'bloating',
  'headache',
  'fatigue',
  'backPain',
  'breastTenderness',
  'lowMood',
  'poorSleep',
] as const;

/** Its id is the `date`. */
export const cycleEntrySchema = baseRecordSchema.extend({
  date: dateSchema,
  isPeriodDay: z.boolean(),
  symptoms: z.array(z.enum(CYCLE_SYMPTOMS)).max(CYCLE_SYMPTOMS.length).default([]),
});
export type CycleEntry = z.infer<typeof cycleEntrySchema>;
