import { LOCAL_MEDIA_PREFIX } from '@core/media/schemas';
import { getCollectionRules, getStringField } from '@core/sync/registry';

import type { OutboxEntry } from '@/storage/Outbox';

import { replaceRecordFields } from '../sync/outboxEntries';

/**
 * Returns the entries that the server rejected because it lacks their upload, as it does after a
 * restored backup. Each has a local path and no error, so that its cached image is uploaded again.
 */
export function createReuploadEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  return entries
    .filter(({ error }) => error?.code === 'missing_reference')
    .flatMap((entry) => {
      const { media } = getCollectionRules(entry.change.collection);
      const lostPath = media && getStringField(entry.change.record, media.field);
      if (!lostPath) return [];
      const fields = { [media.field]: LOCAL_MEDIA_PREFIX + lostPath };
      return [{ ...replaceRecordFields(entry, fields), error: undefined }];
    });
}
