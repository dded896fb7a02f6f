import { eq, inArray, or, sql } from 'drizzle-orm';

import type { Food } from '@core/food/catalog';
import { extractSearchTerms, listDeletionVariants } from '@core/food/searchTerms';

import everydayCatalog from '../../assets/foods/everydayFoods.json';
import { type Database, runTransaction } from '../db/database';
import { foods, foodTerms } from './tables';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;
/** A shorter term with one letter missing is often another word: "beet" and "bet". */
const MIN_MISSPELLING_LENGTH = 7;

export interface CatalogFood extends Food {
  /** Further words that find the food. */
  aliases: string;
}

function listFoodTerms({ name, aliases }: CatalogFood): string[] {
  return extractSearchTerms(`${name} ${aliases}`);
}

function createFoodRow(
  food: CatalogFood,
  isEveryday: boolean,
  sortOrder: number,
): typeof foods.$inferInsert {
  const leadingTerms = extractSearchTerms(food.name.replace(/(,| with ).*/, ''));
  // In an everyday name, the text after a comma is a qualifier. In USDA's "Fish, cod" it is not.
  const identifyingName = isEveryday ? food.name.replace(/,.*/, '') : food.name;
  return {
    ...food,
    isEveryday,
    sortOrder,
    nameTerms: extractSearchTerms(identifyingName),
    headTerm: leadingTerms.at(-1) ?? '',
    searchVector: listFoodTerms(food).join(' '),
  };
}

/** Omits USDA's misspelled aliases, such as "cappucino", so that the same typo is corrected. */
function listVocabulary(catalogFoods: readonly CatalogFood[]): string[] {
  const nameTerms = new Set(catalogFoods.flatMap(({ name }) => extractSearchTerms(name)));
  const nameVariants = new Set([...nameTerms].flatMap(listDeletionVariants));
  const isMisspelling = (term: string): boolean =>
    term.length >= MIN_MISSPELLING_LENGTH && !nameTerms.has(term) && nameVariants.has(term);
  return [...new Set(catalogFoods.flatMap(listFoodTerms))].filter((term) => !isMisspelling(term));
}

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / INSERT_BATCH_SIZE) }, (_, index) =>
    rows.slice(index * INSERT_BATCH_SIZE, (index + 1) * INSERT_BATCH_SIZE),
  );
}

/** Replaces the everyday or the imported foods, and their vocabulary, in one transaction. */
async function replaceFoods(
  database: Database,
  isEveryday: boolean,
  catalogFoods: readonly CatalogFood[],
): Promise<void> {
  const foodRows = catalogFoods.map((food, index) => createFoodRow(food, isEveryday, index));
  const termRows = listVocabulary(catalogFoods).map((term) => ({
    term,
    isEveryday,
    deletionVariants: listDeletionVariants(term),
  }));
  await runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('foods'))`);
    await transaction.delete(foods).where(
      or(
        eq(foods.isEveryday, isEveryday),
        inArray(
          foods.id,
          catalogFoods.map(({ id }) => id),
        ),
      ),
    );
    await transaction.delete(foodTerms).where(eq(foodTerms.isEveryday, isEveryday));
    for (const batch of splitIntoBatches(foodRows)) await transaction.insert(foods).values(batch);
    for (const batch of splitIntoBatches(termRows))
      await transaction.insert(foodTerms).values(batch);
  });
}

/** Runs at every start, so that a release's corrections reach existing servers. */
export function storeEverydayFoods(database: Database): Promise<void> {
  return replaceFoods(database, true, everydayCatalog.foods);
}

/** Keeps the first food of each name, and none that repeats the id or name of an everyday food. */
function removeDuplicateFoods(importedFoods: readonly CatalogFood[]): CatalogFood[] {
  const everydayIds = new Set(everydayCatalog.foods.map(({ id }) => id));
  const foodsByName = new Map<string, CatalogFood>();
  for (const food of [...everydayCatalog.foods, ...importedFoods]) {
    const name = food.name.toLowerCase();
    if (!foodsByName.has(name)) foodsByName.set(name, food);
  }
  return [...foodsByName.values()].filter(({ id }) => !everydayIds.has(id));
}

/** Replaces the previous import. A shorter name ranks higher. Resolves to the stored count. */
export async function storeImportedFoods(
  database: Database,
  importedFoods: readonly CatalogFood[],
): Promise<number> {
  const distinctFoods = removeDuplicateFoods(importedFoods).sort(
    (left, right) => left.name.length - right.name.length,
  );
  await replaceFoods(database, false, distinctFoods);
  await database.execute(sql`vacuum analyze ${foods}, ${foodTerms}`);
  return distinctFoods.length;
}
