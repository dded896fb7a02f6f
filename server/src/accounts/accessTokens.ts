import { createSecretKey } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';
import { FifoMap } from 'toad-cache';

import type { Configuration } from '../configuration';

const AUDIENCE = 'api';
const MAX_CACHED_TOKEN_COUNT = 10_000;
/** Bounds the cache's memory. An issued token has about 170 characters. */
const MAX_TOKEN_LENGTH = 500;

interface VerifiedToken {
  tokenSecret: string;
  sessionId: string | undefined;
  expiresAtMs: number;
}

/** A client sends the same token until it expires, so its signature is verified once. */
const verifiedTokens = new FifoMap<VerifiedToken>(MAX_CACHED_TOKEN_COUNT);

export function signAccessToken(
  {
    tokenSecret,
    accessTokenLifetimeSec,
  }: Pick<Configuration, 'tokenSecret' | 'accessTokenLifetimeSec'>,
  sessionId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setAudience(AUDIENCE)
    .setExpirationTime(`${accessTokenLifetimeSec}s`)
    .sign(createSecretKey(tokenSecret, 'utf8'));
}

/** Returns the session id, or undefined for an invalid or expired token. */
export async function verifyAccessToken(
  { tokenSecret }: Pick<Configuration, 'tokenSecret'>,
  accessToken: string,
): Promise<string | undefined> {
  if (accessToken.length > MAX_TOKEN_LENGTH) return undefined;
  const cachedToken = verifiedTokens.get(accessToken);
  if (cachedToken?.tokenSecret === tokenSecret && Date.now() < cachedToken.expiresAtMs)
    return cachedToken.sessionId;

  try {
    const { payload } = await jwtVerify(accessToken, createSecretKey(tokenSecret, 'utf8'), {
      algorithms: ['HS256'],
      audience: AUDIENCE,
    });
    const { sub: sessionId, exp: expiresAtSec = 0 } = payload;
    verifiedTokens.set(accessToken, { tokenSecret, sessionId, expiresAtMs: expiresAtSec * 1000 });
    return sessionId;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
