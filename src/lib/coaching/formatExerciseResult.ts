import type { UnitSystem } from '@core/common/units';
import type { LoggedSet, WorkoutItem } from '@core/training/schemas';

import { t } from '@/i18n';

import { formatCompactSet } from '../training/formatTraining';

/** "plan 8 × 22". A range of reps shows its lower bound. */
export function formatPrescribedSet(item: WorkoutItem, units: UnitSystem): string {
  const set = {
    reps: item.targetReps,
    loadKg: item.targetLoadKg ?? 0,
    durationSec: item.targetDurationSec,
  };
  return t('coaching.workouts.planned', { target: formatCompactSet(set, units) });
}

/** "5 × 75". Reps, and then duration, decide between sets of equal load. */
export function formatHeaviestSet(sets: readonly LoggedSet[], units: UnitSystem): string {
  const [heaviestSet] = [...sets].sort(
    (left, right) =>
      right.loadKg - left.loadKg ||
      right.reps - left.reps ||
      (right.durationSec ?? 0) - (left.durationSec ?? 0),
  );
  return heaviestSet ? formatCompactSet(heaviestSet, units) : t('training.log.omitted');
}
