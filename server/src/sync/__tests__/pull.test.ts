import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { insertRecords, pushMutations } from '@dev/testing/testUsers';

import { PULL_PAGE_SIZE } from '../pullChanges';

async function pullPage(member, cursor) {
  return (await member.api.get('/sync/pull', { params: { cursor } })).data;
}

describe('GET /sync/pull', () => {
  it('returns only the changes after the cursor', async ({ member }) => {
    await pushMutations(member, [createMutation('measurements', { id: 'first' })]);
    const { cursor } = await pullPage(member);
    await pushMutations(member, [createMutation('mealEntries', { id: 'second' })]);

    expect((await pullPage(member, cursor)).changes).toMatchObject([
      { collection: 'mealEntries', record: { id: 'second' } },
    ]);
  });

  it('returns a record exactly as the push confirmed it', async ({ member }) => {
    const [result] = await pushMutations(member, [
      createMutation('measurements', { weightKg: 150.4 * 0.45359237 }),
    ]);

    expect((await pullPage(member)).changes[0].record).toEqual(result.record);
  });

  it('continues on a second page', async ({ server, member }) => {
    await insertRecords(
      server,
      member.id,
      Array.from({ length: PULL_PAGE_SIZE + 3 }, () => createMutation('mealEntries')),
    );

    const { cursor } = await pullPage(member);

    expect(await pullPage(member, cursor)).toMatchObject({
      hasMore: false,
      changes: { length: 3 },
    });
  });

  it('returns one page when few records hold many versions', async ({ server, member }) => {
    for (const kcal of [100, 200, 300]) {
      const meals = Array.from({ length: 400 }, (_, index) =>
        createMutation('mealEntries', { id: `meal-${index}`, kcal }),
      );
      await insertRecords(server, member.id, meals);
    }

    expect(await pullPage(member)).toMatchObject({ hasMore: false, changes: { length: 400 } });
  });

  it('names a malformed cursor', async ({ member }) => {
    expect((await pullPage(member, 'garbage')).error.details).toMatchObject([{ field: 'cursor' }]);
  });
});
