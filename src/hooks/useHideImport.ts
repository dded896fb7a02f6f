import { useCallback } from 'react';

import type { ImportCollection } from '@core/devices/planImport';

import { t } from '@/i18n';
import { showToast } from '@/lib/toast';

import { useRecordActions } from './useRecordActions';
import { useShowError } from './useShowError';

/** Returns a function that hides an imported record and offers Undo. It never rejects. */
export function useHideImport(): (collection: ImportCollection, id: string) => Promise<void> {
  const { saveRecord } = useRecordActions();
  const showError = useShowError();
  return useCallback(
    (collection, id) => {
      const undoAction = {
        label: t('common.undo'),
        onPress: () => void saveRecord(collection, { id, isHidden: false }).catch(showError),
      };
      return saveRecord(collection, { id, isHidden: true }).then(
        () => showToast(t('sync.importHidden'), undoAction),
        showError,
      );
    },
    [saveRecord, showError],
  );
}
