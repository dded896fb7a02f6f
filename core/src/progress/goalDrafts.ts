import type * as z from 'zod';

import type { IsoDate } from '../common/dates';
import { describeRule } from '../common/fields';
import type { RecordReader } from '../sync/RecordSet';
import { getGoalMeasurementField, getGoalReading, isGoalSuspended, reachesTarget } from './goals';
import { findLatestPoint } from './measurements';
import { type Goal, goalInputSchema, type GoalType } from './schemas';

export type GoalDraft = z.input<typeof goalInputSchema>;
export type GoalInput = z.output<typeof goalInputSchema>;

const DRAFT_DEFAULTS: Record<GoalType, Partial<GoalDraft>> = {
  weight: { unit: 'kg' },
  bodyFat: { unit: '%' },
  measurement: { unit: 'cm' },
  steps: { unit: 'steps', start: 0 },
  workoutsPerWeek: { unit: 'workouts' },
  custom: { unit: '', title: '', start: 0 },
};

/** Returns the initial values of a new goal. `start` is the member's current value, if any. */
export function createGoalDraft(
  records: RecordReader,
  today: IsoDate,
  type: GoalType,
  measurementField: Goal['measurementField'] = type === 'measurement' ? 'waistCm' : null,
): Partial<GoalDraft> {
  const subject = { type, measurementField, currentValue: null };
  const reading = getGoalReading(records, subject, today);
  return { ...subject, ...DRAFT_DEFAULTS[type], ...(reading && { start: reading.value }) };
}

/** Such a goal would be achieved by training or walking less. */
function isDecreasingActivityGoal({ type, start, target }: GoalInput): boolean {
  return (type === 'steps' || type === 'workoutsPerWeek') && target < start;
}

function isReachedByLatestMeasurement(records: RecordReader, goal: GoalInput): boolean {
  const field = getGoalMeasurementField(goal);
  if (!field || goal.target === goal.start) return false;
  return reachesTarget(goal, findLatestPoint(records, field)?.value ?? null);
}

/** Adds the rules that apply only at entry. A suspended `editedGoal` stays editable. */
export function createGoalFormSchema(
  records: RecordReader,
  editedGoal?: Goal,
): typeof goalInputSchema {
  const isAlreadySuspended =
    editedGoal !== undefined &&
    editedGoal.status !== 'abandoned' &&
    isGoalSuspended(records, editedGoal);
  return goalInputSchema
    .refine(
      (goal) => isAlreadySuspended || !isGoalSuspended(records, goal),
      describeRule(
        'target',
        'weight_loss_suspended',
        'must exceed start while lifeStage is pregnant',
      ),
    )
    .refine(
      (goal) => !isDecreasingActivityGoal(goal),
      describeRule(
        'target',
        'target_below_start',
        'must exceed start for steps and workoutsPerWeek',
      ),
    )
    .refine(
      (goal) => editedGoal !== undefined || !isReachedByLatestMeasurement(records, goal),
      describeRule('target', 'target_already_reached', 'is reached by the latest measurement'),
    );
}
