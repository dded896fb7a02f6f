import { HOUR_MS, type IsoDate } from '../../common/dates';
import type { UnitSystem } from '../../common/units';
import type { RecordReader } from '../../sync/RecordSet';
import type { ScheduledWorkout } from '../schemas';
import { findSuperset } from '../supersets';
import { createPrescribedExercise } from './createDraftExercise';
import {
  completeAllSets,
  countSets,
  type DraftExercise,
  type ExerciseUpdate,
  hasIncompleteSets,
  toggleSet,
} from './draftExercise';
import type { WorkoutDetails } from './workoutDetails';

/** A longer gap between two sets is an interruption, which the duration excludes. */
const IDLE_THRESHOLD_MS = 2 * HOUR_MS;

export interface DraftTimer {
  kind: 'rest' | 'timedSet';
  endsAtMs: number;
}

/** A workout in progress. Every update keeps the identity of the sets that it does not change. */
export interface WorkoutDraft {
  /** Fixed at the start, so that a repeated save writes the same log. */
  logId: string;
  /** Null for an unplanned workout. */
  workoutId: string | null;
  date: IsoDate;
  startedAtMs: number;
  lastActiveAtMs: number;
  idleDurationMs: number;
  exercises: DraftExercise[];
  activeIndex: number;
  timer: DraftTimer | null;
  /** The title, and the fields that the member has edited on the finish form. */
  details: Partial<WorkoutDetails>;
}

export type DraftUpdate = (draft: WorkoutDraft) => WorkoutDraft;

export function createWorkoutDraft(
  records: RecordReader,
  workout: ScheduledWorkout | null,
  identity: Pick<WorkoutDraft, 'logId' | 'date' | 'startedAtMs'>,
): WorkoutDraft {
  return {
    ...identity,
    workoutId: workout?.id ?? null,
    lastActiveAtMs: identity.startedAtMs,
    idleDurationMs: 0,
    exercises: workout?.items.map((item) => createPrescribedExercise(records, item)) ?? [],
    activeIndex: 0,
    timer: null,
    details: { title: workout?.title ?? null },
  };
}

function getIdleGapMs({ lastActiveAtMs }: WorkoutDraft, nowMs: number): number {
  const gapMs = nowMs - lastActiveAtMs;
  return gapMs > IDLE_THRESHOLD_MS ? gapMs : 0;
}

/** A workout that was only opened before an interruption starts again at `nowMs`. */
function recordActivity(draft: WorkoutDraft, nowMs: number, today: IsoDate): WorkoutDraft {
  const idleGapMs = getIdleGapMs(draft, nowMs);
  if (idleGapMs > 0 && countSets(draft.exercises).completedCount === 0) {
    return { ...draft, date: today, startedAtMs: nowMs, lastActiveAtMs: nowMs, idleDurationMs: 0 };
  }
  return { ...draft, lastActiveAtMs: nowMs, idleDurationMs: draft.idleDurationMs + idleGapMs };
}

export function getElapsedMs(draft: WorkoutDraft, nowMs: number): number {
  const idleDurationMs = draft.idleDurationMs + getIdleGapMs(draft, nowMs);
  return Math.max(0, nowMs - draft.startedAtMs - idleDurationMs);
}

export function getRemainingSec(endsAtMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((endsAtMs - nowMs) / 1000));
}

export function updateActiveExercise(draft: WorkoutDraft, update: ExerciseUpdate): WorkoutDraft {
  const exercises = draft.exercises.map((exercise, index) =>
    index === draft.activeIndex ? update(exercise) : exercise,
  );
  return { ...draft, exercises };
}

/** Returns the items after `item`, followed by those before it. */
function listOthersCyclically<Item>(items: readonly Item[], item: Item): Item[] {
  const index = items.indexOf(item);
  return [...items.slice(index + 1), ...items.slice(0, index)];
}

/** Returns the next incomplete exercise other than the active one, its superset partners first. */
export function findUpcomingExercise(draft: WorkoutDraft): DraftExercise | undefined {
  const active = draft.exercises[draft.activeIndex];
  if (!active) return undefined;
  return [findSuperset(draft.exercises, active), draft.exercises]
    .flatMap((exercises) => listOthersCyclically(exercises, active))
    .find(hasIncompleteSets);
}

/** Activates the exercise of the next set, and starts the rest unless a superset round continues. */
function advanceToNextSet(draft: WorkoutDraft, active: DraftExercise, nowMs: number): WorkoutDraft {
  const superset = findSuperset(draft.exercises, active);
  const upcoming = findUpcomingExercise(draft) ?? active;
  const next = hasIncompleteSets(active) && !superset.includes(upcoming) ? active : upcoming;

  const isRoundInProgress = superset.indexOf(next) > superset.indexOf(active);
  const isPrescriptionComplete = draft.workoutId !== null && !hasIncompleteSets(next);
  const restSec = isRoundInProgress || isPrescriptionComplete ? 0 : superset.at(-1)?.restSec;
  return {
    ...draft,
    activeIndex: draft.exercises.indexOf(next),
    timer: restSec ? { kind: 'rest', endsAtMs: nowMs + restSec * 1000 } : null,
  };
}

export function toggleActiveSet(
  draft: WorkoutDraft,
  setIndex: number,
  { units, nowMs, today }: { units: UnitSystem; nowMs: number; today: IsoDate },
): WorkoutDraft {
  const { exercises } = updateActiveExercise(draft, (exercise) =>
    toggleSet(exercise, setIndex, units),
  );
  const active = exercises[draft.activeIndex];
  if (active?.sets[setIndex]?.status !== 'completed') return { ...draft, exercises };
  return advanceToNextSet({ ...recordActivity(draft, nowMs, today), exercises }, active, nowMs);
}

/** Completes every set after a follow-along that started on `date`. */
export function completeWorkout(
  draft: WorkoutDraft,
  { date, startedAtMs, endedAtMs }: { date: IsoDate; startedAtMs: number; endedAtMs: number },
): WorkoutDraft {
  return {
    ...recordActivity(draft, startedAtMs, date),
    lastActiveAtMs: endedAtMs,
    exercises: draft.exercises.map(completeAllSets),
    timer: null,
  };
}
