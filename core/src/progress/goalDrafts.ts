import type * as z from 'zod';

import type { IsoDate } from '../common/dates';
import { describeRule } from '../common/fields';
import type { RecordReader } from '../sync/RecordSet';
import { getGoalReading, isGoalSuspended } from './goals';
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

/** Refuses a new weight-loss goal during pregnancy. `editedGoal` stays editable if it is one. */
export function createGoalFormSchema(
  records: RecordReader,
  editedGoal?: Goal,
): typeof goalInputSchema {
  if (editedGoal && editedGoal.status !== 'abandoned' && isGoalSuspended(records, editedGoal)) {
    return goalInputSchema;
  }
  return goalInputSchema.refine(
    (goal) => !isGoalSuspended(records, goal),
    describeRule(
      'target',
      'weight_loss_suspended',
      'must exceed start while lifeStage is pregnant',
    ),
  );
}
