import { MINUTE_MS } from '../../common/dates';
import { clampValue } from '../../common/numbers';
import { QUANTITIES } from '../../common/quantities';
import type { UnitSystem } from '../../common/units';
import type { RecordPatch } from '../../sync/collections';
import type { LoggedSet } from '../schemas';
import type { DraftExercise } from './draftExercise';
import { isSetCompleted, parseDraftSet } from './draftSet';
import { convertDetails, type WorkoutDetails } from './workoutDetails';
import { getElapsedMs, type WorkoutDraft } from './workoutDraft';

/** Returns the index of the first exercise with a completed set that is invalid, or -1. */
export function findInvalidExerciseIndex(
  exercises: readonly DraftExercise[],
  units: UnitSystem,
): number {
  return exercises.findIndex(({ sets, isTimed }) =>
    sets.some((set) => isSetCompleted(set) && !parseDraftSet(set, { isTimed, units })),
  );
}

/** Returns the completed sets. Check `findInvalidExerciseIndex` first: this omits invalid ones. */
export function listLoggedSets(
  exercises: readonly DraftExercise[],
  units: UnitSystem,
): LoggedSet[] {
  return exercises.flatMap(({ exerciseId, replacedExerciseId, isTimed, sets }) =>
    sets
      .filter(isSetCompleted)
      .flatMap((set) => parseDraftSet(set, { isTimed, units }) ?? [])
      .map((values) => ({
        exerciseId,
        ...values,
        ...(replacedExerciseId !== null && { replacedExerciseId }),
      })),
  );
}

/** Returns the initial values of the finish form. */
export function getDraftDetails(draft: WorkoutDraft, nowMs: number): WorkoutDetails {
  const elapsedMin = Math.round(getElapsedMs(draft, nowMs) / MINUTE_MS);
  return {
    title: null,
    date: draft.date,
    durationMin: clampValue(elapsedMin, 1, QUANTITIES.workoutDuration.max),
    rpe: null,
    note: null,
    hasReportedPain: false,
    ...draft.details,
  };
}

export function createLogPatch(
  { logId, workoutId, date, startedAtMs }: WorkoutDraft,
  details: WorkoutDetails,
  sets: LoggedSet[],
): RecordPatch<'workoutLogs'> {
  const startedAt = new Date(startedAtMs).toISOString();
  return { id: logId, workoutId, sets, ...convertDetails(details, { date, startedAt }) };
}
