import { sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { runCommand } from './runCommand';

runCommand(async (database) => {
  const { rowCount } = await database.update(users).set({ syncEpoch: sql`gen_random_uuid()` });
  console.log(`Reset the sync epoch of ${rowCount} accounts`);
});
