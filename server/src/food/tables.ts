import { date, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { QUANTITIES } from '@core/common/quantities';
import { MEAL_SLOTS, type MealEntry } from '@core/food/schemas';

import { checkRange, isoTimestamp } from '../db/columns';
import { referenceOwnUpload } from '../media/tables';
import { createRecordIndexes, importColumns, recordColumns } from '../sync/recordColumns';

const nutrientColumns = {
  kcal: integer().notNull(),
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
};

export const mealEntries = pgTable(
  'meal_entries',
  {
    ...recordColumns,
    date: date().notNull(),
    slot: text({ enum: MEAL_SLOTS }).notNull(),
    name: text().notNull(),
    portion: text().notNull(),
    ...nutrientColumns,
    photoUrl: text(),
    createdAt: isoTimestamp(),
    source: text().$type<MealEntry['source']>().notNull(),
    ...importColumns,
  },
  (table) => [
    ...createRecordIndexes(table),
    referenceOwnUpload('meal_entries_photo_fk', [table.memberId, table.photoUrl]),
    checkRange('meal_entries_kcal_range', table.kcal, QUANTITIES.mealEnergy),
  ],
);

export const nutritionTargets = pgTable(
  'nutrition_targets',
  { ...recordColumns, effectiveFrom: date().notNull(), ...nutrientColumns },
  createRecordIndexes,
);
