import { describe, expect, it } from 'vitest';

import { createChange, createRecord } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { calculateDisplayedPercent, findActiveGoal, listGoalSummaries } from '../goalSummaries';

const PREGNANCY = createChange('intakes', { lifeStage: 'pregnant' });

describe('listGoalSummaries', () => {
  it.each([
    ['2025-01-06', 'active'],
    ['2025-01-07', 'achieved'],
  ])('derives the state of a steps goal from the date: on %s it is %s', (today, expectedState) => {
    const records = new RecordSet([
      createChange('goals', { type: 'steps', start: 0, target: 8000 }),
      createChange('dailyMetrics', { date: '2025-01-06', steps: 9000 }),
    ]);

    expect(listGoalSummaries(records, today)).toMatchObject([{ state: expectedState }]);
  });

  it('keeps a stored achievement whose history is not loaded', () => {
    const records = new RecordSet([
      createChange('goals', { type: 'steps', status: 'achieved', achievedOn: '2023-05-01' }),
    ]);

    expect(listGoalSummaries(records, '2025-01-06')).toMatchObject([{ state: 'achieved' }]);
  });

  it('gives a weight-loss goal no current value during pregnancy', () => {
    const records = new RecordSet([PREGNANCY, createChange('goals'), createChange('measurements')]);

    expect(listGoalSummaries(records, '2025-01-06')).toMatchObject([
      { state: 'suspended', currentValue: null },
    ]);
  });

  it('lists active goals by due date before closed goals', () => {
    const records = new RecordSet([
      createChange('goals', { id: 'abandoned', status: 'abandoned' }),
      createChange('goals', { id: 'achieved', status: 'achieved' }),
      createChange('goals', { id: 'undated' }),
      createChange('goals', { id: 'june', dueDate: '2025-06-01' }),
      createChange('goals', { id: 'march', dueDate: '2025-03-01' }),
    ]);

    const goalIds = listGoalSummaries(records, '2025-01-06').map(({ goal }) => goal.id);

    expect(goalIds).toEqual(['march', 'june', 'undated', 'achieved', 'abandoned']);
  });
});

describe('calculateDisplayedPercent', () => {
  it('rounds down', () => {
    const goal = createRecord('goals', { type: 'workoutsPerWeek', start: 1, target: 4 });

    expect(calculateDisplayedPercent(goal, 3, 'metric')).toBe(66);
  });

  it('gives 50 for 145 lb between 150 and 140 lb', () => {
    const goal = createRecord('goals', { start: 68, target: 63.5 });

    expect(calculateDisplayedPercent(goal, 65.8, 'imperial')).toBe(50);
  });

  it('gives 99 for a value that only rounds to the target', () => {
    expect(calculateDisplayedPercent(createRecord('goals'), 60.04, 'metric')).toBe(99);
  });

  it('uses the stored values when start and target round to one number', () => {
    const goal = createRecord('goals', { start: 60.04, target: 60 });

    expect(calculateDisplayedPercent(goal, 60.03, 'metric')).toBe(25);
  });
});

describe('findActiveGoal', () => {
  it('matches a tape goal by its field', () => {
    const records = new RecordSet([
      createChange('goals', { type: 'measurement', measurementField: 'waistCm', target: 66 }),
      createChange('goals', { type: 'measurement', measurementField: 'hipsCm', target: 95 }),
    ]);

    expect(findActiveGoal(records, 'hipsCm')?.target).toBe(95);
  });

  it('omits a suspended goal', () => {
    expect(
      findActiveGoal(new RecordSet([PREGNANCY, createChange('goals')]), 'weightKg'),
    ).toBeUndefined();
  });
});
