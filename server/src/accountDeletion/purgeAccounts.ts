import { rm } from 'node:fs/promises';

import { eq, isNotNull, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { lockAffectedPosts } from '../community/contentRows';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/database';
import { revokeAllGrants } from '../devices/revokeGrants';
import { getUserMediaDirectory } from '../media/mediaPaths';

export const PURGE_JOB_NAME = 'purge-deleted-accounts';

const JOB_TABLES = [sql`pgboss.job`, sql`pgboss.archive`];

async function purgeAccount(context: ServerContext, userId: string): Promise<void> {
  const { configuration, database } = context;
  await revokeAllGrants(context, userId);
  await rm(getUserMediaDirectory(configuration, userId), { recursive: true, force: true });
  for (const table of JOB_TABLES)
    await database.execute(sql`delete from ${table} where strpos(data::text, ${userId}) > 0`);
  // Last, so that a failed step is repeated by the next run. Every other row cascades from this one.
  await runTransaction(database, async (transaction) => {
    await lockAffectedPosts(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}

/** Removes every row and file of the accounts that are marked as deleted. */
export async function purgeDeletedAccounts(context: ServerContext): Promise<void> {
  const deletedUsers = await context.database
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedAt));
  for (const { id: userId } of deletedUsers) {
    await purgeAccount(context, userId).catch((err: Error) =>
      context.logger.error({ err, userId }, 'Account purge failed'),
    );
  }
}
