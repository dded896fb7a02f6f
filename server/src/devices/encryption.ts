import { hkdfSync } from 'node:crypto';

import { compactDecrypt, CompactEncrypt } from 'jose';

import type { Configuration } from '../configuration';

const KEY_LENGTH_BYTES = 32;

/** Each purpose has its own key, so a value encrypted for one is useless for another. */
type Purpose = 'provider-tokens' | 'provider-request-secret' | 'provider-ticket';

function deriveKey({ tokenSecret }: Configuration, purpose: Purpose): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', tokenSecret, '', purpose, KEY_LENGTH_BYTES));
}

export function encryptValue(
  configuration: Configuration,
  purpose: Purpose,
  value: unknown,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(configuration, purpose));
}

/** Resolves to null if `ciphertext` was altered or `tokenSecret` has changed. */
export function decryptValue<Value>(
  configuration: Configuration,
  purpose: Purpose,
  ciphertext: string,
): Promise<Value | null> {
  return compactDecrypt(ciphertext, deriveKey(configuration, purpose), {
    keyManagementAlgorithms: ['dir'],
  }).then(
    ({ plaintext }) => JSON.parse(Buffer.from(plaintext).toString()),
    () => null,
  );
}
