import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createChange, createRecord, TEST_DATE } from '@dev/testing/fixtures';

import { addDays } from '../../common/dates';
import { RecordSet } from '../../sync/RecordSet';
import { appendScheduleVersion, isHabitScheduled } from '../schedule';
import {
  calculateBestStreak,
  calculateCurrentStreak,
  deriveStreakBadges,
  findNextBadgeLevel,
} from '../streaks';

const dailyHabit = createRecord('habits', { id: 'habit' });
const weekdayHabit = createRecord('habits', { id: 'habit', schedule: [1, 2, 3, 4, 5] });

/** Day 0 is a Monday. */
function getDate(dayIndex: number) {
  return addDays(TEST_DATE, dayIndex);
}

function listIndexes(count: number) {
  return Array.from({ length: count }, (_, index) => index);
}

function createCheck(dayIndex: number, done = true) {
  return createChange('habitChecks', { date: getDate(dayIndex), done });
}

function createHistory(checkedDayIndexes: number[], habit = dailyHabit) {
  return new RecordSet([
    { collection: 'habits', record: habit },
    ...checkedDayIndexes.map((dayIndex) => createCheck(dayIndex)),
  ]);
}

/** Stores the check and its badges. Returns the ids of the badges. */
function checkDay(records: RecordSet, dayIndex: number, done = true) {
  const check = createCheck(dayIndex, done);
  records.put(check);
  const badges = deriveStreakBadges(records, check.record);
  badges.forEach((badge) => records.put(badge));
  return badges.map(({ record }) => record.id);
}

/** 29 checked days, then a pause of 10 days. */
function createPausedHistory() {
  const records = createHistory(listIndexes(29));
  records.put(createChange('pauses', { startDate: getDate(29), endDate: getDate(38) }));
  return records;
}

describe('calculateCurrentStreak', () => {
  it('counts Thursday, Friday and Monday of a weekday habit as 3', () => {
    expect(calculateCurrentStreak(createHistory([3, 4, 7]), weekdayHabit, getDate(7))).toBe(3);
  });

  it('ignores a check on an unscheduled day', () => {
    expect(calculateCurrentStreak(createHistory([4, 5, 7]), weekdayHabit, getDate(7))).toBe(2);
  });

  it('holds while today is unchecked', () => {
    expect(calculateCurrentStreak(createHistory([0, 1]), dailyHabit, getDate(2))).toBe(2);
  });

  it('is 0 after a missed scheduled day', () => {
    expect(calculateCurrentStreak(createHistory([0, 1]), dailyHabit, getDate(3))).toBe(0);
  });

  it('restarts after a past day that was unchecked again', () => {
    const records = createHistory([0, 1, 2, 3]);

    checkDay(records, 1, false);

    expect(calculateCurrentStreak(records, dailyHabit, getDate(3))).toBe(2);
  });

  it('keeps 29 days across a 10-day pause', () => {
    expect(calculateCurrentStreak(createPausedHistory(), dailyHabit, getDate(39))).toBe(29);
  });

  it('keeps the check made on the day of a deactivation', () => {
    const habit = appendScheduleVersion({ ...dailyHabit, active: false }, getDate(2));

    expect(calculateCurrentStreak(createHistory([0, 1, 2]), habit, getDate(5))).toBe(3);
  });

  it('ignores a check on a later inactive day', () => {
    const habit = appendScheduleVersion({ ...dailyHabit, active: false }, getDate(2));

    expect(calculateCurrentStreak(createHistory([0, 1, 3]), habit, getDate(5))).toBe(2);
  });

  it('keeps the check made on the first day of a pause', () => {
    const records = createPausedHistory();
    records.put(createCheck(29));

    expect(calculateCurrentStreak(records, dailyHabit, getDate(29))).toBe(30);
  });

  it('continues after an inactive period', () => {
    const inactiveHabit = appendScheduleVersion({ ...dailyHabit, active: false }, getDate(2));
    const habit = appendScheduleVersion({ ...inactiveHabit, active: true }, getDate(20));

    expect(calculateCurrentStreak(createHistory([0, 1, 20]), habit, getDate(20))).toBe(3);
  });
});

describe('calculateBestStreak', () => {
  it('returns an earlier streak that is longer than the current one', () => {
    expect(calculateBestStreak(createHistory([0, 1, 2, 4]), dailyHabit, getDate(4))).toBe(3);
  });

  it('is 0 without checks', () => {
    expect(calculateBestStreak(createHistory([]), dailyHabit, getDate(4))).toBe(0);
  });
});

describe('streaks of any schedule and history', () => {
  it('equal the run lengths of the scheduled days', () => {
    const schedules = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
    const histories = fc.array(fc.constantFrom('1', '1', '1', '0'), {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    });

    const property = fc.property(schedules, histories, (schedule, bits) => {
      const habit = createRecord('habits', { id: 'habit', schedule });
      const todayIndex = bits.length - 1;
      const records = createHistory(
        listIndexes(bits.length).filter((index) => bits[index] === '1'),
      );
      const runLengths = bits
        .filter(
          (bit, index) => schedule.includes((index % 7) + 1) && (index < todayIndex || bit === '1'),
        )
        .join('')
        .split('0')
        .map((run) => run.length);

      expect(calculateCurrentStreak(records, habit, getDate(todayIndex))).toBe(runLengths.at(-1));
      expect(calculateBestStreak(records, habit, getDate(todayIndex))).toBe(
        Math.max(...runLengths),
      );
    });

    fc.assert(property, { seed: 7, numRuns: 200 });
  });
});

describe('deriveStreakBadges', () => {
  it('awards each level on its day, once', () => {
    const records = createHistory([]);

    const awards = listIndexes(101).flatMap((index) =>
      checkDay(records, index).map((id) => [index + 1, id]),
    );

    expect(awards).toEqual([
      [7, 'streak7:habit'],
      [30, 'streak30:habit'],
      [100, 'streak100:habit'],
    ]);
  });

  it('awards no second badge for a later streak of 7', () => {
    const records = createHistory([...listIndexes(6), 10, 11, 12, 13, 14, 15]);
    checkDay(records, 6);

    expect(checkDay(records, 16)).toEqual([]);
  });

  it('awards the badge when a past check joins two streaks', () => {
    expect(checkDay(createHistory([0, 1, 2, 4, 5, 6]), 3)).toEqual(['streak7:habit']);
  });

  it('does not count an unscheduled day as the seventh', () => {
    expect(checkDay(createHistory([4, 7, 8, 9, 10, 11], weekdayHabit), 12)).toEqual([]);
  });

  it('awards the 30-day badge on the first day after a 10-day pause', () => {
    expect(checkDay(createPausedHistory(), 39)).toContain('streak30:habit');
  });
});

describe('findNextBadgeLevel', () => {
  it('skips a level that the habit has earned', () => {
    const records = createHistory(listIndexes(6));
    checkDay(records, 6);

    expect(findNextBadgeLevel(records, 'habit')).toBe(30);
  });
});

describe('isHabitScheduled', () => {
  it('applies a new schedule only from the day of the change', () => {
    const habit = appendScheduleVersion({ ...weekdayHabit, schedule: [6] }, getDate(7));

    expect([5, 12].map((index) => isHabitScheduled(habit, getDate(index), []))).toEqual([
      false,
      true,
    ]);
  });

  it('applies the first schedule to the days before the creation', () => {
    expect(isHabitScheduled(dailyHabit, getDate(-3), [])).toBe(true);
  });
});
