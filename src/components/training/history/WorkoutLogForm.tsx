import { type ReactNode, useCallback, useState } from 'react';

import type { Exercise } from '@core/exercises/schemas';
import {
  createAddedExercise,
  createLoggedExercises,
} from '@core/training/draft/createDraftExercise';
import { completeAllSets } from '@core/training/draft/draftExercise';
import { convertDetails, workoutDetailsSchema } from '@core/training/draft/workoutDetails';
import type { WorkoutLog } from '@core/training/schemas';

import { useValidateSets } from '@/hooks/training/useValidateSets';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { Button } from '../../Button';
import { FormError } from '../../forms/FormError';
import { NavigationHeader } from '../../NavigationHeader';
import { Screen } from '../../Screen';
import { WorkoutDetailsFields } from '../finish/WorkoutDetailsFields';
import { AddExerciseButton } from '../sets/AddExerciseButton';
import { type ExerciseReplacer, LoggedExerciseCard } from './LoggedExerciseCard';

/** Edits a saved log. Saving recalculates the personal bests. */
export function WorkoutLogForm({ log }: { log: WorkoutLog }): ReactNode {
  const records = useAccount().records.visible;
  const { saveRecord } = useRecordActions();
  const validateSets = useValidateSets();
  const form = useSchemaForm(workoutDetailsSchema, workoutDetailsSchema.parse(log));
  const [initialExercises] = useState(() => createLoggedExercises(log.sets));
  const [exercises, setExercises] = useState(initialExercises);
  const [isSaved, setIsSaved] = useState(false);
  const disableGuard = useDiscardGuard(form.formState.isDirty || exercises !== initialExercises);

  const [submitForm, isSubmitting] = useSubmit(form, async (details) => {
    const sets = exercises === initialExercises ? log.sets : await validateSets(exercises);
    if (!sets) return;
    await saveRecord('workoutLogs', { id: log.id, sets, ...convertDetails(details, log) });
    setIsSaved(true);
    disableGuard();
    closeScreen();
    showToast(t('training.log.updated'));
  });

  const replaceExercise = useCallback<ExerciseReplacer>((exerciseIndex, createReplacement) => {
    setExercises((current) =>
      current.flatMap((exercise, index) =>
        index === exerciseIndex ? (createReplacement(exercise) ?? []) : exercise,
      ),
    );
  }, []);

  function addExercises(added: Exercise[]): void {
    const newExercises = added.map((exercise) => createAddedExercise(records, exercise));
    setExercises([...exercises, ...newExercises.map(completeAllSets)]);
  }

  return (
    <Screen
      header={<NavigationHeader title={t('training.log.edit')} dismissal="close" />}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('common.save')}
            disabled={isSaved}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {exercises.map((exercise, index) => (
        <LoggedExerciseCard
          key={index}
          exercise={exercise}
          exerciseIndex={index}
          onReplace={replaceExercise}
        />
      ))}
      <AddExerciseButton variant="secondary" onAdd={addExercises} />
      <WorkoutDetailsFields control={form.control} isPlanned={log.workoutId !== null} />
    </Screen>
  );
}
