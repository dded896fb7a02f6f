import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import type { TestUser } from '@dev/testing/testUsers';

function requestSearch({ api }: Pick<TestUser, 'api'>, query: string) {
  return api.get('/foods', { params: { query } });
}

describe('GET /foods', () => {
  it.for([
    ['egg', 'Egg'],
    ['banana', 'Banana'],
    ['chiken breast', 'Chicken breast, cooked'],
    ['breast chicken', 'Chicken breast, cooked'],
    ['mlik', 'Milk, whole'],
    ['mozarela', 'Mozzarella cheese'],
    ['strawberry', 'Strawberries'],
    ['TOMATOES', 'Tomato'],
    ['caffè latte', 'Latte'],
    ['cheese', 'Cheddar cheese'],
    ['courgette', 'Zucchini, cooked'],
    ['avoc', 'Avocado'],
    ['large smoked banana', 'Banana'],
  ])('ranks first for "%s": %s', async ([query, expectedName], { member }) => {
    const response = await requestSearch(member, query);

    expect(response.data.items[0].name).toBe(expectedName);
  });

  it.for(['', 'xylophone', '%', "' & !:* \\", '\0', '寿司'])(
    'returns no foods for %j',
    async (query, { member }) => {
      expect((await requestSearch(member, query)).data).toEqual({ items: [] });
    },
  );

  it('refuses a query over 100 characters', async ({ member }) => {
    expect((await requestSearch(member, 'a'.repeat(101))).status).toBe(400);
  });

  it('requires a session', async ({ server }) => {
    expect((await requestSearch(server, 'egg')).status).toBe(401);
  });
});

describe('GET /foods/:foodId', () => {
  it("returns USDA's energy for whole milk", async ({ member }) => {
    expect((await member.api.get('/foods/11111000')).data).toMatchObject({
      name: 'Milk, whole',
      per100g: { kcal: 61 },
    });
  });

  it('returns 404 for an unknown id', async ({ member }) => {
    expect((await member.api.get('/foods/1')).status).toBe(404);
  });
});
