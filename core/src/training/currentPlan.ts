import { compareStrings, countDaysBetween, type DateRange, type IsoDate } from '../common/dates';
import { clampValue } from '../common/numbers';
import type { RecordReader } from '../sync/RecordSet';
import { resolveWorkouts } from './readSchedule';
import { getPlanEndDate, getWorkoutDate, type ScheduleEntry } from './schedule';
import type { PlanAssignment } from './schemas';

export interface CurrentPlan {
  assignment: PlanAssignment;
  phase: 'upcoming' | 'running' | 'finished';
  /** The week that contains today, clamped to the plan's first and last week. */
  currentWeek: number;
  entries: ScheduleEntry[];
}

/** Returns the active assignment, or else the latest one if it was completed. */
function findCurrentAssignment(records: RecordReader): PlanAssignment | undefined {
  const assignments = [...records.list('planAssignments')].sort((left, right) =>
    compareStrings(right.startDate, left.startDate),
  );
  const assignment = assignments.find(({ status }) => status === 'active') ?? assignments[0];
  return assignment?.status === 'cancelled' ? undefined : assignment;
}

function getPlanPhase(assignment: PlanAssignment, today: IsoDate): CurrentPlan['phase'] {
  if (assignment.status === 'completed' || today > getPlanEndDate(assignment)) return 'finished';
  return today < assignment.startDate ? 'upcoming' : 'running';
}

export function readCurrentPlan(records: RecordReader, today: IsoDate): CurrentPlan | null {
  const assignment = findCurrentAssignment(records);
  if (!assignment) return null;
  const workouts = records
    .listInRange('scheduledWorkouts', {
      from: assignment.startDate,
      to: getPlanEndDate(assignment),
    })
    .filter(({ assignmentId }) => assignmentId === assignment.id);
  const elapsedWeekCount = Math.floor(countDaysBetween(assignment.startDate, today) / 7);
  return {
    assignment,
    phase: getPlanPhase(assignment, today),
    currentWeek: clampValue(elapsedWeekCount + 1, 1, assignment.weeks),
    entries: resolveWorkouts(records, workouts, today),
  };
}

export function getPlanWeekRange({ startDate }: PlanAssignment, week: number): DateRange {
  return {
    from: getWorkoutDate(startDate, { week, day: 1 }),
    to: getWorkoutDate(startDate, { week, day: 7 }),
  };
}

export function countDoneEntries(entries: readonly ScheduleEntry[]): number {
  return entries.filter(({ status }) => status === 'done').length;
}

/** Returns the completed fraction of each week's prescribed workouts. */
export function listWeekFractions({ assignment, entries }: CurrentPlan): number[] {
  return Array.from({ length: assignment.weeks }, (_, index) => {
    const weekEntries = entries.filter(({ workout }) => workout.week === index + 1);
    return countDoneEntries(weekEntries) / Math.max(weekEntries.length, 1);
  });
}

/** Returns the plan's remaining dates, to which a workout can move, or null when none remain. */
export function getMoveRange(assignment: PlanAssignment, today: IsoDate): DateRange | null {
  const from = today > assignment.startDate ? today : assignment.startDate;
  const to = getPlanEndDate(assignment);
  return assignment.status === 'active' && from <= to ? { from, to } : null;
}
