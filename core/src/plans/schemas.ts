import * as z from 'zod';

import {
  dateSchema,
  describeRule,
  recordIdSchema,
  timestampSchema,
  uuidSchema,
} from '../common/fields';
import { QUANTITIES } from '../common/quantities';
import {
  prescriptionSchema,
  titleSchema,
  weekSchema,
  workoutItemSchema,
} from '../training/schemas';

export const PLAN_DAYS = [1, 2, 3, 4, 5, 6, 7];
const MAX_WORKOUT_COUNT = QUANTITIES.planWeeks.max * PLAN_DAYS.length;
const MAX_ASSIGNED_MEMBER_COUNT = 200;

export const MAX_WORKOUT_NOTE_LENGTH =
  prescriptionSchema.shape.note.unwrap().unwrap().maxLength ?? undefined;
export const MAX_ITEM_NOTE_LENGTH =
  workoutItemSchema.shape.note.unwrap().unwrap().maxLength ?? undefined;

const planWorkoutSchema = prescriptionSchema.extend({
  items: prescriptionSchema.shape.items.min(1),
});
export type PlanWorkout = z.infer<typeof planWorkoutSchema>;

/** The position of a workout in its plan. A slot holds at most one workout. */
export type PlanSlot = Pick<PlanWorkout, 'week' | 'day'>;

export function getSlotKey({ week, day }: PlanSlot): string {
  return `w${week}d${day}`;
}

export const workoutContentSchema = planWorkoutSchema.omit({ week: true, day: true });
export type WorkoutContent = z.infer<typeof workoutContentSchema>;

const contentFields = {
  title: titleSchema,
  weeks: weekSchema,
  workouts: z.array(planWorkoutSchema).max(MAX_WORKOUT_COUNT),
};

export const planSchema = z.object({
  id: uuidSchema,
  ...contentFields,
  /** Starts at 1 and increases with each save that changes the content. */
  revision: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Plan = z.infer<typeof planSchema>;
export type PlanContent = Pick<Plan, keyof typeof contentFields>;

export const planSummarySchema = planSchema.omit({ workouts: true }).extend({
  workoutCount: z.int(),
  firstExerciseId: recordIdSchema.nullable(),
  /** The coach's clients whose assignment of this plan is active and has not ended. */
  clientCount: z.int(),
});
export type PlanSummary = z.infer<typeof planSummarySchema>;

export const savePlanRequestSchema = z
  .object({
    ...contentFields,
    baseRevision: z
      .int()
      .min(0)
      .optional()
      .describe('The revision that was edited, or 0 for a new plan. Omit it to overwrite.'),
  })
  .refine(
    ({ weeks, workouts }) => workouts.every(({ week }) => week <= weeks),
    describeRule('workouts', 'validation_failed', 'week must not exceed weeks'),
  )
  .refine(
    ({ workouts }) => new Set(workouts.map(getSlotKey)).size === workouts.length,
    describeRule('workouts', 'validation_failed', 'each pair of week and day must be unique'),
  );
export type SavePlanRequest = z.infer<typeof savePlanRequestSchema>;

export const duplicatePlanRequestSchema = planSchema.pick({ id: true, title: true });
export type DuplicatePlanRequest = z.infer<typeof duplicatePlanRequestSchema>;

export const assignPlanRequestSchema = z.object({
  assignmentId: uuidSchema.describe('Chosen by the caller, so that a retry assigns nothing twice'),
  memberIds: z.array(uuidSchema).min(1).max(MAX_ASSIGNED_MEMBER_COUNT),
  startDate: dateSchema,
});
export type AssignPlanRequest = z.infer<typeof assignPlanRequestSchema>;
