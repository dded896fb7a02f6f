import * as z from 'zod';

import { createListSchema } from '@core/common/api';
import { foodSchema, MAX_FOOD_QUERY_LENGTH } from '@core/food/catalog';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { MEMBER_OR_COACH } from '../http/routeOptions';
import { createCatalogSearch, getFood } from './foodQueries';
import { storeEverydayFoods } from './storeFoods';

export async function registerFood(app: App, { database }: ServerContext): Promise<void> {
  await storeEverydayFoods(database);
  const searchFoods = createCatalogSearch(database);

  app.get(
    '/foods',
    {
      config: { ...MEMBER_OR_COACH, isSessionCheckDeferred: true },
      schema: {
        summary: 'Search the food catalog, best match first',
        querystring: z.object({ query: z.string().max(MAX_FOOD_QUERY_LENGTH) }),
        response: { 200: createListSchema(foodSchema) },
      },
    },
    async ({ session, query }) => ({ items: await searchFoods(session, query.query) }),
  );

  app.get(
    '/foods/:foodId',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: 'Read a food',
        params: z.object({ foodId: z.coerce.number().pipe(z.int32()) }),
        response: { 200: foodSchema },
      },
    },
    ({ params }) => getFood(database, params.foodId),
  );
}
