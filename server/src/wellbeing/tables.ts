import { sql } from 'drizzle-orm';
import { boolean, check, date, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { EQUIPMENT_TYPES } from '@core/exercises/schemas';
import { CYCLE_SYMPTOMS, type Intake, type Pause } from '@core/wellbeing/schemas';

import { createRecordIndexes, recordColumns } from '../sync/recordColumns';

export const pauses = pgTable(
  'pauses',
  {
    ...recordColumns,
    startDate: date().notNull(),
    endDate: date(),
    reason: text().$type<Pause['reason']>().notNull(),
  },
  (table) => [
    ...createRecordIndexes(table),
    check('pauses_date_order', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

export const intakes = pgTable(
  'intakes',
  {
    ...recordColumns,
    experience: text().$type<Intake['experience']>().notNull(),
    equipment: text({ enum: EQUIPMENT_TYPES }).array().notNull(),
    availableWeekdays: integer().array().notNull(),
    injuries: text().notNull(),
    lifeStage: text().$type<Intake['lifeStage']>(),
  },
  createRecordIndexes,
);

export const checkIns = pgTable(
  'check_ins',
  {
    ...recordColumns,
    date: date().notNull(),
    energy: integer().notNull(),
    sleep: integer().notNull(),
    stress: integer().notNull(),
    soreness: integer().notNull(),
    note: text().notNull(),
  },
  createRecordIndexes,
);

export const cycleEntries = pgTable(
  'cycle_entries',
  {
    ...recordColumns,
    date: date().notNull(),
    isPeriodDay: boolean().notNull(),
    symptoms: text({ enum: CYCLE_SYMPTOMS }).array().notNull(),
  },
  createRecordIndexes,
);
