import * as z from 'zod';

import { createTextSchema, describeRule, timestampSchema, uuidSchema } from '../common/fields';

/** The alphabet that RFC 8628 recommends: without vowels or digits, so no word and no lookalike. */
export const USER_CODE_ALPHABET = 'BCDFGHJKLMNPQRSTVWXZ';
export const USER_CODE_LENGTH = 8;
export const MAX_USER_CODE_INPUT_LENGTH = 40;

/** The query key and socket resource of the list of paired watches. */
export const WATCHES_RESOURCE = 'watches';

const USER_CODE_PATTERN = new RegExp(`^[A-Z]{${USER_CODE_LENGTH}}$`);
/** Includes the Unicode dashes that a phone's smart punctuation substitutes for a hyphen. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

export function formatUserCode(userCode: string): string {
  const groupLength = USER_CODE_LENGTH / 2;
  return `${userCode.slice(0, groupLength)}-${userCode.slice(groupLength)}`;
}

export const deviceNameSchema = z.object({ deviceName: createTextSchema(1, 80) });
export type DeviceName = z.infer<typeof deviceNameSchema>;

export const deviceAuthorizationSchema = z.object({
  deviceCode: z.string(),
  userCode: z.string(),
  verificationUri: z.string(),
  expiresInSec: z.int(),
  intervalSec: z.int(),
});
export type DeviceAuthorization = z.infer<typeof deviceAuthorizationSchema>;

export const deviceApprovalSchema = z
  .object({
    userCode: z
      .string()
      .max(MAX_USER_CODE_INPUT_LENGTH, { abort: true })
      .overwrite((text) => text.replace(SEPARATOR_PATTERN, '').toUpperCase()),
  })
  .refine(
    ({ userCode }) => USER_CODE_PATTERN.test(userCode),
    describeRule('userCode', 'malformed_user_code', `must have ${USER_CODE_LENGTH} letters`),
  );
export type DeviceApproval = z.infer<typeof deviceApprovalSchema>;

export const deviceTokenRequestSchema = z.object({ deviceCode: z.string().min(1).max(200) });

export const pairedWatchSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  pairedAt: timestampSchema,
});
export type PairedWatch = z.infer<typeof pairedWatchSchema>;
