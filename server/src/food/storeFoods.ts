import { eq, inArray, or, sql } from 'drizzle-orm';

import type { Food } from '@core/food/catalog';

import everydayCatalog from '../../assets/foods/everydayFoods.json';
import { type Database, runTransaction } from '../db/database';
import { foodCatalog, foods } from './tables';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

export interface CatalogFood extends Food {
  /** Further words that find the food. */
  aliases: string;
}

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / INSERT_BATCH_SIZE) }, (_, index) =>
    rows.slice(index * INSERT_BATCH_SIZE, (index + 1) * INSERT_BATCH_SIZE),
  );
}

/** Replaces the everyday or the imported foods, and the catalog's version, in one transaction. */
async function replaceFoods(
  database: Database,
  isEveryday: boolean,
  catalogFoods: readonly CatalogFood[],
): Promise<void> {
  const foodRows = catalogFoods.map((food, sortOrder) => ({ ...food, isEveryday, sortOrder }));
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
    for (const batch of splitIntoBatches(foodRows)) await transaction.insert(foods).values(batch);
    await transaction.delete(foodCatalog);
    await transaction.insert(foodCatalog).values({});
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
  return distinctFoods.length;
}
