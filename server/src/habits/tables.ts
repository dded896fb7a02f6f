import { boolean, date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { Habit } from '@core/habits/schemas';

import { createRecordIndexes, recordColumns, referenceRecord } from '../sync/recordColumns';

export const habits = pgTable(
  'habits',
  {
    ...recordColumns,
    title: text().notNull(),
    schedule: integer().array().notNull(),
    reminderTime: text(),
    active: boolean().notNull(),
    scheduleVersions: jsonb().$type<Habit['scheduleVersions']>().notNull(),
  },
  createRecordIndexes,
);

export const habitChecks = pgTable(
  'habit_checks',
  {
    ...recordColumns,
    habitId: text().notNull(),
    date: date().notNull(),
    done: boolean().notNull(),
  },
  (table) => [
    ...createRecordIndexes(table),
    index().on(table.memberId, table.habitId, table.date),
    referenceRecord('habit_checks_habit_fk', [table.memberId, table.habitId], habits),
  ],
);
