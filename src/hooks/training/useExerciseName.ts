import { t } from '@/i18n';

import { useExercise } from '../exercises/useExercises';

/** Falls back to a generic name until the library has been downloaded. */
export function useExerciseName(exerciseId: string): string {
  return useExercise(exerciseId)?.name ?? t('training.unknownExercise');
}
