import type { IsoDate } from '@core/common/dates';
import type { ScheduledWorkout, WorkoutOverride } from '@core/training/schemas';

import { t } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';
import { showToast } from '@/lib/toast';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useRecordActions } from '../useRecordActions';
import { useRecord } from '../useRecords';
import { useShowError } from '../useShowError';

type OverrideFields = Partial<Pick<WorkoutOverride, 'movedToDate' | 'isSkipped'>>;

/** Each action confirms itself with a toast that offers Undo. */
interface RescheduleActions {
  moveWorkout: (date: IsoDate) => void;
  skipWorkout: () => void;
  restoreWorkout: () => void;
}

export function useRescheduleWorkout(workout: ScheduledWorkout): RescheduleActions {
  const { id } = workout;
  const { movedToDate = null, isSkipped = false } = useRecord('workoutOverrides', id) ?? {};
  const { training } = useAccount();
  const { saveRecord } = useRecordActions();
  const showError = useShowError();

  function undoChange(): void {
    saveRecord('workoutOverrides', { id, movedToDate, isSkipped }).catch(showError);
  }

  const [saveOverride] = useAction(async (fields: OverrideFields, message: string) => {
    await training.discardUneditedWorkout(id);
    await saveRecord('workoutOverrides', { id, ...fields });
    showToast(message, { label: t('common.undo'), onPress: undoChange });
  });

  return {
    moveWorkout: (date) =>
      saveOverride(
        { movedToDate: date === workout.date ? null : date, isSkipped: false },
        t('schedule.actions.moved', { date: formatFullDate(date) }),
      ),
    skipWorkout: () => saveOverride({ isSkipped: true }, t('schedule.actions.skipped')),
    restoreWorkout: () => saveOverride({ isSkipped: false }, t('schedule.actions.restored')),
  };
}
