import { addDays, type DateRange, type IsoDate } from '../common/dates';
import type { Edit } from '../sync/collections';
import type { RecordReader } from '../sync/RecordSet';
import { getPlanEndDate, getWorkoutDate } from '../training/schedule';
import type { PlanAssignment, ScheduledWorkout } from '../training/schemas';
import { getSlotKey, type Plan, type PlanContent, type PlanWorkout } from './schemas';

const MAX_BACKDATED_DAY_COUNT = 14;
const MAX_POSTDATED_DAY_COUNT = 365;

export type AssignmentStart = Pick<PlanAssignment, 'id' | 'startDate'>;

export function getStartDateRange(today: IsoDate): DateRange {
  return {
    from: addDays(today, -MAX_BACKDATED_DAY_COUNT),
    to: addDays(today, MAX_POSTDATED_DAY_COUNT),
  };
}

export function hasPlanEnded(
  assignment: Pick<PlanAssignment, 'startDate' | 'weeks'>,
  today: IsoDate,
): boolean {
  return getPlanEndDate(assignment) < today;
}

/** A coach can change a workout that is due today or later, until the member starts or logs it. */
export function isWorkoutEditable(
  records: RecordReader,
  workout: Pick<ScheduledWorkout, 'id' | 'date'>,
  today: IsoDate,
): boolean {
  const override = records.get('workoutOverrides', workout.id);
  return (
    (override?.movedToDate ?? workout.date) >= today &&
    !override?.startedAt &&
    !records.list('workoutLogs').some((log) => log.workoutId === workout.id)
  );
}

export function listAssignmentWorkouts(
  records: RecordReader,
  assignmentId: string,
): ScheduledWorkout[] {
  return records
    .list('scheduledWorkouts')
    .filter((workout) => workout.assignmentId === assignmentId);
}

function createWorkoutEdit({ id, startDate }: AssignmentStart, workout: PlanWorkout): Edit {
  return {
    collection: 'scheduledWorkouts',
    record: {
      ...workout,
      id: `${id}-${getSlotKey(workout)}`,
      assignmentId: id,
      date: getWorkoutDate(startDate, workout),
      isCustomized: false,
      deletedAt: null,
    },
  };
}

export function createRemovalEdit({ id }: ScheduledWorkout, deletedAt: string): Edit {
  return { collection: 'scheduledWorkouts', record: { id, deletedAt } };
}

/** Returns the edits that create an active assignment and a dated copy of each workout. */
export function createStartEdits(plan: Plan, start: AssignmentStart): Edit[] {
  const { id: planId, title, weeks } = plan;
  return [
    { collection: 'planAssignments', record: { ...start, planId, title, weeks, status: 'active' } },
    ...plan.workouts.map((workout) => createWorkoutEdit(start, workout)),
  ];
}

/** The active assignment at one instant. */
export interface AssignmentState {
  assignment: PlanAssignment;
  /** Its workouts and every other upcoming workout, with their overrides and logs. */
  records: RecordReader;
  today: IsoDate;
  timestamp: string;
}

/** Returns the edits that make the editable, uncustomized workouts match `plan`. */
export function createPropagationEdits(
  { assignment, records, today, timestamp }: AssignmentState,
  plan: PlanContent,
): Edit[] {
  const storedWorkouts = listAssignmentWorkouts(records, assignment.id);
  const storedBySlot = new Map(storedWorkouts.map((workout) => [getSlotKey(workout), workout]));
  const plannedSlots = new Set(plan.workouts.map(getSlotKey));
  const isLocked = (workout: ScheduledWorkout): boolean =>
    workout.isCustomized || !isWorkoutEditable(records, workout, today);

  const updatedWorkouts = plan.workouts.filter((workout) => {
    const stored = storedBySlot.get(getSlotKey(workout));
    return stored ? !isLocked(stored) : getWorkoutDate(assignment.startDate, workout) >= today;
  });
  const removedWorkouts = storedWorkouts.filter(
    (workout) => !plannedSlots.has(getSlotKey(workout)) && !isLocked(workout),
  );
  // A shortened assignment still spans every workout that it keeps.
  const weeks = Math.max(plan.weeks, ...storedWorkouts.filter(isLocked).map(({ week }) => week));

  return [
    { collection: 'planAssignments', record: { id: assignment.id, title: plan.title, weeks } },
    ...updatedWorkouts.map((workout) => createWorkoutEdit(assignment, workout)),
    ...removedWorkouts.map((workout) => createRemovalEdit(workout, timestamp)),
  ];
}
