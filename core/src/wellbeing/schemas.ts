import * as z from 'zod';

import {
  createTextSchema,
  dateSchema,
  defaultToNull,
  describeRule,
  recordIdSchema,
  timestampSchema,
  weekdaySchema,
} from '../common/fields';
import { EQUIPMENT_TYPES } from '../exercises/schemas';
import { baseRecordSchema } from '../sync/recordFields';

export const PAUSE_REASONS = ['illness', 'holiday', 'other'] as const;

export const pauseInputSchema = z
  .object({
    startDate: dateSchema,
    /** Inclusive. Null until the member ends an open-ended pause. */
    endDate: defaultToNull(dateSchema),
    reason: z.enum(PAUSE_REASONS).default('other'),
  })
  .refine(
    (pause) => pause.endDate === null || pause.endDate >= pause.startDate,
    describeRule('endDate', 'end_before_start', 'must not precede startDate'),
  );
export type PauseInput = z.infer<typeof pauseInputSchema>;

export const pauseSchema = pauseInputSchema.safeExtend(baseRecordSchema.shape);
export type Pause = z.infer<typeof pauseSchema>;

export const INTAKE_ID = 'intake';
export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const LIFE_STAGES = ['pregnant', 'postpartum', 'perimenopause', 'menopause'] as const;

export const intakeInputSchema = z.object({
  experience: z.enum(EXPERIENCE_LEVELS),
  equipment: z.array(z.enum(EQUIPMENT_TYPES)).max(EQUIPMENT_TYPES.length),
  availableWeekdays: z.array(weekdaySchema).max(7),
  injuries: createTextSchema(0, 1000).default(''),
  lifeStage: defaultToNull(z.enum(LIFE_STAGES)),
});

export const intakeSchema = baseRecordSchema.extend(intakeInputSchema.shape);
export type Intake = z.infer<typeof intakeSchema>;

export const CHECK_IN_METRICS = ['energy', 'sleep', 'stress', 'soreness'] as const;
export type CheckInMetric = (typeof CHECK_IN_METRICS)[number];

export const RATINGS: readonly number[] = [1, 2, 3, 4, 5];
const ratingSchema = z.literal(RATINGS);

export const checkInInputSchema = z.object({
  energy: ratingSchema,
  sleep: ratingSchema,
  stress: ratingSchema,
  soreness: ratingSchema,
  note: createTextSchema(0, 1000).default(''),
});
export type CheckInInput = z.input<typeof checkInInputSchema>;

export const checkInSchema = baseRecordSchema.extend({
  date: dateSchema,
  ...checkInInputSchema.shape,
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** Identifies the revision that the coach read, so a later check-in or an edit is unread. */
export const checkInReadSchema = z.object({ checkInUpdatedAt: timestampSchema });

/** Identifies the revision of the workout log that the coach read, so an edit is unread. */
export const painReportReadSchema = z.object({
  logId: recordIdSchema,
  logUpdatedAt: timestampSchema,
});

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
