import type { ReactNode } from 'react';

import type { WorkoutLog } from '@core/training/schemas';

import { useAction } from '@/hooks/useAction';
import { useHideImport } from '@/hooks/useHideImport';
import { useRecordActions } from '@/hooks/useRecordActions';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { Button } from '../../Button';

/** Deletes a log, or hides an imported one, and closes the screen. Both offer Undo. */
export function RemoveLogButton({ log }: { log: WorkoutLog }): ReactNode {
  const { deleteWithUndo } = useRecordActions();
  const hideImport = useHideImport();
  const isImported = log.source === 'import';
  const [removeLog] = useAction(async () => {
    if (isImported) await hideImport('workoutLogs', log.id);
    else await deleteWithUndo('workoutLogs', log, t('training.log.deleted'));
    closeScreen();
  });
  return (
    <Button
      variant={isImported ? 'secondary' : 'destructive'}
      label={t(isImported ? 'training.log.hide' : 'training.log.delete')}
      onPress={removeLog}
    />
  );
}
