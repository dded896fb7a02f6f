import { describe, expect, it } from 'vitest';

import { listDataCategories } from '../dataCategories';

describe('listDataCategories', () => {
  it.each([
    ['sharedRecord', ['photos']],
    ['sharedCycle', ['cycle']],
    [
      'always',
      [
        'training',
        'food',
        'habits',
        'measurements',
        'goals',
        'devices',
        'pauses',
        'intake',
        'checkIns',
      ],
    ],
  ])('derives the %s categories from the sync registry', (coachAccess, expectedCategories) => {
    expect(listDataCategories(coachAccess)).toEqual(expectedCategories);
  });
});
