import { linkProvider } from '@dev/providers/testLinks';
import { createMutation } from '@dev/testing/fixtures';
import { insertRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { openClient } from '../support/coaching';
import { changeHub, goBack, openConnectedDevices, startConnection } from '../support/devices';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/holdRequests';
import { getButton, getText, goOffline } from '../support/phone';

test('connecting', async ({ openPhone, server, member }) => {
  const page = await openPhone(member);
  await changeHub(page, { availability: 'needsInstall' });
  await openConnectedDevices(page);
  await getButton(page, 'Connect Polar').waitFor();
  await captureScreen(page, 'devices/not-installed');

  await changeHub(page, { availability: 'available', allowedTypes: [] });
  await startConnection(page, 'Health Connect');
  await captureScreen(page, 'devices/denied', { includesSmallPhone: true });

  await changeHub(page, { allowedTypes: ['steps', 'sleep', 'workouts', 'weight'] });
  await getButton(page, 'Connect Health Connect').click();
  const polar = await linkProvider(server, member, 'watchA');
  const withings = await linkProvider(server, member, 'scaleC');
  withings.account.isRevoked = true;
  await Promise.all([polar.syncLink(), withings.syncLink()]);
  await captureScreen(page, 'devices/hub-connected');
  await goBack(page);
  await getText(page, 'Health Connect is connected.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'devices/list', { includesSmallPhone: true });

  polar.account.fault = 'outage';
  await polar.syncLink();
  await getButton(page, /^Polar.*Retrying/).click();
  await captureScreen(page, 'devices/outage', { includesSmallPhone: true });
  await goBack(page);
  await getButton(page, 'Reconnect Withings').click();
  await captureScreen(page, 'devices/expired');
  await goBack(page);
  await goOffline(page);
  await captureScreen(page, 'devices/list-offline', {
    scrollTarget: getText(page, 'Sorrel on your watch'),
  });
  await goBack(page);
  await captureScreen(page, 'devices/today-expired', {
    scrollTarget: getButton(page, 'Reconnect'),
  });
});

test('loading and error', async ({ openPhone, server, member }) => {
  const page = await openPhone(member);
  const failRequests = await holdRequests(page, `${server.url}/{devices/providers,watches}`);
  await openConnectedDevices(page);
  await captureScreen(page, 'devices/loading');

  await failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'devices/error');

  await getButton(page, /^Sorrel on your watch/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'watch/error');
});

test('activity', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await captureScreen(page, 'devices/today', { scrollTarget: getButton(page, /^Steps/) });
  await getButton(page, /^Steps/).click();
  await captureScreen(page, 'devices/steps', { includesSmallPhone: true });
  await page.getByRole('tab', { name: 'Sleep' }).click();
  await captureScreen(page, 'devices/sleep');
});

test('activity without data', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await changeHub(page, { samples: [] });
  await openConnectedDevices(page);
  await startConnection(page, 'Health Connect');
  await getButton(page, 'Sync now').waitFor();
  await goBack(page, 2);
  await getButton(page, /^Steps/).click();
  await captureScreen(page, 'devices/steps-empty');
});

test('hidden imports', async ({ openPhone, server, member }) => {
  const page = await openPhone(member);
  await openConnectedDevices(page);
  await getButton(page, /^Hidden imports/).click();
  await captureScreen(page, 'devices/hidden-empty');

  const fields = {
    id: 'healthHub:1',
    source: 'import',
    provider: 'healthHub',
    externalId: '1',
    date: getToday(),
    isHidden: true,
  };
  await insertRecords(server, member.id, [
    createMutation('mealEntries', {
      ...fields,
      name: 'Roasted sweet potato, chickpea and halloumi salad with tahini dressing',
    }),
    createMutation('workoutLogs', { ...fields, title: 'Trail running' }),
    createMutation('measurements', fields),
  ]);
  await getText(page, 'Trail running').waitFor();
  await captureScreen(page, 'devices/hidden');
});

test("a client's activity", async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('dana', 'coach'));
  await openClient(page, 'Aisha Khan');
  await captureScreen(page, 'devices/coach', {
    scrollTarget: getText(page, 'Daily average').first(),
  });
});
