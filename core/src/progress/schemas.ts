import * as z from 'zod';

import {
  createQuantitySchema,
  createTextSchema,
  dateSchema,
  defaultToNull,
  describeRule,
  timestampSchema,
} from '../common/fields';
import { QUANTITIES, type Quantity } from '../common/quantities';
import { mediaPathSchema } from '../media/schemas';
import { baseRecordSchema, importFields } from '../sync/recordFields';

export const CIRCUMFERENCE_FIELDS = ['waistCm', 'hipsCm', 'chestCm'] as const;
export const MEASUREMENT_FIELDS = ['weightKg', 'bodyFatPct', ...CIRCUMFERENCE_FIELDS] as const;
export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];

const circumferenceSchema = defaultToNull(createQuantitySchema(QUANTITIES.circumference));

const measurementValuesSchema = z.object({
  date: dateSchema,
  weightKg: defaultToNull(createQuantitySchema(QUANTITIES.bodyWeight)),
  bodyFatPct: defaultToNull(createQuantitySchema(QUANTITIES.bodyFat)),
  waistCm: circumferenceSchema,
  hipsCm: circumferenceSchema,
  chestCm: circumferenceSchema,
});

/** Requires at least one value, and reports its absence on `primaryField`. */
export function createMeasurementInputSchema(
  primaryField: MeasurementField,
): typeof measurementValuesSchema {
  return measurementValuesSchema.refine(
    (measurement) => MEASUREMENT_FIELDS.some((field) => measurement[field] !== null),
    describeRule(
      primaryField,
      'empty_measurement',
      `one of ${MEASUREMENT_FIELDS.join(', ')} is required`,
    ),
  );
}

export const measurementSchema = createMeasurementInputSchema('weightKg').safeExtend({
  ...baseRecordSchema.shape,
  source: z.enum(['app', 'import']).default('app'),
  ...importFields,
});
export type Measurement = z.infer<typeof measurementSchema>;

export const GOAL_TYPES = [
  'weight',
  'bodyFat',
  'measurement',
  'steps',
  'workoutsPerWeek',
  'custom',
] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const GOAL_QUANTITIES: Record<GoalType, Quantity> = {
  weight: QUANTITIES.bodyWeight,
  bodyFat: QUANTITIES.bodyFat,
  measurement: QUANTITIES.circumference,
  steps: QUANTITIES.steps,
  workoutsPerWeek: QUANTITIES.weeklyWorkoutCount,
  custom: QUANTITIES.customGoalValue,
};

export const goalInputSchema = z
  .object({
    type: z.enum(GOAL_TYPES),
    title: defaultToNull(createTextSchema(1, 80)),
    measurementField: defaultToNull(z.enum(CIRCUMFERENCE_FIELDS)),
    start: z.number(),
    target: z.number(),
    /** The manually entered value of a custom goal. */
    currentValue: defaultToNull(createQuantitySchema(QUANTITIES.customGoalValue)),
    unit: createTextSchema(0, 20),
    dueDate: defaultToNull(dateSchema),
  })
  .refine(
    (goal) => goal.target !== goal.start,
    describeRule('target', 'target_equals_start', 'must differ from start'),
  )
  .refine(
    (goal) => goal.type !== 'measurement' || goal.measurementField !== null,
    describeRule('measurementField', 'required', 'is required when type is measurement'),
  )
  .superRefine((goal, context) => {
    const { min, max } = GOAL_QUANTITIES[goal.type];
    for (const field of ['start', 'target'] as const) {
      if (goal[field] >= min && goal[field] <= max) continue;
      const message = `must be between ${min} and ${max}, received ${goal[field]}`;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export const goalSchema = goalInputSchema.safeExtend({
  ...baseRecordSchema.shape,
  status: z.enum(['active', 'achieved', 'abandoned']).default('active'),
  /** Derived: the date of the value that reached the target. */
  achievedOn: defaultToNull(dateSchema),
});
export type Goal = z.infer<typeof goalSchema>;

export const PHOTO_POSES = ['front', 'side', 'back'] as const;

export const progressPhotoSchema = baseRecordSchema.extend({
  date: dateSchema,
  pose: z.enum(PHOTO_POSES),
  storagePath: mediaPathSchema,
  sharedWithCoach: z.boolean().default(false),
});
export type ProgressPhoto = z.infer<typeof progressPhotoSchema>;

export const badgeSchema = baseRecordSchema.extend({
  kind: z.enum(['pb', 'streak7', 'streak30', 'streak100', 'firstWorkout']),
  /** The id of the exercise (pb), the habit (streak) or the workout log (firstWorkout). */
  refId: defaultToNull(z.string()),
  /** The estimated one-rep max of a pb badge, which outlives its log. */
  valueKg: defaultToNull(z.number()),
  earnedAt: timestampSchema,
});
export type Badge = z.infer<typeof badgeSchema>;
