import { randomInt } from 'node:crypto';

import { and, eq, gt, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';

import { createFieldError } from '@core/common/api';
import {
  type DeviceAuthorization,
  type DeviceName,
  formatUserCode,
  USER_CODE_ALPHABET,
  USER_CODE_LENGTH,
  WATCHES_RESOURCE,
} from '@core/watch/pairing';

import type { Principal } from '../accounts/principal';
import { createSecret, hashSecret } from '../accounts/secrets';
import { type SessionTokens, startSession } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { RequestError } from '../http/RequestError';
import { signalResourceChanged } from '../realtime/signals';
import { watchPairings } from './tables';

const CODE_LIFETIME_SEC = 600;
const POLL_INTERVAL_SEC = 5;
/** Below the interval, so that network jitter does not cause `slow_down`. */
const MIN_POLL_INTERVAL_MS = 4000;
const VERIFICATION_URI = 'sorrel://settings/watch';

const isUnexpired = gt(watchPairings.expiresAt, sql`now()`);

function createUserCode(): string {
  return Array.from({ length: USER_CODE_LENGTH }, () =>
    USER_CODE_ALPHABET.charAt(randomInt(USER_CODE_ALPHABET.length)),
  ).join('');
}

export async function startPairing(
  database: Queryable,
  deviceName: string,
): Promise<DeviceAuthorization> {
  const deviceCode = createSecret();
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_SEC * 1000).toISOString();
  await database.delete(watchPairings).where(lt(watchPairings.expiresAt, sql`now()`));
  const [pairing] = await database
    .insert(watchPairings)
    .values({
      deviceCodeHash: hashSecret(deviceCode),
      userCode: createUserCode(),
      deviceName,
      expiresAt,
    })
    .onConflictDoNothing({ target: watchPairings.userCode })
    .returning();
  if (!pairing) return startPairing(database, deviceName);
  return {
    deviceCode,
    userCode: formatUserCode(pairing.userCode),
    verificationUri: VERIFICATION_URI,
    expiresInSec: CODE_LIFETIME_SEC,
    intervalSec: POLL_INTERVAL_SEC,
  };
}

/** Idempotent for one member. A code that another member approved counts as unknown. */
export async function approvePairing(
  database: Queryable,
  { userId, sessionId }: Principal,
  userCode: string,
): Promise<DeviceName> {
  const isAvailable = or(isNull(watchPairings.userId), eq(watchPairings.userId, userId));
  const [pairing] = await database
    .update(watchPairings)
    .set({ userId, approverSessionId: sessionId })
    .where(and(eq(watchPairings.userCode, userCode), isUnexpired, isAvailable))
    .returning({ deviceName: watchPairings.deviceName });
  if (pairing) return pairing;
  throw new RequestError(
    400,
    createFieldError('unknown_user_code', 'userCode', 'is unknown, expired or already used'),
  );
}

/** Records a poll that yields no tokens, and returns its RFC 8628 error. */
async function recordUnapprovedPoll(
  database: Queryable,
  deviceCodeHash: string,
): Promise<RequestError> {
  const isMatch = and(eq(watchPairings.deviceCodeHash, deviceCodeHash), isUnexpired);
  const [pairing] = await database.select().from(watchPairings).where(isMatch);
  if (!pairing) {
    const message = 'deviceCode is unknown, expired or already used';
    return new RequestError(400, { code: 'expired_token', message });
  }
  await database
    .update(watchPairings)
    .set({ lastPolledAt: new Date().toISOString() })
    .where(isMatch);
  const { lastPolledAt } = pairing;
  if (lastPolledAt && Date.now() - Date.parse(lastPolledAt) < MIN_POLL_INTERVAL_MS) {
    const message = `The polling interval must be at least ${POLL_INTERVAL_SEC} seconds`;
    return new RequestError(400, { code: 'slow_down', message });
  }
  const message = 'userCode has not been approved';
  return new RequestError(400, { code: 'authorization_pending', message });
}

/** Deletes the pairing in the statement that reads it, so a code starts at most one session. */
export async function redeemDeviceCode(
  context: ServerContext,
  deviceCode: string,
): Promise<SessionTokens> {
  const deviceCodeHash = hashSecret(deviceCode);
  const isApproved = isNotNull(watchPairings.userId);
  const [pairing] = await context.database
    .delete(watchPairings)
    .where(and(eq(watchPairings.deviceCodeHash, deviceCodeHash), isUnexpired, isApproved))
    .returning();
  if (!pairing?.userId) throw await recordUnapprovedPoll(context.database, deviceCodeHash);

  const { userId, deviceName } = pairing;
  const { accessToken, refreshToken } = await startSession(context, userId, deviceName);
  signalResourceChanged(context, [userId], WATCHES_RESOURCE);
  return { accessToken, refreshToken };
}
