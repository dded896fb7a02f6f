import { and, eq, isNull } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';

import { MINUTE_MS } from '@core/common/dates';
import type { ImageVariant, SignedUrl } from '@core/media/schemas';

import { sessions, users } from '../accounts/tables';
import type { Configuration } from '../configuration';
import type { ServerContext } from '../context';
import { createForbiddenError } from '../http/RequestError';
import type { MediaReader } from './mediaAccess';

const URL_LIFETIME_MS = 5 * MINUTE_MS;

/** The audience binds a signature to one path, and keeps it from passing as an access token. */
function getAudience(path: string): string {
  return `media:${path}`;
}

function throwSignatureError(): never {
  throw createForbiddenError('signature is invalid, expired or revoked');
}

export async function createSignedUrl(
  { publicUrl, tokenSecret }: Configuration,
  sessionId: string,
  path: string,
  variant: ImageVariant,
): Promise<SignedUrl> {
  const expiresAt = new Date(Date.now() + URL_LIFETIME_MS);
  const signature = await new SignJWT({ sub: sessionId, aud: getAudience(path) })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(tokenSecret));
  return {
    url: `${publicUrl}/media/${path}/${variant}?signature=${signature}`,
    expiresAt: expiresAt.toISOString(),
  };
}

/** Returns the user for whom `signature` was issued, provided that her session is still open. */
export async function authenticateSignature(
  { configuration, database }: ServerContext,
  path: string,
  signature: string,
): Promise<MediaReader> {
  const { payload } = await jwtVerify<{ sub: string }>(
    signature,
    Buffer.from(configuration.tokenSecret),
    {
      algorithms: ['HS256'],
      audience: getAudience(path),
    },
  ).catch(throwSignatureError);
  const [reader] = await database
    .select({ userId: users.id, role: users.role })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, payload.sub), isNull(users.suspendedAt), isNull(users.deletedAt)));
  return reader ?? throwSignatureError();
}
