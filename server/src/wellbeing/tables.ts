import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { EQUIPMENT_TYPES } from '@core/exercises/schemas';
import { CYCLE_SYMPTOMS, type Intake, type Pause } from '@core/wellbeing/schemas';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../db/columns';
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

const readMarkColumns = {
  memberId: recordColumns.memberId,
  coachId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** The check-in that each coach last read of each member. */
export const checkInReads = pgTable(
  'check_in_reads',
  { ...readMarkColumns, checkInUpdatedAt: isoTimestamp().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.coachId] })],
);

/** The revision that each coach last read of each workout log that reports pain. */
export const painReportReads = pgTable(
  'pain_report_reads',
  { ...readMarkColumns, logId: text().notNull(), logUpdatedAt: isoTimestamp().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.logId, table.coachId] })],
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
