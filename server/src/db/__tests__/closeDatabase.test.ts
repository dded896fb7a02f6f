import { expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';

import { closeDatabase, openDatabase } from '../database';

it('runs a statement that still waits for a connection before it closes', async ({ server }) => {
  const { configuration, logger } = server.context;
  const database = await openDatabase(configuration.databaseUrl, logger);
  const result = database.$client.query('select 7 as value');

  await closeDatabase(database);

  expect((await result).rows).toEqual([{ value: 7 }]);
});
