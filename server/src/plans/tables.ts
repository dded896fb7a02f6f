import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { QUANTITIES } from '@core/common/quantities';
import type { PlanWorkout } from '@core/plans/schemas';

import { users } from '../accounts/tables';
import { checkRange, creationColumns, isoTimestamp } from '../db/columns';

export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    coachId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    weeks: integer().notNull(),
    workouts: jsonb().$type<PlanWorkout[]>().notNull(),
    revision: integer().notNull(),
    updatedAt: isoTimestamp().notNull(),
    ...creationColumns,
  },
  (table) => [
    index().on(table.coachId),
    checkRange('plans_weeks_range', table.weeks, QUANTITIES.planWeeks),
  ],
);
