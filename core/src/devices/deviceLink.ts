import * as z from 'zod';

import { defaultToNull, timestampSchema } from '../common/fields';
import { baseRecordSchema, PROVIDERS } from '../sync/recordFields';

/** Its id is the `provider`. */
export const deviceLinkSchema = baseRecordSchema.extend({
  provider: z.enum(PROVIDERS),
  status: z.enum(['connected', 'expired', 'revoked']),
  lastSyncAt: defaultToNull(timestampSchema),
});
export type DeviceLink = z.infer<typeof deviceLinkSchema>;
