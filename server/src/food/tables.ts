import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { QUANTITIES } from '@core/common/quantities';
import type { Food } from '@core/food/catalog';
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
    index()
      .on(table.memberId, table.photoUrl)
      .where(sql`${table.photoUrl} is not null`),
    referenceOwnUpload('meal_entries_photo_fk', [table.memberId, table.photoUrl]),
    checkRange('meal_entries_kcal_range', table.kcal, QUANTITIES.mealEnergy),
  ],
);

export const nutritionTargets = pgTable(
  'nutrition_targets',
  { ...recordColumns, effectiveFrom: date().notNull(), ...nutrientColumns },
  createRecordIndexes,
);

export const foods = pgTable('foods', {
  id: integer().primaryKey(),
  name: text().notNull(),
  /** Further words that find the food. */
  aliases: text().notNull(),
  per100g: jsonb('per_100_g').$type<Food['per100g']>().notNull(),
  portions: jsonb().$type<Food['portions']>().notNull(),
  /** True for the foods that ship with the server, false for imported ones. */
  isEveryday: boolean().notNull(),
  sortOrder: integer().notNull(),
});

/** Holds one row, which each change to `foods` replaces. */
export const foodCatalog = pgTable('food_catalog', {
  version: uuid().primaryKey().defaultRandom(),
});
