import type { IsoDate } from '../common/dates';
import type { Edit } from '../sync/collections';
import { getWorkoutDate } from '../training/schedule';
import type { PlanAssignment, ScheduledWorkout } from '../training/schemas';
import {
  type AssignmentState,
  createRemovalEdit,
  isWorkoutEditable,
  listAssignmentWorkouts,
} from './assignments';
import { readInterimSchedule } from './interimSchedule';

function createStatusEdit(id: string, status: PlanAssignment['status']): Edit {
  return { collection: 'planAssignments', record: { id, status } };
}

/**
 * Ends the active assignment on `date`. It is completed if it has reached its last week by then.
 * Any assignment that loses a workout is cancelled.
 */
function createEndEdits(
  { assignment, timestamp }: AssignmentState,
  date: IsoDate,
  removedWorkouts: readonly ScheduledWorkout[],
): Edit[] {
  const lastWeekStart = getWorkoutDate(assignment.startDate, { week: assignment.weeks, day: 1 });
  const statusesById = new Map<string, PlanAssignment['status']>();
  statusesById.set(assignment.id, date >= lastWeekStart ? 'completed' : 'cancelled');
  for (const { assignmentId } of removedWorkouts) statusesById.set(assignmentId, 'cancelled');
  return [
    ...[...statusesById].map(([id, status]) => createStatusEdit(id, status)),
    ...removedWorkouts.map((workout) => createRemovalEdit(workout, timestamp)),
  ];
}

/** Ends the active assignment for one that starts on `startDate`. Workouts before that date stay. */
export function createReplacementEdits(state: AssignmentState, startDate: IsoDate): Edit[] {
  const { records, today } = state;
  const date = startDate > today ? startDate : today;
  const removedWorkouts = records
    .list('scheduledWorkouts')
    .filter((workout) => isWorkoutEditable(records, workout, date));
  return createEndEdits(state, date, removedWorkouts);
}

/** Ends the active assignment today. An earlier one that still has workouts becomes active again. */
export function createCancellationEdits(state: AssignmentState): Edit[] {
  const { assignment, records, today } = state;
  const isEditable = (workout: ScheduledWorkout): boolean =>
    isWorkoutEditable(records, workout, today);
  const removedWorkouts = listAssignmentWorkouts(records, assignment.id).filter(isEditable);
  const lastInterimWorkout = readInterimSchedule(records, today)
    .map(({ workout }) => workout)
    .findLast(isEditable);
  return [
    ...createEndEdits(state, today, removedWorkouts),
    ...(lastInterimWorkout ? [createStatusEdit(lastInterimWorkout.assignmentId, 'active')] : []),
  ];
}
