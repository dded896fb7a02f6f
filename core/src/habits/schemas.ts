import * as z from 'zod';

import type { IsoDate } from '../common/dates';
import {
  createTextSchema,
  dateSchema,
  defaultToNull,
  recordIdSchema,
  timeSchema,
  weekdaySchema,
} from '../common/fields';
import { baseRecordSchema } from '../sync/recordFields';

const weekdaysSchema = z.array(weekdaySchema).max(7);

export const habitSchema = baseRecordSchema.extend({
  title: createTextSchema(1, 80),
  schedule: weekdaysSchema.min(1),
  reminderTime: defaultToNull(timeSchema),
  active: z.boolean().default(true),
  /** Oldest first, maintained by `appendScheduleVersion`. An inactive period has no weekdays. */
  scheduleVersions: z
    .array(z.object({ effectiveFrom: dateSchema, weekdays: weekdaysSchema }))
    .max(2000)
    .default([]),
});
export type Habit = z.infer<typeof habitSchema>;

export const habitInputSchema = habitSchema.pick({
  title: true,
  schedule: true,
  reminderTime: true,
  active: true,
});

export const habitCheckSchema = baseRecordSchema.extend({
  habitId: recordIdSchema,
  date: dateSchema,
  done: z.boolean(),
});
export type HabitCheck = z.infer<typeof habitCheckSchema>;

export function getHabitCheckId(habitId: string, date: IsoDate): string {
  return `${habitId}:${date}`;
}
