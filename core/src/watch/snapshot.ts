import * as z from 'zod';

import { dateSchema, uuidSchema } from '../common/fields';

const watchSetSchema = z.object({
  exerciseId: z.string(),
  exerciseName: z.string(),
  setNumber: z.int(),
  setCount: z.int(),
  isTimed: z.boolean(),
  isPerSide: z.boolean(),
  amount: z.int().describe('Reps, or seconds when isTimed'),
  displayLoad: z.number().describe("In the member's unit"),
  loadKg: z.number().describe('The value to log while displayLoad is unchanged'),
  restSec: z.int(),
});
export type WatchSet = z.infer<typeof watchSetSchema>;

const watchWorkoutSchema = z.object({
  id: z.string(),
  title: z.string(),
  isDone: z.boolean(),
  sets: z.array(watchSetSchema).describe('In the order of performance'),
});
export type WatchWorkout = z.infer<typeof watchWorkoutSchema>;

const watchDaySchema = z.object({
  date: dateSchema,
  startsAtMs: z.int(),
  endsAtMs: z.int().describe('Exclusive'),
  isPaused: z.boolean(),
  stepsRecordId: z.string(),
  stepCount: z.int(),
  habits: z.array(
    z.object({ id: z.string(), checkId: z.string(), title: z.string(), isDone: z.boolean() }),
  ),
  workouts: z.array(watchWorkoutSchema),
});
export type WatchDay = z.infer<typeof watchDaySchema>;

const stepperRangeSchema = z.object({ min: z.number(), max: z.number(), step: z.number() });

const loggerSettingsSchema = z.object({
  loadSymbol: z.string(),
  kgPerLoadUnit: z.number(),
  loadRange: stepperRangeSchema,
  repsRange: stepperRangeSchema,
  durationRange: stepperRangeSchema,
  maxSetIntervalMs: z.int().describe('A longer interval between sets is excluded from durationMin'),
  maxDurationMin: z.int(),
});
export type LoggerSettings = z.infer<typeof loggerSettingsSchema>;

/** The response of `GET /watch/today`. Snapshot.swift and Snapshot.kt decode it. */
export const watchSnapshotSchema = z.object({
  memberId: uuidSchema,
  serverTimeMs: z.int(),
  days: z.array(watchDaySchema).describe('Today, and tomorrow for a watch that stays offline'),
  loggerSettings: loggerSettingsSchema,
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
