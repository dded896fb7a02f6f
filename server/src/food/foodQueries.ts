import { eq } from 'drizzle-orm';

import type { Food } from '@core/food/catalog';

import { authorizeSession, type UncheckedSession } from '../accounts/principal';
import { createSessionQuery } from '../accounts/sessionQuery';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { buildFoodIndex, type FoodIndex } from './foodIndex';
import { foods } from './tables';

type CatalogSearch = (session: UncheckedSession, query: string) => Promise<Food[]>;

const selectCatalogVersion = createSessionQuery<{ version: string }>(
  'select_food_catalog_version',
  'select version from food_catalog',
);

/**
 * Searches an index in this process's memory. Each search reads the catalog's version, so the index
 * is rebuilt after an import, also one by another process.
 */
export function createCatalogSearch(database: Database): CatalogSearch {
  let cache: { version: string; index: Promise<FoodIndex> } | undefined;

  async function loadIndex(): Promise<FoodIndex> {
    try {
      return buildFoodIndex(await database.select().from(foods));
    } catch (error) {
      cache = undefined;
      throw error;
    }
  }

  return async (session, query) => {
    const [catalog] = await selectCatalogVersion(database, session);
    if (!catalog) {
      await authorizeSession(database, session);
      return [];
    }
    if (cache?.version !== catalog.version)
      cache = { version: catalog.version, index: loadIndex() };
    return (await cache.index).searchFoods(query);
  };
}

export async function getFood(database: Database, foodId: number): Promise<Food> {
  const { id, name, per100g, portions } = foods;
  const [food] = await database
    .select({ id, name, per100g, portions })
    .from(foods)
    .where(eq(id, foodId));
  if (!food) throw createNotFoundError('food', String(foodId));
  return food;
}
