import { describe, expect, it } from 'vitest';

import { createRecord } from '@dev/testing/fixtures';

import { selectFeaturedBadges } from '../badges';

describe('selectFeaturedBadges', () => {
  it('prefers an older badge of another kind to a third personal best', () => {
    const badges = [
      ...['pb:3', 'pb:2', 'pb:1'].map((id) => createRecord('badges', { id, kind: 'pb' })),
      createRecord('badges', { id: 'streak7:habit', kind: 'streak7' }),
    ];

    expect(selectFeaturedBadges(badges, 3).map(({ id }) => id)).toEqual([
      'pb:3',
      'pb:2',
      'streak7:habit',
    ]);
  });
});
