import { createSecretKey, type KeyObject } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import type { Configuration } from '../configuration';

const AUDIENCE = 'api';

/** Given the secret as bytes, jose would import it on every call. */
const keysBySecret = new Map<string, KeyObject>();

function getKey(secret: string): KeyObject {
  const key = keysBySecret.get(secret) ?? createSecretKey(secret, 'utf8');
  keysBySecret.set(secret, key);
  return key;
}

export function signAccessToken(
  { tokenSecret, accessTokenLifetimeSec }: Configuration,
  sessionId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setAudience(AUDIENCE)
    .setExpirationTime(`${accessTokenLifetimeSec}s`)
    .sign(getKey(tokenSecret));
}

/** Returns the session id, or undefined for an invalid or expired token. */
export async function verifyAccessToken(
  { tokenSecret }: Configuration,
  accessToken: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(accessToken, getKey(tokenSecret), {
      algorithms: ['HS256'],
      audience: AUDIENCE,
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
