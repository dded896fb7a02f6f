import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { FakeHealthSource } from '@dev/standIns/devices';
import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

import { getToday } from '@/lib/clock';

const HUB_NAME = Platform.select({ ios: 'Apple Health', android: 'Health Connect' });

describe('Connected devices', () => {
  it.each([
    [true, /^Not allowed, so skipped: meals, weight\./],
    [false, /^No data received: meals, weight\./],
  ])(
    'lists the skipped types with reportsPermissions %s',
    async (reportsPermissions, expectedText) => {
      const allowedTypes = ['steps', 'sleep', 'workouts', 'bodyFat'];
      const healthSource = Object.assign(new FakeHealthSource(), {
        reportsPermissions,
        allowedTypes,
      });
      await renderApp({ services: { healthSource } });

      await pressControl(/No steps or sleep yet/);
      await pressControl(`Connect ${HUB_NAME}`);
      await pressControl(`Connect ${HUB_NAME}`);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('says so when the phone has no hub', async () => {
    const healthSource = Object.assign(new FakeHealthSource(), { availability: 'unsupported' });
    await renderApp({ services: { healthSource } });

    await pressControl(/No steps or sleep yet/);

    expect(await screen.findByText("This phone doesn't support it.")).toBeOnTheScreen();
  });

  it('tells a second phone that its hub is not connected', async () => {
    await renderApp({ changes: [createChange('deviceLinks')] });

    await pressControl(/Steps/);
    await pressControl('Connected devices');

    expect(await screen.findByText('Not connected on this phone')).toBeOnTheScreen();
  });
});

describe('Today', () => {
  it('names the Sorrel watch as the source of its steps, and shows no sleep', async () => {
    await renderApp({
      changes: [createChange('dailyMetrics', { date: getToday(), source: 'watch', steps: 512 })],
    });

    expect(await screen.findByRole('button', { name: /512/ })).toHaveTextContent(/Sorrel watch · /);
    expect(screen.getByText('Nothing yet today')).toBeOnTheScreen();
  });
});
