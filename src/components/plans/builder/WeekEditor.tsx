import { type ReactNode, useState } from 'react';

import type { Exercise } from '@core/exercises/schemas';
import { createItem } from '@core/plans/editItems';
import { findWorkout, putWorkouts } from '@core/plans/editPlan';
import { getSlotKey, PLAN_DAYS } from '@core/plans/schemas';
import { getWorkoutFocus } from '@core/plans/workoutFocus';

import type { PlanBuilderState } from '@/hooks/plans/usePlanBuilder';
import { t } from '@/i18n';

import { ListCard } from '../../Card';
import { ExercisePicker } from '../../exercises/ExercisePicker';
import { Text } from '../../Text';
import { DayEditor } from './DayEditor';
import { PlanDayRow } from './PlanDayRow';

/** The seven days of the selected week, with the selected day expanded. */
export function WeekEditor({ builder }: { builder: PlanBuilderState }): ReactNode {
  const { draft, selection, setSelection, updateDraft } = builder;
  const { week } = selection;
  const [newWorkoutDay, setNewWorkoutDay] = useState<number | null>(null);
  const openWorkout = selection.day ? findWorkout(draft, { week, day: selection.day }) : undefined;
  const openDay = openWorkout?.day ?? 0;

  function addWorkout(day: number, exercises: Exercise[]): void {
    const title = t(`plans.focus.${getWorkoutFocus(exercises)}`);
    const items = exercises.map(createItem);
    updateDraft(putWorkouts(draft, [{ week, day, title, note: null, items }]));
    setSelection({ week, day });
    setNewWorkoutDay(null);
  }

  function renderDayRow(day: number): ReactNode {
    const workout = findWorkout(draft, { week, day });
    return (
      <PlanDayRow
        key={day}
        day={day}
        workout={workout}
        onPress={() => (workout ? setSelection({ week, day }) : setNewWorkoutDay(day))}
      />
    );
  }

  function renderDayRows(days: number[]): ReactNode {
    return days.length > 0 && <ListCard>{days.map(renderDayRow)}</ListCard>;
  }

  return (
    <>
      {draft.workouts.length === 0 && <Text color="secondary">{t('plans.builder.emptyHint')}</Text>}
      {renderDayRows(PLAN_DAYS.filter((day) => day < openDay))}
      {openWorkout && (
        <DayEditor key={getSlotKey(openWorkout)} builder={builder} workout={openWorkout} />
      )}
      {renderDayRows(PLAN_DAYS.filter((day) => day > openDay))}
      <ExercisePicker
        isMultiple
        isVisible={newWorkoutDay !== null}
        title={t('plans.workout.addExercises')}
        onConfirm={(exercises) => newWorkoutDay && addWorkout(newWorkoutDay, exercises)}
        onClose={() => setNewWorkoutDay(null)}
      />
    </>
  );
}
