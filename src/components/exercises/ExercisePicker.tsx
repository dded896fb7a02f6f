import { type ReactNode, useState } from 'react';
import { Modal } from 'react-native';

import { EMPTY_EXERCISE_FILTER } from '@core/exercises/filterExercises';
import type { Exercise } from '@core/exercises/schemas';

import { t } from '@/i18n';
import { playTapHaptic } from '@/lib/haptics';

import { Button } from '../Button';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { SearchInput } from '../SearchInput';
import { ExerciseOptionList } from './ExerciseOptionList';

interface ExercisePickerProps {
  isVisible: boolean;
  /** When false, the first tap confirms. */
  isMultiple: boolean;
  title: string;
  /** For a swap: the list omits this exercise and starts with its muscle group. */
  replacedExerciseId?: string;
  /** Receives the exercises in the order of selection. The parent then hides the picker. */
  onConfirm: (exercises: Exercise[]) => void;
  onClose: () => void;
}

function PickerScreen({
  isMultiple,
  title,
  replacedExerciseId,
  onConfirm,
  onClose,
}: Omit<ExercisePickerProps, 'isVisible'>): ReactNode {
  const [filter, setFilter] = useState(EMPTY_EXERCISE_FILTER);
  const [selection, setSelection] = useState<Exercise[]>([]);

  function toggleExercise(exercise: Exercise): void {
    playTapHaptic();
    const otherExercises = selection.filter(({ id }) => id !== exercise.id);
    const wasSelected = otherExercises.length < selection.length;
    setSelection(wasSelected ? otherExercises : [...selection, exercise]);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationHeader title={title} dismissal="close" onDismiss={onClose} />
          <SearchInput
            label={t('exercises.picker.search')}
            value={filter.searchText}
            onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          />
        </>
      }
      footer={
        selection.length > 0 && (
          <Button
            label={t('exercises.picker.confirm', { count: selection.length })}
            onPress={() => onConfirm(selection)}
          />
        )
      }
    >
      <ExerciseOptionList
        filter={filter}
        isMultiple={isMultiple}
        replacedExerciseId={replacedExerciseId}
        selection={selection}
        onFilterChange={setFilter}
        onPressExercise={isMultiple ? toggleExercise : (exercise) => onConfirm([exercise])}
      />
    </Screen>
  );
}

/** A hidden modal unmounts its content, so each opening starts without a filter or a selection. */
export function ExercisePicker({
  isVisible,
  onConfirm,
  ...screenProps
}: ExercisePickerProps): ReactNode {
  function confirmSelection(exercises: Exercise[]): void {
    // The content stays mounted during the exit animation, where a second tap would confirm again.
    if (isVisible) onConfirm(exercises);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={screenProps.title}
      visible={isVisible}
      onRequestClose={screenProps.onClose}
    >
      <PickerScreen {...screenProps} onConfirm={confirmSelection} />
    </Modal>
  );
}
