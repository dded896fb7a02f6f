import { describe, expect, it } from 'vitest';

import { createChange } from '@dev/testing/fixtures';

import { getTrailingRange, listDates } from '../../common/dates';
import { RecordSet } from '../../sync/RecordSet';
import { listLockedBadges } from '../lockedBadges';

const TODAY = '2025-01-20';

function createStreak(habitId, dayCount) {
  return [
    createChange('habits', { id: habitId, title: habitId }),
    ...listDates(getTrailingRange(TODAY, dayCount)).map((date) =>
      createChange('habitChecks', { habitId, date }),
    ),
  ];
}

const listLockedKinds = (changes) =>
  listLockedBadges(new RecordSet(changes), TODAY).map(({ kind }) => kind);
const waterBadge = createChange('badges', { kind: 'streak7', refId: 'Water' });

describe('listLockedBadges', () => {
  it('lists every kind for a new member', () => {
    expect(listLockedKinds([])).toEqual(['firstWorkout', 'pb', 'streak7', 'streak30', 'streak100']);
  });

  it('omits the kinds that are earned', () => {
    const changes = [
      ...createStreak('Water', 12),
      waterBadge,
      createChange('badges', { kind: 'firstWorkout' }),
      createChange('badges', { kind: 'pb' }),
    ];

    expect(listLockedKinds(changes)).toEqual(['streak30', 'streak100']);
  });

  it('measures each level by the nearest habit that has not earned it', () => {
    const records = new RecordSet([
      ...createStreak('Walk', 3),
      ...createStreak('Water', 12),
      waterBadge,
    ]);

    expect(listLockedBadges(records, TODAY).flatMap(({ streak }) => streak ?? [])).toEqual([
      { habitTitle: 'Walk', dayCount: 3, requiredDayCount: 7 },
      { habitTitle: 'Water', dayCount: 12, requiredDayCount: 30 },
      { habitTitle: 'Water', dayCount: 12, requiredDayCount: 100 },
    ]);
  });
});
