import { sumValues } from '../common/numbers';
import type { WorkoutItem } from './schemas';

const SECONDS_PER_REP = 4;
const SETUP_SEC_PER_EXERCISE = 120;
const ROUNDING_STEP_MIN = 5;

/** Returns the working time of one set, both sides included. */
export function estimateSetDurationSec(item: WorkoutItem): number {
  const sideDurationSec =
    item.targetDurationSec ?? (item.targetRepsMax ?? item.targetReps) * SECONDS_PER_REP;
  return item.isPerSide ? 2 * sideDurationSec : sideDurationSec;
}

/** Returns the length of a workout with its rests and setup, rounded up to 5 minutes. */
export function estimateDurationMin(items: readonly WorkoutItem[]): number {
  const totalSec = sumValues(
    items.map((item) => {
      const restSec = item.isSupersetWithNext ? 0 : item.restSec;
      return SETUP_SEC_PER_EXERCISE + item.sets * (estimateSetDurationSec(item) + restSec);
    }),
  );
  return Math.ceil(totalSec / 60 / ROUNDING_STEP_MIN) * ROUNDING_STEP_MIN;
}
