import { fetchRecords } from '@dev/testing/testUsers';

import { changeHub, goBack, openConnectedDevices, startConnection } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/phone';

test("Today shows the hub's steps with source and sync time, and revoked access expires the link", async ({
  openPhone,
  member,
}) => {
  const page = await openPhone(member);
  await openConnectedDevices(page);
  await startConnection(page, 'Health Connect');
  await expect(getButton(page, 'Sync now')).toBeVisible();
  await goBack(page, 2);

  await expect(getButton(page, /^Steps 8,412 Health Connect · \d+:\d\d$/)).toBeVisible();

  await changeHub(page, { allowedTypes: [] });

  await expect(getText(page, 'Your link to Health Connect expired.')).toBeVisible();
  await expect(getButton(page, 'Reconnect')).toBeVisible();
  await expect(getText(page, '8,412')).toBeVisible();
  await expect
    .poll(() => fetchRecords(member, 'deviceLinks'))
    .toMatchObject([{ provider: 'healthHub', status: 'expired' }]);
});
