import { errors, jwtVerify, SignJWT } from 'jose';

import type { Configuration } from '../configuration';

const AUDIENCE = 'api';

export function signAccessToken(
  { tokenSecret, accessTokenLifetimeSec }: Configuration,
  sessionId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setAudience(AUDIENCE)
    .setExpirationTime(`${accessTokenLifetimeSec}s`)
    .sign(Buffer.from(tokenSecret));
}

/** Returns the session id, or undefined for an invalid or expired token. */
export async function verifyAccessToken(
  { tokenSecret }: Configuration,
  accessToken: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(accessToken, Buffer.from(tokenSecret), {
      algorithms: ['HS256'],
      audience: AUDIENCE,
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
