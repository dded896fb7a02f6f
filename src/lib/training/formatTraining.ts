import { roundToDecimals } from '@core/common/numbers';
import { getUnitSymbol, QUANTITIES, toDisplayValue } from '@core/common/quantities';
import type { UnitSystem } from '@core/common/units';
import { countDoneEntries, type CurrentPlan } from '@core/training/currentPlan';
import type { SetCounts } from '@core/training/draft/draftExercise';
import type { SetValues } from '@core/training/draft/draftSet';
import { estimateDurationMin } from '@core/training/estimateDuration';
import { roundTargetLoad } from '@core/training/roundLoads';
import type { WorkoutItem, WorkoutLog } from '@core/training/schemas';
import { findSuperset } from '@core/training/supersets';

import { t } from '@/i18n';

import { appendUnit, formatNumber, formatQuantity, formatQuantityValue } from '../formatNumber';
import { joinDetails } from '../joinDetails';

/** "22 kg" */
export function formatLoad(loadKg: number, units: UnitSystem): string {
  return formatQuantity(loadKg, QUANTITIES.load, units);
}

/** Rounds an estimate in `units` to one decimal. A smaller gain than that displays as 0.1. */
export function toDisplayEstimate(estimateKg: number, units: UnitSystem): number {
  return Math.max(0.1, roundToDecimals(toDisplayValue(estimateKg, QUANTITIES.load, units), 1));
}

/** Formats an estimated one-rep max without the unit: "87.5". */
export function formatEstimateValue(estimateKg: number, units: UnitSystem): string {
  return formatNumber(toDisplayEstimate(estimateKg, units));
}

/** "87.5 kg" */
export function formatEstimate(estimateKg: number, units: UnitSystem): string {
  return appendUnit(formatEstimateValue(estimateKg, units), getUnitSymbol(QUANTITIES.load, units));
}

/** "1:05", or "1:02:05" from one hour. */
export function formatClock(totalSec: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const totalMin = Math.floor(totalSec / 60);
  const hours = Math.floor(totalMin / 60);
  const leadingText = hours > 0 ? `${hours}:${padDigits(totalMin % 60)}` : totalMin;
  return `${leadingText}:${padDigits(totalSec % 60)}`;
}

/** "4 × 8–10", "3 × 45 s" or "3 × 10 each side" */
function formatVolume(item: WorkoutItem): string {
  const repsText = [item.targetReps, item.targetRepsMax].filter((reps) => reps !== null).join('–');
  const amountText = item.targetDurationSec
    ? t('training.seconds', { count: item.targetDurationSec })
    : repsText;
  const volume = `${item.sets} × ${amountText}`;
  return item.isPerSide ? t('training.perSide', { volume }) : volume;
}

/** "4 × 8 · 22 kg", with the exact load. */
export function formatTarget(item: WorkoutItem, units: UnitSystem): string {
  return joinDetails(
    formatVolume(item),
    item.targetLoadKg ? formatLoad(item.targetLoadKg, units) : null,
  );
}

/** "Target 4 × 8 · 22 kg", with a converted load rounded. */
export function formatTargetLabel(item: WorkoutItem, units: UnitSystem): string {
  return t('training.target', { target: formatTarget(roundTargetLoad(item, units), units) });
}

/** "4 × 8 · 22 kg · rest 90 s", with a converted load rounded. */
export function formatPrescription(item: WorkoutItem, units: UnitSystem): string {
  const hasRest = item.restSec > 0 && !item.isSupersetWithNext;
  return joinDetails(
    formatTarget(roundTargetLoad(item, units), units),
    hasRest && t('training.restSeconds', { count: item.restSec }),
  );
}

/** "8 × 22 kg", "8 reps", "45 s" or "45 s · 10 kg" */
export function formatLoggedSet(set: SetValues, units: UnitSystem): string {
  const loadText = set.loadKg > 0 && formatLoad(set.loadKg, units);
  if (set.durationSec) {
    return joinDetails(t('training.seconds', { count: set.durationSec }), loadText);
  }
  return loadText ? `${set.reps} × ${loadText}` : t('training.repCount', { count: set.reps });
}

/** Omits the unit of the load, for a narrow column: "8 × 22". */
export function formatCompactSet(set: SetValues, units: UnitSystem): string {
  if (set.loadKg === 0) return formatLoggedSet(set, units);
  const amountText = set.durationSec ? t('training.seconds', { count: set.durationSec }) : set.reps;
  return `${amountText} × ${formatQuantityValue(set.loadKg, QUANTITIES.load, units)}`;
}

/** "2 of 16 sets" */
export function formatSetProgress({ completedCount, totalCount }: SetCounts): string {
  return t('training.setProgress', { done: completedCount, count: totalCount });
}

/** "5 exercises · 45 min" */
export function formatWorkoutSummary(items: readonly WorkoutItem[]): string {
  return joinDetails(
    t('training.exerciseCount', { count: items.length }),
    items.length > 0 && t('training.minutes', { count: estimateDurationMin(items) }),
  );
}

/** "42 min · effort 7" */
export function formatLogSummary({ durationMin, rpe }: WorkoutLog): string {
  return joinDetails(
    t('training.minutes', { count: durationMin }),
    rpe !== null && t('training.effortValue', { rpe }),
  );
}

export function formatWorkoutTitle({ title }: { title?: string | null }): string {
  return title?.trim() || t('training.untitled');
}

/** "Superset 1 of 2", or undefined when `item` is not part of a superset. */
export function formatSupersetPosition<Item extends { isSupersetWithNext: boolean }>(
  items: readonly Item[],
  item: Item,
): string | undefined {
  const superset = findSuperset(items, item);
  if (superset.length === 1) return undefined;
  return t('training.superset', { position: superset.indexOf(item) + 1, count: superset.length });
}

/** "9 of 32 workouts done" */
export function formatPlanProgress({ entries }: CurrentPlan): string {
  return t('schedule.doneCount', { done: countDoneEntries(entries), count: entries.length });
}
