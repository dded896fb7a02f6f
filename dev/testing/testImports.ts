import type { ImportCollection } from '@core/devices/planImport';
import type { RecordOf } from '@core/sync/collections';
import { getImportId, type Provider } from '@core/sync/recordFields';

import { createRecord } from './fixtures';

/** Returns a valid imported record with a new `externalId`. */
export function createImport<Name extends ImportCollection>(
  collection: Name,
  provider: Provider,
  fields: Partial<RecordOf<Name>> = {},
): RecordOf<Name> {
  const externalId = crypto.randomUUID();
  const id = getImportId(provider, externalId);
  return createRecord(collection, { id, source: 'import', provider, externalId, ...fields });
}
