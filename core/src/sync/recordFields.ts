import * as z from 'zod';

import {
  createTextSchema,
  defaultToNull,
  recordIdSchema,
  timestampSchema,
  uuidSchema,
} from '../common/fields';

export const PROVIDERS = ['healthHub', 'watchA', 'bandB', 'foodApp', 'scaleC'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** The fields of every synchronized record. A record with `deletedAt` is a tombstone. */
export const baseRecordSchema = z.object({
  id: recordIdSchema,
  memberId: uuidSchema,
  updatedAt: timestampSchema,
  deletedAt: defaultToNull(timestampSchema),
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;

/** The fields of a record that a provider can import. */
export const importFields = {
  provider: defaultToNull(z.enum(PROVIDERS)),
  externalId: defaultToNull(createTextSchema(1, 300)),
  isHidden: z.boolean().default(false),
};

export function getImportId(provider: Provider, externalId: string): string {
  return `${provider}:${externalId}`;
}
