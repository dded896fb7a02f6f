import { screen } from 'expo-router/testing-library';

import { pressControl } from '@dev/testing/screenActions';

import { advanceSeconds, openRoute } from './trainingScreens';

describe('Play all', () => {
  beforeEach(() => openRoute('/follow-along/workout', { item: { targetDurationSec: 20 } }));

  it('runs from the preparation through the set into the rest', async () => {
    await advanceSeconds(10);
    await advanceSeconds(20);

    expect(screen.getByLabelText('Rest · 1:30')).toBeVisible();
  });

  it('holds the countdown while paused', async () => {
    await advanceSeconds(3);

    await pressControl('Pause');
    await advanceSeconds(20);

    expect(screen.getByLabelText('Get ready · 0:07')).toBeVisible();
  });
});
