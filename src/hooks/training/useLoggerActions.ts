import { router } from 'expo-router';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { findInvalidExerciseIndex } from '@core/training/draft/convertDraft';
import {
  createAddedExercise,
  createReplacementExercise,
  type LibraryExercise,
} from '@core/training/draft/createDraftExercise';
import type { DraftExercise, ExerciseUpdate } from '@core/training/draft/draftExercise';
import {
  addExercises,
  removeActiveExercise,
  swapActiveExercise,
} from '@core/training/draft/editExercises';
import {
  type DraftTimer,
  toggleActiveSet,
  updateActiveExercise,
} from '@core/training/draft/workoutDraft';

import { t } from '@/i18n';
import { getToday } from '@/lib/clock';
import { showToast } from '@/lib/toast';

import { useAccount, useUnits } from '../useAccount';
import { useUpdateDraft } from './useWorkoutDraft';

/** The actions without an exercise index apply to the active exercise. */
interface LoggerActions {
  updateExercise: (update: ExerciseUpdate) => void;
  toggleSet: (setIndex: number) => void;
  selectExercise: (exerciseIndex: number) => void;
  addExercises: (exercises: readonly LibraryExercise[]) => void;
  swapExercise: (original: DraftExercise, replacement: LibraryExercise) => void;
  removeExercise: () => void;
  setTimer: (timer: DraftTimer | null) => void;
  /** Shows the first exercise with an invalid completed set instead, if there is one. */
  openFinishForm: (exercises: readonly DraftExercise[]) => void;
}

/** The functions keep their identity, so memoized set rows do not render again. */
export function useLoggerActions(): LoggerActions {
  const records = useAccount().records.visible;
  const units = useUnits();
  const updateDraft = useUpdateDraft();

  return useMemo(() => {
    const selectExercise = (activeIndex: number): void =>
      updateDraft((draft) => ({ ...draft, activeIndex }));
    const setTimer = (timer: DraftTimer | null): void =>
      updateDraft((draft) => ({ ...draft, timer }));
    return {
      selectExercise,
      setTimer,
      updateExercise: (update) => updateDraft((draft) => updateActiveExercise(draft, update)),
      toggleSet(setIndex) {
        Keyboard.dismiss();
        const context = { units, nowMs: Date.now(), today: getToday() };
        updateDraft((draft) => toggleActiveSet(draft, setIndex, context));
      },
      addExercises(exercises) {
        const added = exercises.map((exercise) => createAddedExercise(records, exercise));
        updateDraft((draft) => addExercises(draft, added));
      },
      swapExercise(original, exercise) {
        const replacement = createReplacementExercise(records, original, exercise);
        updateDraft((draft) => swapActiveExercise(draft, replacement));
      },
      removeExercise: () => updateDraft(removeActiveExercise),
      openFinishForm(exercises) {
        const invalidIndex = findInvalidExerciseIndex(exercises, units);
        if (invalidIndex === -1) {
          setTimer(null);
          router.navigate('/finish-workout');
        } else {
          selectExercise(invalidIndex);
          showToast(t('training.errors.invalid_sets'));
        }
      },
    };
  }, [records, units, updateDraft]);
}
