import { and, eq } from 'drizzle-orm';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@core/common/dates';
import { clampValue } from '@core/common/numbers';
import { createLinkEdit } from '@core/devices/deviceLink';
import { getImportRange } from '@core/devices/planImport';

import { users } from '../accounts/tables';
import { getDateInTimezone } from '../accounts/timezones';
import type { ServerContext } from '../context';
import { saveRecords } from '../sync/applyMutations';
import { type MemberTransaction, runMemberTransaction } from '../sync/memberTransaction';
import { getAdapter } from './adapters';
import { isFailureOfKind, ProviderError, type ProviderTokens } from './adapters/ProviderAdapter';
import type { SampleList } from './adapters/SampleList';
import { decryptValue, encryptValue } from './encryption';
import {
  getOffsetTimestamp,
  type Grant,
  type GrantKey,
  matchDueGrants,
  matchGrant,
  updateGrant,
} from './grantQueries';
import { importSamples } from './importSamples';
import { providerGrants } from './tables';

/** Releases the grant if the process that reads it ends. */
const LOCK_TIMEOUT_MS = 20 * MINUTE_MS;
const BASE_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 6 * HOUR_MS;

async function fetchSamples(
  { configuration, database }: ServerContext,
  grant: Grant,
): Promise<SampleList[]> {
  const adapter = getAdapter(configuration, grant.provider);
  const tokens = await decryptValue<ProviderTokens>(
    configuration,
    'provider-tokens',
    grant.encryptedTokens,
  );
  if (!tokens) throw new ProviderError('unauthorized', 'TOKEN_SECRET does not decrypt the tokens');

  const [member] = await database
    .select({ timezone: users.timezone })
    .from(users)
    .where(eq(users.id, grant.memberId));
  if (!member) return [];
  const { timezone } = member;
  const lastReadDate =
    grant.lastReadAt && getDateInTimezone(timezone, Date.parse(grant.lastReadAt));
  const range = getImportRange(getDateInTimezone(timezone), lastReadDate);
  try {
    return await adapter.fetchSamples(tokens, range, timezone);
  } catch (error) {
    if (!adapter.refreshTokens || !isFailureOfKind(error, 'unauthorized')) throw error;
    const newTokens = await adapter.refreshTokens(tokens);
    // Stored before their first use, which invalidates the previous refresh token.
    await updateGrant(database, grant, {
      encryptedTokens: await encryptValue(configuration, 'provider-tokens', newTokens),
    });
    return adapter.fetchSamples(newTokens, range, timezone);
  }
}

async function storeSamples(
  transaction: MemberTransaction,
  grant: Grant,
  lists: SampleList[],
): Promise<void> {
  const lastReadAt = new Date().toISOString();
  const isCurrent = await updateGrant(transaction.database, grant, {
    lastReadAt,
    lockedUntil: null,
    failureCount: 0,
  });
  if (!isCurrent) return;
  await importSamples(transaction, grant, lists);
  await saveRecords(transaction, 'server', [
    createLinkEdit(grant.provider, {
      status: 'connected',
      lastSyncAt: lastReadAt,
      hasSyncFailed: false,
    }),
  ]);
}

async function expireGrant(transaction: MemberTransaction, { id, provider }: Grant): Promise<void> {
  const { rowCount } = await transaction.database
    .delete(providerGrants)
    .where(eq(providerGrants.id, id));
  if (rowCount === 0) return;
  await saveRecords(transaction, 'server', [
    createLinkEdit(provider, { status: 'expired', hasSyncFailed: false }),
  ]);
}

async function scheduleRetry(
  transaction: MemberTransaction,
  grant: Grant,
  error: unknown,
): Promise<void> {
  const backoffMs = Math.min(BASE_BACKOFF_MS * 2 ** grant.failureCount, MAX_BACKOFF_MS);
  const retryAfterMs = error instanceof ProviderError ? error.retryAfterMs : 0;
  const isCurrent = await updateGrant(transaction.database, grant, {
    failureCount: grant.failureCount + 1,
    lockedUntil: getOffsetTimestamp(clampValue(retryAfterMs, backoffMs, DAY_MS)),
  });
  if (!isCurrent) return;
  await saveRecords(transaction, 'server', [
    createLinkEdit(grant.provider, { hasSyncFailed: true }),
  ]);
}

/**
 * Imports from one provider, unless the grant is locked or was read within `minAgeMs`. The lock
 * serializes token refreshes across processes without holding a database connection.
 */
export async function syncGrant(
  context: ServerContext,
  key: GrantKey,
  minAgeMs: number,
): Promise<void> {
  const [grant] = await context.database
    .update(providerGrants)
    .set({ lockedUntil: getOffsetTimestamp(LOCK_TIMEOUT_MS) })
    .where(and(matchGrant(key), matchDueGrants(minAgeMs)))
    .returning();
  if (!grant) return;

  try {
    const lists = await fetchSamples(context, grant);
    await runMemberTransaction(context, grant.memberId, (transaction) =>
      storeSamples(transaction, grant, lists),
    );
  } catch (err) {
    context.logger[err instanceof ProviderError ? 'warn' : 'error'](
      { err, provider: grant.provider },
      'Provider import failed',
    );
    await runMemberTransaction(context, grant.memberId, (transaction) =>
      isFailureOfKind(err, 'unauthorized')
        ? expireGrant(transaction, grant)
        : scheduleRetry(transaction, grant, err),
    );
  }
}
