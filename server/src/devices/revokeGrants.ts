import { eq } from 'drizzle-orm';

import { createLinkEdit } from '@core/devices/deviceLink';

import type { ServerContext } from '../context';
import { saveRecords } from '../sync/applyMutations';
import { runMemberTransaction } from '../sync/memberTransaction';
import { getAdapter } from './adapters';
import type { ProviderTokens } from './adapters/ProviderAdapter';
import { decryptValue } from './encryption';
import { type Grant, type GrantKey, matchGrant } from './grantQueries';
import { providerGrants } from './tables';

/** Never rejects: the tokens are already deleted, so an outage leaves Sorrel without access too. */
async function revokeAtProvider(
  { configuration, logger }: ServerContext,
  { provider, encryptedTokens }: Grant,
): Promise<void> {
  try {
    const tokens = await decryptValue<ProviderTokens>(
      configuration,
      'provider-tokens',
      encryptedTokens,
    );
    if (tokens) await getAdapter(configuration, provider).revokeAccess?.(tokens);
  } catch (err) {
    logger.warn({ err, provider }, 'Provider revocation failed');
  }
}

/** Disconnects one provider and keeps its imports. */
export async function revokeGrant(context: ServerContext, key: GrantKey): Promise<void> {
  const [grant] = await runMemberTransaction(context, key.memberId, async (transaction) => {
    await saveRecords(transaction, 'server', [
      createLinkEdit(key.provider, { status: 'revoked', hasSyncFailed: false }),
    ]);
    return transaction.database.delete(providerGrants).where(matchGrant(key)).returning();
  });
  if (grant) await revokeAtProvider(context, grant);
}

/** Revokes and removes every provider grant of an account that is being deleted. */
export async function revokeAllGrants(context: ServerContext, userId: string): Promise<void> {
  const grants = await context.database
    .delete(providerGrants)
    .where(eq(providerGrants.memberId, userId))
    .returning();
  await Promise.all(grants.map((grant) => revokeAtProvider(context, grant)));
}
