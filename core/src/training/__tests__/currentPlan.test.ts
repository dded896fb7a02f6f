import { describe, expect, it } from 'vitest';

import { createChange } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { getMoveRange, listWeekFractions, readCurrentPlan } from '../currentPlan';
import { readSchedule } from '../readSchedule';

/** Runs from 6 to 19 January 2025. */
const ASSIGNMENT = createChange('planAssignments', { id: 'assignment', weeks: 2 });

function createRecords(dates, ...changes) {
  const workouts = dates.map((date) => createChange('scheduledWorkouts', { id: date, date }));
  return new RecordSet([ASSIGNMENT, ...workouts, ...changes]);
}

describe('readCurrentPlan', () => {
  it.each([
    ['2025-01-01', 'upcoming', 1],
    ['2025-01-12', 'running', 1],
    ['2025-01-19', 'running', 2],
    ['2025-01-20', 'finished', 2],
  ])('on %s is %s in week %i', (today, phase, currentWeek) => {
    expect(readCurrentPlan(createRecords([]), today)).toMatchObject({ phase, currentWeek });
  });

  it('returns null for a cancelled assignment', () => {
    const records = new RecordSet([createChange('planAssignments', { status: 'cancelled' })]);

    expect(readCurrentPlan(records, '2025-01-08')).toBeNull();
  });

  it('gives each workout its status', () => {
    const records = createRecords(
      ['2025-01-06', '2025-01-07', '2025-01-08', '2025-01-09', '2025-01-10', '2025-01-11'],
      createChange('workoutLogs', { workoutId: '2025-01-06' }),
      createChange('workoutOverrides', { id: '2025-01-08', isSkipped: true }),
      createChange('pauses', { startDate: '2025-01-09', endDate: '2025-01-09' }),
    );

    const { entries } = readCurrentPlan(records, '2025-01-10');

    expect(entries.map(({ status }) => status)).toEqual([
      'done',
      'missed',
      'skipped',
      'paused',
      'today',
      'upcoming',
    ]);
  });

  it('counts a workout that was logged before the plan started', () => {
    const log = createChange('workoutLogs', { workoutId: '2025-01-06', date: '2024-12-30' });
    const records = createRecords(['2025-01-06', '2025-01-08'], log);

    expect(listWeekFractions(readCurrentPlan(records, '2025-01-07'))).toEqual([0.5, 0]);
  });
});

it('reads a day by the effective dates of moved workouts', () => {
  const today = '2025-01-08';
  const records = createRecords(
    ['2025-01-06', today],
    createChange('workoutOverrides', { id: '2025-01-06', movedToDate: today }),
    createChange('workoutOverrides', { id: today, movedToDate: '2025-01-09' }),
  );

  expect(readSchedule(records, { from: today, to: today }, today)).toMatchObject([
    { workout: { id: '2025-01-06' }, status: 'today' },
  ]);
});

it.each([
  ['2025-01-01', { from: '2025-01-06', to: '2025-01-19' }],
  ['2025-01-10', { from: '2025-01-10', to: '2025-01-19' }],
  ['2025-01-20', null],
])('limits a move on %s to the remaining dates of the plan', (today, expectedRange) => {
  expect(getMoveRange(ASSIGNMENT.record, today)).toEqual(expectedRange);
});
