import type { IsoDate } from '../common/dates';
import { deriveStreakBadges } from '../habits/streaks';
import { deriveGoalStatus } from '../progress/goals';
import type { Goal, GoalType } from '../progress/schemas';
import { deriveFromWorkoutLog } from '../training/deriveFromWorkoutLog';
import type { Change, CollectionName } from './collections';
import type { RecordReader } from './RecordSet';

/** The goal types whose status depends on each collection. */
export const DEPENDENT_GOAL_TYPES: Partial<Record<CollectionName, GoalType[]>> = {
  measurements: ['weight', 'bodyFat', 'measurement'],
  dailyMetrics: ['steps'],
  workoutLogs: ['workoutsPerWeek'],
};

export function listAffectedGoals(records: RecordReader, change: Change): Goal[] {
  if (change.collection === 'goals') return [change.record];
  const goalTypes = DEPENDENT_GOAL_TYPES[change.collection] ?? [];
  return records.list('goals').filter((goal) => goalTypes.includes(goal.type));
}

/** Returns the bests, badges and goal states that follow from `change`, which `records` contains. */
export function deriveChanges(records: RecordReader, change: Change, today: IsoDate): Change[] {
  return [
    ...(change.collection === 'workoutLogs' ? deriveFromWorkoutLog(records, change.record) : []),
    ...(change.collection === 'habitChecks' ? deriveStreakBadges(records, change.record) : []),
    ...listAffectedGoals(records, change).flatMap((goal) => deriveGoalStatus(records, goal, today)),
  ];
}
