import type { UnitSystem } from '@core/common/units';
import { findInvalidExerciseIndex, listLoggedSets } from '@core/training/draft/convertDraft';
import type { DraftExercise } from '@core/training/draft/draftExercise';
import { listExerciseResults } from '@core/training/exerciseResults';
import { isImplausibleLoad } from '@core/training/personalBests';
import { type LoggedSet, MAX_LOGGED_SET_COUNT } from '@core/training/schemas';

import { t } from '@/i18n';
import { AppError } from '@/lib/errors';
import { formatLoad } from '@/lib/training/formatTraining';

import { useExercisesById } from '../exercises/useExercises';
import { useAccount, useUnits } from '../useAccount';
import { useConfirm } from '../useConfirm';

function parseSets(exercises: readonly DraftExercise[], units: UnitSystem): LoggedSet[] {
  const invalidIndex = findInvalidExerciseIndex(exercises, units);
  if (invalidIndex !== -1) {
    throw new AppError({ code: 'invalid_sets', message: `exercises[${invalidIndex}] is invalid` });
  }
  const sets = listLoggedSets(exercises, units);
  if (sets.length === 0 || sets.length > MAX_LOGGED_SET_COUNT) {
    throw new AppError({
      code: sets.length === 0 ? 'no_completed_sets' : 'too_many_sets',
      message: `sets must have 1 to ${MAX_LOGGED_SET_COUNT} items, received ${sets.length}`,
    });
  }
  return sets;
}

/**
 * Returns a function that converts `exercises` to the sets of a log. It rejects for invalid sets,
 * and for an implausible load that the member does not confirm.
 */
export function useValidateSets(): (exercises: readonly DraftExercise[]) => Promise<LoggedSet[]> {
  const records = useAccount().records.visible;
  const units = useUnits();
  const exercisesById = useExercisesById();
  const confirmAction = useConfirm();

  async function confirmLoad(exerciseId: string, loadKg: number): Promise<boolean> {
    if (!isImplausibleLoad(loadKg, records.get('personalBests', exerciseId))) return true;
    const name = exercisesById.get(exerciseId)?.name ?? t('training.unknownExercise');
    return confirmAction({
      title: t('training.finish.confirmLoadTitle', { load: formatLoad(loadKg, units) }),
      message: t('training.finish.confirmLoadMessage', { name }),
      confirmLabel: t('training.finish.confirmLoad'),
    });
  }

  return async (exercises) => {
    const loggedSets = parseSets(exercises, units);
    for (const { exerciseId, sets } of listExerciseResults(loggedSets, [])) {
      const maxLoadKg = Math.max(...sets.map(({ loadKg }) => loadKg));
      if (!(await confirmLoad(exerciseId, maxLoadKg))) {
        throw new AppError({
          code: 'unconfirmed_load',
          message: `loadKg ${maxLoadKg} of ${exerciseId} was not confirmed`,
        });
      }
    }
    return loggedSets;
  };
}
