import type { Page } from '@playwright/test';

import { createMutation } from '@dev/testing/fixtures';
import { createTestMember, fetchRecords, insertRecords } from '@dev/testing/testUsers';

import { expect, test } from './support/fixtures';
import { getButton, getField, getText, goOffline, restartApp } from './support/phone';
import {
  createDailyWeighIns,
  createWeighIn,
  fetchWeights,
  getWeightChart,
  openProgress,
  submitWeighIn,
} from './support/progress';

/** Drags a finger from the centre of the weight chart. */
async function dragOnChart(page: Page, distance: { x: number; y: number }) {
  const { x, y, width, height } = (await getWeightChart(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + (distance.x * step) / 10,
          y: y + height / 2 + (distance.y * step) / 10,
        },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a weigh-in with a decimal comma takes two taps from Today', async ({ openPhone, member }) => {
  const page = await openPhone(member);

  await getButton(page, 'Weigh in').tap();
  await expect(getField(page, 'Weight')).toBeFocused();
  await page.keyboard.type('93,5');
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Weigh in')).toBeVisible();
  await expect.poll(() => fetchWeights(member)).toEqual([93.5]);
});

test('80.5 under a German locale is 80.5 kg', async ({ openPhone, member }) => {
  const page = await openPhone(member, { locale: 'de-DE' });

  await submitWeighIn(page, '80.5');
  await openProgress(page, 'Body');

  await expect.poll(() => fetchWeights(member)).toEqual([80.5]);
  await expect(getText(page, '80,5 kg')).toBeVisible();
});

test('151, 152 and 150.4 lb are shown as typed on a second phone', async ({
  openPhone,
  server,
}) => {
  const member = await createTestMember(server, { units: 'imperial' });
  const page = await openPhone(member);
  for (const weightText of ['151', '152', '150.4']) await submitWeighIn(page, weightText);

  const secondPage = await openPhone(member);
  await openProgress(secondPage, 'Body');

  await expect(getText(secondPage, /^[\d.]+ lb$/)).toHaveText(['150.4 lb', '152 lb', '151 lb']);
});

test("a weigh-in at 21:00 in Los Angeles has that day's date", async ({ openPhone, member }) => {
  const page = await openPhone(member, {
    timezoneId: 'America/Los_Angeles',
    preparePage: (newPage) => newPage.clock.install({ time: '2025-03-04T21:00:00-08:00' }),
  });

  await submitWeighIn(page, '70');

  await expect
    .poll(() => fetchRecords(member, 'measurements'))
    .toMatchObject([{ date: '2025-03-04' }]);
});

test('a measurement can be edited, deleted and restored offline', async ({
  openPhone,
  member,
  server,
}) => {
  await insertRecords(server, member.id, [createWeighIn(1, 70)]);
  const page = await openPhone(member);
  await openProgress(page, 'Body');
  await getButton(page, /70\.0 kg/).click();
  await goOffline(page);

  await getField(page, 'Weight').fill('69.5');
  await getButton(page, 'Save').click();
  await getButton(page, /Pending 69\.5 kg/).click();
  await getButton(page, 'Delete measurement').click();
  await expect(getText(page, 'No weigh-ins yet')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getText(page, '69.5 kg')).toBeVisible();
});

test('a horizontal drag on the chart reads the nearest value', async ({
  openPhone,
  member,
  server,
}) => {
  await insertRecords(server, member.id, [
    createWeighIn(28, 71.3),
    createWeighIn(14, 70.6),
    createWeighIn(0, 70),
  ]);
  const page = await openPhone(member);
  await openProgress(page, 'Body');

  await dragOnChart(page, { x: -120, y: 0 });

  await expect(getWeightChart(page)).toContainText('71.3 kg');
});

test('a vertical drag on a chart of 2,000 entries scrolls the virtualized history', async ({
  openPhone,
  member,
  server,
}) => {
  await insertRecords(server, member.id, createDailyWeighIns(2000));
  const page = await openPhone(member);
  await openProgress(page, 'Body');
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(getWeightChart(page)).toHaveAccessibleName(/2000 entries/);

  await dragOnChart(page, { x: 0, y: -200 });

  await expect(page.getByRole('radio', { name: 'Waist' })).not.toBeInViewport();
  expect(await getButton(page, / kg$/).count()).toBeLessThan(60);
});

test('a goal that a weigh-in achieves is celebrated once', async ({
  openPhone,
  member,
  server,
}) => {
  await insertRecords(server, member.id, [createMutation('goals', { start: 70, target: 60 })]);
  const page = await openPhone(member, { preparePage: (newPage) => newPage.clock.install() });

  await submitWeighIn(page, '60');
  await expect(getText(page, 'Goal achieved')).toBeVisible();
  await restartApp(page);
  await openProgress(page, 'Goals');
  await page.clock.runFor(2000);

  await expect(getButton(page, /^Reach 60 kg/)).toContainText('Achieved');
});
