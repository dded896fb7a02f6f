import { createMutation } from '@dev/testing/fixtures';
import { insertRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import {
  answerConsentPage,
  goBack,
  openConnectedDevices,
  startConnection,
} from './support/devices';
import { expect, test } from './support/fixtures';
import { acceptNextConfirmation, getButton, getText, openTab } from './support/phone';

test('reports a declined consent page', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await openConnectedDevices(page);
  await startConnection(page, 'Polar');

  await answerConsentPage(page, 'Deny');

  await expect(getText(page, "Polar wasn't connected.")).toBeVisible();
});

test('connects Polar through its consent page, and keeps its steps after disconnecting', async ({
  openPhone,
  member,
}) => {
  const page = await openPhone(member);
  await openConnectedDevices(page);
  await startConnection(page, 'Polar');

  await answerConsentPage(page, 'Allow');
  await expect(getText(page, /^Synced today/)).toBeVisible();

  acceptNextConfirmation(page);
  await getButton(page, 'Disconnect').click();
  await expect(getButton(page, 'Connect Polar')).toBeVisible();
  await goBack(page, 2);
  await getButton(page, /^Steps 8,612 Polar/).click();
  await page.getByRole('tab', { name: 'Sleep' }).click();
  await expect(getText(page, '7h 22m').first()).toBeVisible();
});

test('shows a hidden meal again', async ({ openPhone, server, member }) => {
  await insertRecords(server, member.id, [
    createMutation('mealEntries', {
      id: 'foodApp:1',
      source: 'import',
      provider: 'foodApp',
      externalId: '1',
      date: getToday(),
      isHidden: true,
    }),
  ]);
  const page = await openPhone(member);
  await openConnectedDevices(page);
  await getButton(page, /^Hidden imports/).click();

  await getButton(page, 'Show Lentil curry again').click();

  await expect(getText(page, 'Nothing is hidden')).toBeVisible();
  await goBack(page, 2);
  await openTab(page, 'Food');
  await expect(getText(page, 'Lentil curry')).toBeVisible();
});
