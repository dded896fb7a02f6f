import { estimateSideDurationSec } from './estimateDuration';
import type { WorkoutItem } from './schemas';
import { groupSupersets } from './supersets';

const PREPARATION_SEC = 10;

export interface FollowAlongStep {
  kind: 'preparation' | 'rest' | 'work' | 'firstSide' | 'secondSide';
  /** The set in progress, or the next set during `preparation` and `rest`. */
  item: WorkoutItem;
  setNumber: number;
  durationSec: number;
}

interface OrderedSet {
  item: WorkoutItem;
  setNumber: number;
  restAfterSec: number;
}

/** Alternates the sets of a superset, and rests only at the end of each round. */
function listOrderedSets(superset: readonly WorkoutItem[]): OrderedSet[] {
  const roundCount = Math.max(...superset.map((item) => item.sets));
  const restSec = superset.at(-1)?.restSec ?? 0;
  return Array.from({ length: roundCount }, (_, roundIndex) =>
    superset
      .filter((item) => roundIndex < item.sets)
      .map((item, index, round) => ({
        item,
        setNumber: roundIndex + 1,
        restAfterSec: index === round.length - 1 ? restSec : 0,
      })),
  ).flat();
}

/** Returns a timed step for every side of every set, with the rests between them. */
export function listFollowAlongSteps(items: readonly WorkoutItem[]): FollowAlongStep[] {
  const orderedSets = groupSupersets(items).flatMap(listOrderedSets);
  const steps = orderedSets.flatMap(({ item, setNumber }, index): FollowAlongStep[] => {
    const previousSet = orderedSets[index - 1];
    const workKinds = item.isPerSide ? (['firstSide', 'secondSide'] as const) : (['work'] as const);
    const durationSec = estimateSideDurationSec(item);
    return [
      previousSet
        ? { kind: 'rest', item, setNumber, durationSec: previousSet.restAfterSec }
        : { kind: 'preparation', item, setNumber, durationSec: PREPARATION_SEC },
      ...workKinds.map((kind) => ({ kind, item, setNumber, durationSec })),
    ];
  });
  return steps.filter(({ durationSec }) => durationSec > 0);
}
