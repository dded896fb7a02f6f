import { describe, expect, it } from 'vitest';

import { createChange, createRecord, TEST_DATE } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { createGoalDraft, createGoalFormSchema } from '../goalDrafts';

const pregnancyRecords = new RecordSet([createChange('intakes', { lifeStage: 'pregnant' })]);
const reachedRecords = new RecordSet([createChange('measurements', { weightKg: 59 })]);
const weightLossGoal = createRecord('goals', { start: 70, target: 60 });

describe('createGoalDraft', () => {
  it.each([
    ['weight', 65],
    ['measurement', 76],
    ['bodyFat', undefined],
    ['steps', 0],
    ['workoutsPerWeek', 1],
    ['custom', 0],
  ] as const)('starts a %s goal at %s', (type, expectedStart) => {
    const records = new RecordSet([
      createChange('measurements', { weightKg: 65, waistCm: 76 }),
      createChange('workoutLogs'),
    ]);

    expect(createGoalDraft(records, TEST_DATE, type).start).toBe(expectedStart);
  });
});

describe('createGoalFormSchema', () => {
  it('refuses a target equal to the start', () => {
    const { error } = createGoalFormSchema(new RecordSet()).safeParse({
      ...weightLossGoal,
      target: 70,
    });

    expect(error?.issues).toMatchObject([{ params: { code: 'target_equals_start' } }]);
  });

  it('refuses a new weight-loss goal during pregnancy', () => {
    const { error } = createGoalFormSchema(pregnancyRecords).safeParse(weightLossGoal);

    expect(error?.issues).toMatchObject([{ params: { code: 'weight_loss_suspended' } }]);
  });

  it.each([
    { type: 'bodyFat', start: 30, target: 26 },
    { type: 'measurement', measurementField: 'waistCm', start: 80, target: 74 },
  ] as const)('refuses a lower $type target during pregnancy', (fields) => {
    const { error } = createGoalFormSchema(pregnancyRecords).safeParse(
      createRecord('goals', fields),
    );

    expect(error?.issues).toMatchObject([{ params: { code: 'weight_loss_suspended' } }]);
  });

  it.each(['steps', 'workoutsPerWeek'] as const)('refuses a %s target below the start', (type) => {
    const goal = createRecord('goals', { type, start: 4, target: 3 });

    const { error } = createGoalFormSchema(new RecordSet()).safeParse(goal);

    expect(error?.issues).toMatchObject([{ params: { code: 'target_below_start' } }]);
  });

  it('refuses a new goal that the latest weigh-in has reached', () => {
    const { error } = createGoalFormSchema(reachedRecords).safeParse(weightLossGoal);

    expect(error?.issues).toMatchObject([{ params: { code: 'target_already_reached' } }]);
  });

  it('accepts an edit of a goal that the latest weigh-in has reached', () => {
    const schema = createGoalFormSchema(reachedRecords, weightLossGoal);

    expect(schema.safeParse(weightLossGoal).success).toBe(true);
  });

  it('accepts an edit of a suspended goal', () => {
    const schema = createGoalFormSchema(pregnancyRecords, weightLossGoal);

    expect(schema.safeParse({ ...weightLossGoal, dueDate: '2026-06-01' }).success).toBe(true);
  });
});
