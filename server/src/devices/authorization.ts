import { and, eq, gt } from 'drizzle-orm';

import { MINUTE_MS } from '@core/common/dates';
import { createLinkEdit } from '@core/devices/deviceLink';
import { getReturnPath, type ServerProvider } from '@core/devices/providers';

import { hashSecret } from '../accounts/secrets';
import type { Configuration } from '../configuration';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import { saveRecords } from '../sync/applyMutations';
import { runMemberTransaction } from '../sync/memberTransaction';
import { getAdapter } from './adapters';
import { type AuthorizationResult, isFailureOfKind } from './adapters/ProviderAdapter';
import { decryptValue, encryptValue } from './encryption';
import { getOffsetTimestamp, type GrantKey, matchGrant } from './grantQueries';
import { providerAuthorizations, providerGrants } from './tables';

const AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;
const FAILED_DEPENDENCY_STATUS = 424;

type Ticket = Pick<AuthorizationResult, 'state' | 'code'>;

function getCallbackUrl({ publicUrl }: Configuration, provider: ServerProvider): string {
  return `${publicUrl}/devices/${provider}/callback`;
}

function throwTicketError(): never {
  throw new RequestError(400, {
    code: 'invalid_ticket',
    message: 'ticket is invalid, expired, used or issued for another member',
  });
}

function throwProviderError(
  { logger }: ServerContext,
  provider: ServerProvider,
  err: unknown,
): never {
  logger.warn({ err, provider }, 'Provider authorization failed');
  throw new RequestError(FAILED_DEPENDENCY_STATUS, {
    code: isFailureOfKind(err, 'accountIncomplete')
      ? 'provider_account_incomplete'
      : 'provider_unavailable',
    message: `provider ${provider} did not complete the authorization`,
  });
}

/** Returns the URL of the provider's consent page. Replaces the member's pending authorization. */
export async function startAuthorization(context: ServerContext, key: GrantKey): Promise<string> {
  const { configuration, database } = context;
  const { url, state, requestSecret } = await getAdapter(configuration, key.provider)
    .createAuthorization(getCallbackUrl(configuration, key.provider))
    .catch((error) => throwProviderError(context, key.provider, error));
  const fields = {
    stateHash: hashSecret(state),
    encryptedSecret: await encryptValue(configuration, 'provider-request-secret', {
      requestSecret,
    }),
    expiresAt: getOffsetTimestamp(AUTHORIZATION_LIFETIME_MS),
  };
  await database
    .insert(providerAuthorizations)
    .values({ ...key, ...fields })
    .onConflictDoUpdate({
      target: [providerAuthorizations.memberId, providerAuthorizations.provider],
      set: fields,
    });
  return url;
}

/**
 * The callback is not authenticated, so it links nothing. It hands the code to the app on the
 * consenting phone, encrypted together with the state. Only the member who started the
 * authorization can redeem that ticket, so a consent link that is sent to someone else is useless.
 */
export async function createReturnUrl(
  configuration: Configuration,
  provider: ServerProvider,
  ticket: Ticket | null,
): Promise<string> {
  const url = configuration.providers.appUrl + getReturnPath(provider);
  return ticket
    ? `${url}?ticket=${await encryptValue(configuration, 'provider-ticket', ticket)}`
    : url;
}

/** Succeeds once per authorization, because Polar deletes all tokens when a code is used twice. */
async function redeemTicket(
  { configuration, database }: ServerContext,
  { memberId, provider }: GrantKey,
  encryptedTicket: string,
): Promise<AuthorizationResult> {
  const ticket =
    (await decryptValue<Ticket>(configuration, 'provider-ticket', encryptedTicket)) ??
    throwTicketError();
  const [authorization] = await database
    .delete(providerAuthorizations)
    .where(
      and(
        eq(providerAuthorizations.memberId, memberId),
        eq(providerAuthorizations.provider, provider),
        eq(providerAuthorizations.stateHash, hashSecret(ticket.state)),
        gt(providerAuthorizations.expiresAt, new Date().toISOString()),
      ),
    )
    .returning();
  if (!authorization) throwTicketError();
  const secret = await decryptValue<{ requestSecret?: string }>(
    configuration,
    'provider-request-secret',
    authorization.encryptedSecret,
  );
  return { ...ticket, ...secret, callbackUrl: getCallbackUrl(configuration, provider) };
}

export async function completeAuthorization(
  context: ServerContext,
  key: GrantKey,
  ticket: string,
): Promise<void> {
  const tokens = await getAdapter(context.configuration, key.provider)
    .exchangeCode(await redeemTicket(context, key, ticket))
    .catch((error) => throwProviderError(context, key.provider, error));
  const encryptedTokens = await encryptValue(context.configuration, 'provider-tokens', tokens);
  await runMemberTransaction(context, key.memberId, async (transaction) => {
    await transaction.database.delete(providerGrants).where(matchGrant(key));
    await transaction.database.insert(providerGrants).values({ ...key, encryptedTokens });
    await saveRecords(transaction, 'server', [
      createLinkEdit(key.provider, {
        status: 'connected',
        skippedTypes: tokens.skippedTypes ?? [],
        hasSyncFailed: false,
      }),
    ]);
  });
}
