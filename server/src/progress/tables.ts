import { sql } from 'drizzle-orm';
import { boolean, check, date, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

import { QUANTITIES } from '@core/common/quantities';
import {
  type Badge,
  CIRCUMFERENCE_FIELDS,
  type Goal,
  GOAL_TYPES,
  type Measurement,
  PHOTO_POSES,
} from '@core/progress/schemas';

import { checkRange, isoTimestamp } from '../db/columns';
import { referenceOwnUpload } from '../media/tables';
import { createRecordIndexes, importColumns, recordColumns } from '../sync/recordColumns';

export const measurements = pgTable(
  'measurements',
  {
    ...recordColumns,
    date: date().notNull(),
    weightKg: doublePrecision(),
    bodyFatPct: doublePrecision(),
    waistCm: doublePrecision(),
    hipsCm: doublePrecision(),
    chestCm: doublePrecision(),
    source: text().$type<Measurement['source']>().notNull(),
    ...importColumns,
  },
  (table) => [
    ...createRecordIndexes(table),
    checkRange('measurements_weight_range', table.weightKg, QUANTITIES.bodyWeight),
    checkRange('measurements_body_fat_range', table.bodyFatPct, QUANTITIES.bodyFat),
    checkRange('measurements_waist_range', table.waistCm, QUANTITIES.circumference),
    checkRange('measurements_hips_range', table.hipsCm, QUANTITIES.circumference),
    checkRange('measurements_chest_range', table.chestCm, QUANTITIES.circumference),
  ],
);

export const goals = pgTable(
  'goals',
  {
    ...recordColumns,
    type: text({ enum: GOAL_TYPES }).notNull(),
    title: text(),
    measurementField: text({ enum: CIRCUMFERENCE_FIELDS }),
    start: doublePrecision().notNull(),
    target: doublePrecision().notNull(),
    currentValue: doublePrecision(),
    unit: text().notNull(),
    dueDate: date(),
    status: text().$type<Goal['status']>().notNull(),
    achievedOn: date(),
  },
  (table) => [
    ...createRecordIndexes(table),
    check('goals_target_differs', sql`${table.target} <> ${table.start}`),
  ],
);

export const progressPhotos = pgTable(
  'progress_photos',
  {
    ...recordColumns,
    date: date().notNull(),
    pose: text({ enum: PHOTO_POSES }).notNull(),
    storagePath: text().notNull(),
    sharedWithCoach: boolean().notNull(),
  },
  (table) => [
    ...createRecordIndexes(table),
    referenceOwnUpload('progress_photos_file_fk', [table.memberId, table.storagePath]),
  ],
);

export const badges = pgTable(
  'badges',
  {
    ...recordColumns,
    kind: text().$type<Badge['kind']>().notNull(),
    refId: text(),
    valueKg: doublePrecision(),
    earnedAt: isoTimestamp().notNull(),
  },
  createRecordIndexes,
);
