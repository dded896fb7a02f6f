import { type ReactNode, useEffect, useState } from 'react';

import { getDraftDetails } from '@core/training/draft/convertDraft';
import { completeAllSets, countSets } from '@core/training/draft/draftExercise';
import { workoutDetailsSchema } from '@core/training/draft/workoutDetails';
import type { WorkoutDraft } from '@core/training/draft/workoutDraft';

import { useFinishWorkout } from '@/hooks/training/useFinishWorkout';
import { useUpdateDraft } from '@/hooks/training/useWorkoutDraft';
import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { formatSetProgress, formatWorkoutTitle } from '@/lib/training/formatTraining';

import { Card } from '../../Card';
import { SingleChoiceChips } from '../../Chips';
import { SubmitButton } from '../../forms/SubmitButton';
import { Introduction } from '../../Introduction';
import { Column } from '../../Layout';
import { NavigationHeader } from '../../NavigationHeader';
import { Screen } from '../../Screen';
import { Text } from '../../Text';
import { WorkoutDetailsFields } from './WorkoutDetailsFields';

interface IncompleteSetsQuestionProps {
  setCount: number;
  areIncluded: boolean;
  onChange: (areIncluded: boolean) => void;
}

function IncompleteSetsQuestion({
  setCount,
  areIncluded,
  onChange,
}: IncompleteSetsQuestionProps): ReactNode {
  const question = t('training.finish.incompleteSets', { count: setCount });
  const options = [
    { value: false, label: t('training.finish.omitIncompleteSets') },
    { value: true, label: t('training.finish.includeIncompleteSets') },
  ];
  return (
    <Card>
      <Column gap="xs">
        <Text variant="rowTitle">{question}</Text>
        <SingleChoiceChips
          label={question}
          options={options}
          value={areIncluded}
          onChange={onChange}
        />
      </Column>
    </Card>
  );
}

/** Stores each edited field in the draft, so leaving the form loses nothing. */
export function FinishWorkoutForm({ draft }: { draft: WorkoutDraft }): ReactNode {
  const { exercises } = draft;
  const updateDraft = useUpdateDraft();
  const finishWorkout = useFinishWorkout(draft.logId);
  const [includesIncompleteSets, setIncludesIncompleteSets] = useState(false);
  const loggedExercises = includesIncompleteSets ? exercises.map(completeAllSets) : exercises;
  const form = useSchemaForm(workoutDetailsSchema, getDraftDetails(draft, Date.now()));
  const [submitForm, isSubmitting] = useSubmit(form, (details) =>
    finishWorkout(details, loggedExercises),
  );
  const { completedCount, totalCount } = countSets(exercises);
  const incompleteSetCount = totalCount - completedCount;

  useEffect(() => {
    const subscription = form.watch((values, { name }) => {
      if (!name) return;
      updateDraft((current) => ({
        ...current,
        details: { ...current.details, [name]: values[name] },
      }));
    });
    return () => subscription.unsubscribe();
  }, [form, updateDraft]);

  return (
    <Screen
      header={<NavigationHeader title={t('training.finish.title')} />}
      footer={
        <SubmitButton
          control={form.control}
          label={t('training.finish.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Introduction
        title={t('training.finish.heading')}
        message={joinDetails(
          formatWorkoutTitle(draft.details),
          formatSetProgress(countSets(loggedExercises)),
        )}
      />
      {incompleteSetCount > 0 && (
        <IncompleteSetsQuestion
          setCount={incompleteSetCount}
          areIncluded={includesIncompleteSets}
          onChange={setIncludesIncompleteSets}
        />
      )}
      <WorkoutDetailsFields control={form.control} isPlanned={draft.workoutId !== null} />
    </Screen>
  );
}
