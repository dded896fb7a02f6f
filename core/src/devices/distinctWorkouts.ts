import { MINUTE_MS } from '../common/dates';
import { compareLogs } from '../training/personalBests';
import type { WorkoutLog } from '../training/schemas';

function hasTimeOverlap(left: WorkoutLog, right: WorkoutLog): boolean {
  if (!left.startedAt || !right.startedAt) return false;
  const offsetMin = (Date.parse(right.startedAt) - Date.parse(left.startedAt)) / MINUTE_MS;
  return offsetMin < left.durationMin && -offsetMin < right.durationMin;
}

/**
 * Omits hidden imports, and imports that overlap another workout. A hidden import still displaces
 * its copy from another provider, which would otherwise appear in its place. Oldest first.
 */
export function listDistinctWorkouts(logs: readonly WorkoutLog[]): WorkoutLog[] {
  const distinctLogs = logs.filter((log) => log.source !== 'import' || log.isHidden);
  const importedLogs = logs.filter((log) => log.source === 'import' && !log.isHidden);
  for (const importedLog of importedLogs.sort(compareLogs)) {
    if (!distinctLogs.some((log) => hasTimeOverlap(log, importedLog)))
      distinctLogs.push(importedLog);
  }
  return distinctLogs.filter((log) => !log.isHidden).sort(compareLogs);
}

/**
 * A planned workout that was logged on both the watch and the phone counts once. Both logs stay
 * listed, because each holds sets that the member entered.
 */
export function countDistinctWorkouts(logs: readonly WorkoutLog[]): number {
  const keys = listDistinctWorkouts(logs).map(({ id, date, workoutId }) =>
    workoutId ? `${date}:${workoutId}` : id,
  );
  return new Set(keys).size;
}
