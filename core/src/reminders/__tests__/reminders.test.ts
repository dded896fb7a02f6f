import { describe, expect, it } from 'vitest';

import { createChange, createUser, TEST_DATE } from '@dev/testing/fixtures';
import { createImport } from '@dev/testing/testImports';

import { RecordSet } from '../../sync/RecordSet';
import { listReminders } from '../reminders';

const WORKOUT = createChange('scheduledWorkouts', { id: 'workout' });
const HABIT = createChange('habits', { id: 'habit', schedule: [1, 3], reminderTime: '20:00' });

function getFirstFireTime(changes, preferences = {}) {
  return listReminders(new RecordSet(changes), createUser(preferences), TEST_DATE)[0]?.fireAt;
}

describe('a workout reminder', () => {
  it('fires 30 minutes before the preferred workout time', () => {
    expect(getFirstFireTime([WORKOUT])).toBe('2025-01-06T17:30');
  });

  it('fires at the chosen reminder time', () => {
    expect(getFirstFireTime([WORKOUT], { workoutReminderTime: '07:15' })).toBe('2025-01-06T07:15');
  });

  it('fires on the previous day for a workout just after midnight', () => {
    expect(getFirstFireTime([WORKOUT], { preferredWorkoutTime: '00:10' })).toBe('2025-01-05T23:40');
  });

  it('follows a moved workout', () => {
    expect(
      getFirstFireTime([
        WORKOUT,
        createChange('workoutOverrides', { id: 'workout', movedToDate: '2025-01-09' }),
      ]),
    ).toBe('2025-01-09T17:30');
  });

  it.each(['2024-10-28', '2025-03-17'])('follows a workout that was moved from %s', (date) => {
    expect(
      getFirstFireTime([
        createChange('scheduledWorkouts', { id: 'workout', date }),
        createChange('workoutOverrides', { id: 'workout', movedToDate: '2025-01-07' }),
      ]),
    ).toBe('2025-01-07T17:30');
  });

  it.each([
    ['logged', createChange('workoutLogs', { workoutId: 'workout' })],
    ['skipped', createChange('workoutOverrides', { id: 'workout', isSkipped: true })],
  ])('is omitted once the workout is %s', (_state, change) => {
    expect(getFirstFireTime([WORKOUT, change])).toBeUndefined();
  });
});

describe('a habit reminder', () => {
  it('moves to the next scheduled day once today is checked', () => {
    expect(getFirstFireTime([HABIT, createChange('habitChecks')])).toBe('2025-01-08T20:00');
  });
});

describe('a measurement reminder', () => {
  it('fires on the chosen weekday', () => {
    expect(
      getFirstFireTime([], { measurementReminderTime: '08:00', measurementReminderWeekday: 7 }),
    ).toBe('2025-01-12T08:00');
  });

  it('is not cancelled by a hidden import', () => {
    const hiddenImport = createImport('measurements', 'scaleC', { isHidden: true });

    expect(
      getFirstFireTime([createChange('measurements', hiddenImport)], {
        measurementReminderTime: '08:00',
        measurementReminderWeekday: 1,
      }),
    ).toBe('2025-01-06T08:00');
  });
});

describe('a pause', () => {
  it('silences every kind of reminder', () => {
    expect(
      getFirstFireTime([WORKOUT, HABIT, createChange('pauses')], {
        measurementReminderTime: '08:00',
      }),
    ).toBeUndefined();
  });
});
