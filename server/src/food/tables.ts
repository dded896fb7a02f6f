import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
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
    referenceOwnUpload('meal_entries_photo_fk', [table.memberId, table.photoUrl]),
    checkRange('meal_entries_kcal_range', table.kcal, QUANTITIES.mealEnergy),
  ],
);

export const nutritionTargets = pgTable(
  'nutrition_targets',
  { ...recordColumns, effectiveFrom: date().notNull(), ...nutrientColumns },
  createRecordIndexes,
);

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Every search would scan a GIN index's pending list until the next vacuum. */
const GIN_OPTIONS = { fastupdate: 'off' };

export const foods = pgTable(
  'foods',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    per100g: jsonb('per_100_g').$type<Food['per100g']>().notNull(),
    portions: jsonb().$type<Food['portions']>().notNull(),
    /** True for the foods that ship with the server, false for imported ones. */
    isEveryday: boolean().notNull(),
    sortOrder: integer().notNull(),
    /** The terms that a query must contain to name exactly this food. */
    nameTerms: text().array().notNull(),
    /** The noun that the name modifies: "rice" for "Brown rice, cooked", "cake" for "Rice cake". */
    headTerm: text().notNull(),
    /** The terms of the name and the aliases. */
    searchVector: tsvector().notNull(),
  },
  (table) => [
    index('foods_search_vector_index').using('gin', table.searchVector).with(GIN_OPTIONS),
  ],
);

/** The vocabulary of `foods`, against which a misspelled query term is corrected. */
export const foodTerms = pgTable(
  'food_terms',
  {
    term: text().notNull(),
    isEveryday: boolean().notNull(),
    deletionVariants: text().array().notNull(),
  },
  (table) => [
    primaryKey({ name: 'food_terms_pk', columns: [table.isEveryday, table.term] }),
    index('food_terms_prefix_index').on(table.term.op('text_pattern_ops')),
    index('food_terms_trigram_index').using('gin', table.term.op('gin_trgm_ops')).with(GIN_OPTIONS),
    index('food_terms_variant_index').using('gin', table.deletionVariants).with(GIN_OPTIONS),
  ],
);
