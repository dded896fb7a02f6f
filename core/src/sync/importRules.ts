import { createFieldError, type ErrorBody } from '../common/api';
import type { CollectionName, RecordOf } from './collections';
import { getImportId } from './recordFields';

type AnyRecord = RecordOf<CollectionName>;

/** Checks that an import has its natural id, and that no edit turns it into a manual entry. */
export function findImportError(
  record: AnyRecord,
  stored: AnyRecord | undefined,
): ErrorBody | null {
  if (!('externalId' in record)) return null;
  const wasImported = stored !== undefined && 'externalId' in stored && stored.source === 'import';
  if (record.source !== 'import') {
    return wasImported
      ? createFieldError('read_only', 'source', 'an imported record cannot be edited')
      : null;
  }
  if (record.provider === null || record.externalId === null) {
    return createFieldError(
      'validation_failed',
      'externalId',
      'provider and externalId are required when source is import',
    );
  }
  const expectedId = getImportId(record.provider, record.externalId);
  return record.id === expectedId
    ? null
    : createFieldError('validation_failed', 'id', `must be ${expectedId}`);
}
