import { isAxiosError } from 'axios';

import { getCollectionRules } from '@core/sync/registry';

import type { OutboxEntry } from '@/storage/Outbox';

import { AppError, getErrorBody } from '../errors';
import { getChangeKey, getLocalMediaPath, replaceRecordFields } from '../sync/outboxEntries';
import type { RecordStore } from '../sync/RecordStore';
import type { LocalImages } from './LocalImages';
import { createReuploadEntries } from './lostUploads';

/** The statuses with which the server refuses the file itself, so that a retry cannot succeed. */
const REFUSAL_STATUSES = [400, 413, 415];

function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof AppError ||
    (isAxiosError(error) && REFUSAL_STATUSES.includes(error.status ?? 0))
  );
}

function isAwaitingUpload({ change, error }: OutboxEntry): boolean {
  return error === undefined && getLocalMediaPath(change) !== null;
}

export function hasImagesToUpload(entries: readonly OutboxEntry[]): boolean {
  return entries.some(isAwaitingUpload) || createReuploadEntries(entries).length > 0;
}

/** Each entry holds the complete record, so a later entry makes an earlier one redundant. */
function isSupersededBy({ change }: OutboxEntry, other: OutboxEntry): boolean {
  return (
    getChangeKey(other.change) === getChangeKey(change) &&
    other.change.record.updatedAt > change.record.updatedAt
  );
}

/** Updates the current entries with `localPath`, which can differ from those before the upload. */
function updateImageEntries(
  records: RecordStore,
  localPath: string,
  updateEntry: (entry: OutboxEntry) => OutboxEntry,
): Promise<void> {
  return records.updateEntries((entries) =>
    entries.filter(({ change }) => getLocalMediaPath(change) === localPath).map(updateEntry),
  );
}

async function resolveEntry(
  records: RecordStore,
  images: LocalImages,
  entry: OutboxEntry,
): Promise<void> {
  const { collection, record } = entry.change;
  const { media } = getCollectionRules(collection);
  const localPath = getLocalMediaPath(entry.change);
  if (!media || !localPath) throw new Error(`${getChangeKey(entry.change)} has no local image`);

  const outbox = records.getOutbox();
  if (outbox.some((other) => isSupersededBy(entry, other))) return records.removeEntries([entry]);
  // A progress photo keeps its first image, so one with a local path is unknown to the server.
  if (record.deletedAt !== null && collection === 'progressPhotos')
    return records.removeEntries([
      entry,
      ...outbox.filter((other) => isSupersededBy(other, entry)),
    ]);
  if (record.deletedAt !== null)
    return records.updateEntries(() => [replaceRecordFields(entry, { [media.field]: null })]);

  try {
    const fields = { [media.field]: await images.uploadImage(localPath, media.purpose) };
    await updateImageEntries(records, localPath, (current) => replaceRecordFields(current, fields));
  } catch (failure) {
    if (!isPermanentFailure(failure)) throw failure;
    const error = getErrorBody(failure);
    await updateImageEntries(records, localPath, (current) => ({ ...current, error }));
  }
}

/** Replaces each local path in the outbox. The image of a deleted or superseded record is not sent. */
export async function uploadOutboxImages(
  records: RecordStore,
  images: LocalImages,
  onEntryResolved: () => Promise<unknown>,
): Promise<void> {
  await records.updateEntries(createReuploadEntries);
  let entry = records.getOutbox().find(isAwaitingUpload);
  while (entry) {
    await resolveEntry(records, images, entry);
    await onEntryResolved();
    entry = records.getOutbox().find(isAwaitingUpload);
  }
}
