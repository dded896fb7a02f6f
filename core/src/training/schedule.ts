import { addDays, type IsoDate, sortByDate } from '../common/dates';
import { isPausedOn } from '../wellbeing/pauses';
import type { Pause } from '../wellbeing/schemas';
import type { PlanAssignment, ScheduledWorkout, WorkoutLog, WorkoutOverride } from './schemas';

export type WorkoutStatus = 'done' | 'skipped' | 'paused' | 'missed' | 'today' | 'upcoming';

/** A scheduled workout with the member's move, skip and log applied. */
export interface ScheduleEntry {
  workout: ScheduledWorkout;
  date: IsoDate;
  status: WorkoutStatus;
  log: WorkoutLog | null;
}

interface ScheduleRecords {
  scheduledWorkouts: readonly ScheduledWorkout[];
  workoutOverrides: readonly WorkoutOverride[];
  workoutLogs: readonly WorkoutLog[];
  pauses: readonly Pause[];
}

export function getWorkoutDate(
  startDate: IsoDate,
  { week, day }: { week: number; day: number },
): IsoDate {
  return addDays(startDate, 7 * (week - 1) + (day - 1));
}

export function getPlanEndDate({
  startDate,
  weeks,
}: Pick<PlanAssignment, 'startDate' | 'weeks'>): IsoDate {
  return getWorkoutDate(startDate, { week: weeks, day: 7 });
}

function getUnloggedStatus(
  date: IsoDate,
  isSkipped: boolean,
  pauses: readonly Pause[],
  today: IsoDate,
): WorkoutStatus {
  if (isPausedOn(pauses, date)) return 'paused';
  if (isSkipped) return 'skipped';
  if (date === today) return 'today';
  return date < today ? 'missed' : 'upcoming';
}

/** Returns one entry per scheduled workout, ordered by its effective date. */
export function resolveSchedule(records: ScheduleRecords, today: IsoDate): ScheduleEntry[] {
  const overridesById = new Map(
    records.workoutOverrides.map((override) => [override.id, override]),
  );
  const logsByWorkoutId = new Map(records.workoutLogs.map((log) => [log.workoutId, log]));
  const entries = records.scheduledWorkouts.map((workout): ScheduleEntry => {
    const override = overridesById.get(workout.id);
    const log = logsByWorkoutId.get(workout.id) ?? null;
    const date = override?.movedToDate ?? workout.date;
    const status = log
      ? 'done'
      : getUnloggedStatus(date, override?.isSkipped ?? false, records.pauses, today);
    return { workout, date, status, log };
  });
  return sortByDate(entries);
}
