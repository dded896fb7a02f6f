import { describe, expect, it } from 'vitest';

import { buildAdherenceGrid, calculateAdherence } from '../adherence';

/** The range is Monday 6 to Sunday 12 January. */
const TODAY = '2025-01-12';
const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

function getDate(dayOfMonth) {
  return `2025-01-${String(dayOfMonth).padStart(2, '0')}`;
}

function createInput(fields) {
  return { today: TODAY, workouts: [], habits: [], pauses: [], ...fields };
}

function createWorkout(dayOfMonth, isDone) {
  return { date: getDate(dayOfMonth), isDone };
}

function createHabit(
  doneDays,
  scheduleVersions = [{ effectiveFrom: getDate(1), weekdays: EVERY_WEEKDAY }],
) {
  return { id: 'habit', title: 'Walk', scheduleVersions, doneDates: doneDays.map(getDate) };
}

describe('calculateAdherence', () => {
  it('is null when nothing is scheduled', () => {
    expect(calculateAdherence(createInput()).percent).toBeNull();
  });

  it('divides done workouts and habits by scheduled ones, rounding down', () => {
    const input = createInput({
      workouts: [createWorkout(6, true), createWorkout(8, false)],
      habits: [createHabit([6, 7, 8, 9, 10, 11, 12])],
    });

    expect(calculateAdherence(input)).toEqual({
      percent: 88,
      workouts: { doneCount: 1, scheduledCount: 2 },
      habits: { doneCount: 7, scheduledCount: 7 },
    });
  });

  it("excludes today's unfinished items", () => {
    const input = createInput({
      workouts: [createWorkout(12, false)],
      habits: [createHabit([6, 7, 8, 9, 10, 11])],
    });

    expect(calculateAdherence(input).percent).toBe(100);
  });

  it('excludes workouts before and after the range', () => {
    const workouts = [createWorkout(5, false), createWorkout(6, true), createWorkout(13, true)];

    expect(calculateAdherence(createInput({ workouts })).workouts).toEqual({
      doneCount: 1,
      scheduledCount: 1,
    });
  });

  it('counts two workouts on one date separately', () => {
    const workouts = [createWorkout(8, true), createWorkout(8, false)];

    expect(calculateAdherence(createInput({ workouts })).percent).toBe(50);
  });

  it('counts a habit from its creation date', () => {
    const habit = createHabit([8, 10], [{ effectiveFrom: getDate(10), weekdays: EVERY_WEEKDAY }]);

    expect(calculateAdherence(createInput({ habits: [habit] })).habits).toEqual({
      doneCount: 1,
      scheduledCount: 2,
    });
  });

  it('applies the schedule version of each date', () => {
    const habit = createHabit(
      [6, 7],
      [
        { effectiveFrom: getDate(1), weekdays: [1, 3, 5] },
        { effectiveFrom: getDate(9), weekdays: [] },
      ],
    );

    expect(calculateAdherence(createInput({ habits: [habit] })).habits).toEqual({
      doneCount: 1,
      scheduledCount: 2,
    });
  });

  it('excludes paused days, done or not', () => {
    const input = createInput({
      workouts: [createWorkout(6, true), createWorkout(9, false)],
      habits: [createHabit([6, 8])],
      pauses: [{ startDate: getDate(8), endDate: null }],
    });

    expect(calculateAdherence(input)).toEqual({
      percent: 66,
      workouts: { doneCount: 1, scheduledCount: 1 },
      habits: { doneCount: 1, scheduledCount: 2 },
    });
  });
});

describe('buildAdherenceGrid', () => {
  it('returns one status per date', () => {
    const input = createInput({
      workouts: [
        createWorkout(6, true),
        createWorkout(7, false),
        createWorkout(9, false),
        createWorkout(12, false),
      ],
      pauses: [{ startDate: getDate(9), endDate: getDate(10) }],
    });

    expect(buildAdherenceGrid(input).workouts).toEqual([
      'done',
      'missed',
      'unscheduled',
      'paused',
      'unscheduled',
      'unscheduled',
      'due',
    ]);
  });

  it('omits a habit that is inactive throughout the range', () => {
    const habit = createHabit([], [{ effectiveFrom: getDate(1), weekdays: [] }]);

    expect(buildAdherenceGrid(createInput({ habits: [habit] })).habits).toEqual([]);
  });
});
