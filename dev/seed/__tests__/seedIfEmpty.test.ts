import { describe, expect } from 'vitest';

import { it } from '../../testing/serverFixture';
import { seedIfEmpty } from '..';

describe('seedIfEmpty', () => {
  it('refuses a database whose seeding was interrupted', async ({ server }) => {
    await server.context.database.execute('alter table plans add check (false)');
    await Promise.allSettled([seedIfEmpty(server)]);

    await expect(seedIfEmpty(server)).rejects.toThrow('Seeding was interrupted');
  });
});
