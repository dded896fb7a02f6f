import { useMemo } from 'react';

import type { Change, CollectionName, Edit, RecordOf, RecordPatch } from '@core/sync/collections';

import { t } from '@/i18n';
import { showToast } from '@/lib/toast';

import { useAccount } from './useAccount';
import { useShowError } from './useShowError';

/** Saves resolve once stored on the phone, to the bests, badges and goal states that they caused. */
interface RecordActions {
  saveRecord: <Name extends CollectionName>(
    collection: Name,
    patch: RecordPatch<Name>,
  ) => Promise<Change[]>;
  saveEdits: (edits: readonly Edit[]) => Promise<Change[]>;
  /** Shows `message` with Undo, or the reason for a failure. Never rejects. */
  deleteWithUndo: <Name extends CollectionName>(
    collection: Name,
    record: RecordOf<Name>,
    message: string,
  ) => Promise<void>;
}

export function useRecordActions(): RecordActions {
  const { sync } = useAccount();
  const showError = useShowError();
  return useMemo(() => {
    const saveRecord = (collection: CollectionName, record: object): Promise<Change[]> =>
      sync.saveEdits([{ collection, record } as Edit]);
    return {
      saveRecord,
      saveEdits: (edits) => sync.saveEdits(edits),
      deleteWithUndo: (collection, record, message) =>
        saveRecord(collection, { id: record.id, deletedAt: new Date().toISOString() }).then(() => {
          showToast(message, {
            label: t('common.undo'),
            onPress: () => void saveRecord(collection, record).catch(showError),
          });
        }, showError),
    };
  }, [sync, showError]);
}
