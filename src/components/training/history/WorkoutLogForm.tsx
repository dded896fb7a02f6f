import { type ReactNode, useCallback, useState } from 'react';

import type { Exercise } from '@core/exercises/schemas';
import {
  createAddedExercise,
  createLoggedExercises,
} from '@core/training/draft/createDraftExercise';
import { completeAllSets } from '@core/training/draft/draftExercise';
import {
  convertDetails,
  type WorkoutDetails,
  workoutDetailsSchema,
} from '@core/training/draft/workoutDetails';
import type { WorkoutLog } from '@core/training/schemas';

import { useValidateSets } from '@/hooks/training/useValidateSets';
import { useAccount } from '@/hooks/useAccount';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { showToast } from '@/lib/toast';

import { FormScreen } from '../../forms/FormScreen';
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
  const hasEditedSets = exercises !== initialExercises;

  async function saveLog(details: WorkoutDetails): Promise<void> {
    const sets = hasEditedSets ? await validateSets(exercises) : log.sets;
    await saveRecord('workoutLogs', { id: log.id, sets, ...convertDetails(details, log) });
    showToast(t('training.log.updated'));
  }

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
    <FormScreen
      title={t('training.log.edit')}
      form={form}
      hasUnsavedInput={hasEditedSets}
      onSave={saveLog}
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
    </FormScreen>
  );
}
