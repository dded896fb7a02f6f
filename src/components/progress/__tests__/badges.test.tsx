import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';

import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

describe('An earned badge', () => {
  beforeEach(async () => {
    Haptics.notificationAsync.mockClear();
    const changes = [createChange('badges', { kind: 'pb', valueKg: 87.5 })];
    await renderApp({ url: '/progress?section=badges', changes });
    await pressControl('Personal best, 87.5 kg');
  });

  it('plays one success haptic', () => {
    expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
  });

  it('names its estimate without the workout log', () => {
    expect(screen.getByText(/estimated one-rep max of 87\.5 kg/)).toBeVisible();
  });
});
