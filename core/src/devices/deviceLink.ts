import * as z from 'zod';

import { defaultToNull, timestampSchema } from '../common/fields';
import { baseRecordSchema, type Provider, PROVIDERS } from '../sync/recordFields';
import { HEALTH_DATA_TYPES } from './providers';

/** Its id is the `provider`. */
export const deviceLinkSchema = baseRecordSchema.extend({
  provider: z.enum(PROVIDERS),
  /** `expired` is access lost outside the app, and `revoked` a disconnection inside it. */
  status: z.enum(['connected', 'expired', 'revoked']),
  lastSyncAt: defaultToNull(timestampSchema),
  /** The types that the member denied or, in HealthKit, that returned no data. */
  skippedTypes: z.array(z.enum(HEALTH_DATA_TYPES)).max(HEALTH_DATA_TYPES.length).default([]),
  /** True from an outage or a rate limit until the next successful read. */
  hasSyncFailed: z.boolean().default(false),
});
export type DeviceLink = z.infer<typeof deviceLinkSchema>;

export function createLinkEdit(
  provider: Provider,
  fields: Partial<DeviceLink>,
): { collection: 'deviceLinks'; record: Partial<DeviceLink> & { id: string } } {
  return { collection: 'deviceLinks', record: { ...fields, id: provider, provider } };
}
