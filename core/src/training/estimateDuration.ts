import { sumValues } from '../common/numbers';
import type { WorkoutItem } from './schemas';

const SECONDS_PER_REP = 4;
const SETUP_SEC_PER_EXERCISE = 120;
const ROUNDING_STEP_MIN = 5;

/** Returns the working time of one set, or of one side in a per-side set. */
export function estimateSideDurationSec(item: WorkoutItem): number {
  return item.targetDurationSec ?? (item.targetRepsMax ?? item.targetReps) * SECONDS_PER_REP;
}

/** Returns the length of a workout with its rests and setup, rounded up to 5 minutes. */
export function estimateDurationMin(items: readonly WorkoutItem[]): number {
  const totalSec = sumValues(
    items.map((item) => {
      const workSec = estimateSideDurationSec(item) * (item.isPerSide ? 2 : 1);
      const restSec = item.isSupersetWithNext ? 0 : item.restSec;
      return SETUP_SEC_PER_EXERCISE + item.sets * (workSec + restSec);
    }),
  );
  return Math.ceil(totalSec / 60 / ROUNDING_STEP_MIN) * ROUNDING_STEP_MIN;
}
