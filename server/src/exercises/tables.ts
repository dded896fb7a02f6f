import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

import { EQUIPMENT_TYPES, MUSCLE_GROUPS, TRACKING_TYPES } from '@core/exercises/schemas';

/** Rows are archived and never deleted, because plans and logs refer to them by id. */
export const exercises = pgTable('exercises', {
  id: text().primaryKey(),
  name: text().notNull(),
  muscleGroup: text({ enum: MUSCLE_GROUPS }).notNull(),
  equipment: text({ enum: EQUIPMENT_TYPES }).notNull(),
  trackingType: text({ enum: TRACKING_TYPES }).notNull().default('reps'),
  isPerSide: boolean().notNull().default(false),
  cues: text().array().notNull(),
  videoUrl: text().notNull(),
  thumbUrl: text().notNull(),
  isArchived: boolean().notNull().default(false),
});
