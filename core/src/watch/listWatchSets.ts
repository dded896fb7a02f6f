import { QUANTITIES, toDisplayValue } from '../common/quantities';
import type { UnitSystem } from '../common/units';
import type { RecordReader } from '../sync/RecordSet';
import { findNextSetIndex } from '../training/draft/draftExercise';
import { createWorkoutDraft, toggleActiveSet } from '../training/draft/workoutDraft';
import { roundWorkoutLoads } from '../training/roundLoads';
import type { ScheduledWorkout } from '../training/schemas';
import type { WatchSet } from './snapshot';

export interface WatchSource {
  records: RecordReader;
  units: UnitSystem;
  exerciseNamesById: ReadonlyMap<string, string>;
}

/** Completes a draft of the phone's logger, so that order, prefill and rest match the phone's. */
export function listWatchSets(
  { records, units, exerciseNamesById }: WatchSource,
  workout: ScheduledWorkout,
): WatchSet[] {
  const { id, date } = workout;
  const watchSets: WatchSet[] = [];
  let draft = createWorkoutDraft(records, roundWorkoutLoads(workout, units), {
    logId: id,
    date,
    startedAtMs: 0,
  });
  for (;;) {
    const exercise = draft.exercises[draft.activeIndex];
    const setIndex = exercise ? findNextSetIndex(exercise) : -1;
    const set = exercise?.sets[setIndex];
    if (!exercise || set?.status !== 'incomplete') return watchSets;

    draft = toggleActiveSet(draft, setIndex, { units, nowMs: 0, today: date });
    const loadKg = set.load.value ?? 0;
    watchSets.push({
      exerciseId: exercise.exerciseId,
      exerciseName: exerciseNamesById.get(exercise.exerciseId) ?? exercise.exerciseId,
      setNumber: setIndex + 1,
      setCount: exercise.sets.length,
      isTimed: exercise.isTimed,
      isPerSide: exercise.isPerSide,
      amount: set.amount.value ?? 0,
      displayLoad: toDisplayValue(loadKg, QUANTITIES.load, units),
      loadKg,
      restSec: (draft.timer?.endsAtMs ?? 0) / 1000,
    });
  }
}
