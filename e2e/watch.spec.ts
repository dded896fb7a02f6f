import { pairTestWatch, requestPairingCode } from '@dev/testing/testWatches';

import { expect, test } from './support/fixtures';
import { acceptNextConfirmation, getButton, getField, getText } from './support/phone';
import { enterWatchCode, openWatchSettings } from './support/watch';

test('a member corrects a wrong code, and her watch appears in the list', async ({
  openPhone,
  server,
  member,
}) => {
  const { deviceCode, userCode } = await requestPairingCode(server);
  const page = await openPhone(member);
  await openWatchSettings(page);

  await enterWatchCode(page, 'aaaa aaaa');
  await expect(getText(page, /^That code doesn't match/)).toBeVisible();
  await enterWatchCode(page, userCode.toLowerCase().replace('-', ' '));
  await expect(getText(page, /^Code accepted/)).toBeVisible();
  await server.api.post('/auth/device/token', { deviceCode });

  await expect(getText(page, 'Pixel Watch')).toBeVisible();
  await expect(getField(page, 'Code on your watch')).toHaveValue('');
});

test('removing a watch ends its access', async ({ openPhone, server, member }) => {
  const watch = await pairTestWatch(server, member);
  const page = await openPhone(member);
  await openWatchSettings(page);

  acceptNextConfirmation(page);
  await getButton(page, 'Remove Pixel Watch').click();

  await expect(getText(page, 'Pixel Watch')).toBeHidden();
  expect((await watch.api.get('/watch/today')).status).toBe(401);
});
