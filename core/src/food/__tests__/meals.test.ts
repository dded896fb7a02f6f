import { describe, expect, it } from 'vitest';

import { createChange, TEST_DATE } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { getDefaultSlot, listMeals } from '../meals';

describe('listMeals', () => {
  const range = { from: TEST_DATE, to: TEST_DATE };

  it('omits a hidden entry', () => {
    expect(
      listMeals(new RecordSet([createChange('mealEntries', { isHidden: true })]), range),
    ).toEqual([]);
  });

  it('orders entries by creation time', () => {
    const records = new RecordSet([
      createChange('mealEntries', { name: 'Apple', createdAt: '2025-01-06T13:00:00Z' }),
      createChange('mealEntries', { name: 'Soup', createdAt: '2025-01-06T12:00:00Z' }),
    ]);

    expect(listMeals(records, range)).toMatchObject([{ name: 'Soup' }, { name: 'Apple' }]);
  });
});

describe('getDefaultSlot', () => {
  it.each([
    [1, 'snack'],
    [7, 'breakfast'],
    [11, 'lunch'],
    [16, 'snack'],
    [19, 'dinner'],
    [22, 'snack'],
  ])('maps hour %i to %s', (hour, expectedSlot) => {
    expect(getDefaultSlot(hour)).toBe(expectedSlot);
  });
});
