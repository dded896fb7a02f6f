import * as z from 'zod';

import {
  createQuantitySchema,
  createTextSchema,
  dateSchema,
  defaultToNull,
  describeRule,
  recordIdSchema,
  timestampSchema,
  uuidSchema,
  weekdaySchema,
} from '../common/fields';
import { QUANTITIES } from '../common/quantities';
import { baseRecordSchema, importFields } from '../sync/recordFields';

export const MAX_TITLE_LENGTH = 80;
export const MAX_LOGGED_SET_COUNT = 600;

const repsSchema = createQuantitySchema(QUANTITIES.reps);
const loadSchema = createQuantitySchema(QUANTITIES.load);
const setDurationSchema = createQuantitySchema(QUANTITIES.setDuration);

export const weekSchema = createQuantitySchema(QUANTITIES.planWeeks);
export const titleSchema = createTextSchema(1, MAX_TITLE_LENGTH);

export const workoutItemSchema = z
  .object({
    exerciseId: recordIdSchema,
    sets: createQuantitySchema(QUANTITIES.setCount),
    /** The lower bound when `targetRepsMax` is set. Zero for a timed exercise. */
    targetReps: repsSchema,
    targetRepsMax: defaultToNull(repsSchema),
    targetDurationSec: defaultToNull(setDurationSchema),
    targetLoadKg: defaultToNull(loadSchema),
    restSec: createQuantitySchema(QUANTITIES.restDuration),
    isPerSide: z.boolean().default(false),
    isSupersetWithNext: z.boolean().default(false),
    note: defaultToNull(createTextSchema(0, 500)),
  })
  .refine(
    (item) => item.targetRepsMax === null || item.targetRepsMax > item.targetReps,
    describeRule('targetRepsMax', 'invalid_rep_range', 'must be greater than targetReps'),
  );
export type WorkoutItem = z.infer<typeof workoutItemSchema>;

export function isTimedItem(item: WorkoutItem): boolean {
  return item.targetDurationSec !== null;
}

/** One day of a plan. */
export const prescriptionSchema = z.object({
  week: weekSchema,
  day: weekdaySchema,
  title: titleSchema,
  note: defaultToNull(createTextSchema(0, 1000)),
  items: z.array(workoutItemSchema).max(30),
});

export const planAssignmentSchema = baseRecordSchema.extend({
  planId: uuidSchema,
  title: titleSchema,
  weeks: weekSchema,
  startDate: dateSchema,
  status: z.enum(['active', 'completed', 'cancelled']),
});
export type PlanAssignment = z.infer<typeof planAssignmentSchema>;

export const scheduledWorkoutSchema = baseRecordSchema.extend({
  ...prescriptionSchema.shape,
  assignmentId: recordIdSchema,
  date: dateSchema,
  /** True once the coach has adjusted it for this member; later plan edits then skip it. */
  isCustomized: z.boolean().default(false),
});
export type ScheduledWorkout = z.infer<typeof scheduledWorkoutSchema>;

/** The member's changes to the scheduled workout with the same id. */
export const workoutOverrideSchema = baseRecordSchema.extend({
  movedToDate: defaultToNull(dateSchema),
  isSkipped: z.boolean().default(false),
  startedAt: defaultToNull(timestampSchema),
});
export type WorkoutOverride = z.infer<typeof workoutOverrideSchema>;

const loggedSetSchema = z.object({
  exerciseId: recordIdSchema,
  reps: repsSchema,
  loadKg: loadSchema,
  durationSec: setDurationSchema.nullish(),
  /** The prescribed exercise, when the member swapped it for `exerciseId`. */
  replacedExerciseId: recordIdSchema.nullish(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

export const workoutLogSchema = baseRecordSchema.extend({
  /** The id of the scheduled workout, or null for an unplanned workout. */
  workoutId: defaultToNull(recordIdSchema),
  title: defaultToNull(titleSchema),
  date: dateSchema,
  startedAt: defaultToNull(timestampSchema),
  sets: z.array(loggedSetSchema).max(MAX_LOGGED_SET_COUNT),
  rpe: defaultToNull(createQuantitySchema(QUANTITIES.rpe)),
  durationMin: createQuantitySchema(QUANTITIES.workoutDuration),
  note: defaultToNull(createTextSchema(0, 1000)),
  hasReportedPain: z.boolean().default(false),
  source: z.enum(['app', 'watch', 'import']).default('app'),
  ...importFields,
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;

/** Its id is the `exerciseId`. `reps` and `loadKg` describe the set behind the estimate. */
export const personalBestSchema = baseRecordSchema.extend({
  exerciseId: recordIdSchema,
  best1RmKg: z.number(),
  reps: repsSchema,
  loadKg: loadSchema,
  workoutLogId: recordIdSchema,
  date: dateSchema,
});
export type PersonalBest = z.infer<typeof personalBestSchema>;
