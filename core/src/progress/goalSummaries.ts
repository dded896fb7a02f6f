import { compareStrings, type IsoDate } from '../common/dates';
import { floorToPercent } from '../common/numbers';
import { toDisplayValue } from '../common/quantities';
import type { UnitSystem } from '../common/units';
import type { RecordReader } from '../sync/RecordSet';
import {
  calculateGoalProgress,
  findAchievementDate,
  getGoalMeasurementField,
  getGoalReading,
  isGoalSuspended,
} from './goals';
import { type Goal, GOAL_QUANTITIES, GOAL_TYPES, type MeasurementField } from './schemas';

/** The collections that the goal rules read. */
export const GOAL_COLLECTIONS = [
  'goals',
  'measurements',
  'dailyMetrics',
  'workoutLogs',
  'intakes',
] as const;

/** In display order. */
const GOAL_STATES = ['active', 'suspended', 'achieved', 'abandoned'] as const;
type GoalState = (typeof GOAL_STATES)[number];

const LATEST_DATE: IsoDate = '9999-12-31';

export interface GoalSummary {
  goal: Goal;
  state: GoalState;
  /** Null without data, and for a goal that is not active. */
  currentValue: number | null;
}

/** Returns the goal with its status on `today`: a 7-day window moves without any record changing. */
export function resolveGoalStatus(records: RecordReader, goal: Goal, today: IsoDate): Goal {
  if (goal.status !== 'active' || getGoalMeasurementField(goal)) return goal;
  const achievedOn = findAchievementDate(records, goal, today);
  return achievedOn ? { ...goal, status: 'achieved', achievedOn } : goal;
}

function compareGoals(left: Goal, right: Goal): number {
  return (
    compareStrings(right.achievedOn ?? '', left.achievedOn ?? '') ||
    compareStrings(left.dueDate ?? LATEST_DATE, right.dueDate ?? LATEST_DATE) ||
    GOAL_TYPES.indexOf(left.type) - GOAL_TYPES.indexOf(right.type) ||
    compareStrings(left.id, right.id)
  );
}

function getGoalState(records: RecordReader, goal: Goal): GoalState {
  return goal.status === 'active' && isGoalSuspended(records, goal) ? 'suspended' : goal.status;
}

/** Returns every goal: active ones by due date, then the suspended, achieved and abandoned. */
export function listGoalSummaries(records: RecordReader, today: IsoDate): GoalSummary[] {
  return records
    .list('goals')
    .map((storedGoal) => {
      const goal = resolveGoalStatus(records, storedGoal, today);
      const state = getGoalState(records, goal);
      const reading = state === 'active' ? getGoalReading(records, goal, today) : null;
      return { goal, state, currentValue: reading?.value ?? null };
    })
    .sort(
      (left, right) =>
        GOAL_STATES.indexOf(left.state) - GOAL_STATES.indexOf(right.state) ||
        compareGoals(left.goal, right.goal),
    );
}

/**
 * Returns the percentage of an active goal, from 0 to 99. It uses the values as displayed, because
 * whole pounds are stored rounded and 145 lb must be 50% of the way from 150 to 140.
 */
export function calculateDisplayedPercent(
  goal: Goal,
  currentValue: number,
  units: UnitSystem,
): number {
  const convertValue = (value: number): number =>
    toDisplayValue(value, GOAL_QUANTITIES[goal.type], units);
  const displayedGoal = { start: convertValue(goal.start), target: convertValue(goal.target) };
  const fraction =
    displayedGoal.start === displayedGoal.target
      ? calculateGoalProgress(goal, currentValue)
      : calculateGoalProgress(displayedGoal, convertValue(currentValue));
  return Math.min(floorToPercent(fraction), 99);
}

/** Returns the active goal for `field` that is due first. */
export function findActiveGoal(records: RecordReader, field: MeasurementField): Goal | undefined {
  return records
    .list('goals')
    .filter(
      (goal) => getGoalMeasurementField(goal) === field && getGoalState(records, goal) === 'active',
    )
    .sort(compareGoals)[0];
}
