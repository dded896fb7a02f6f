import type { Page } from '@playwright/test';

import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { createTestMember, insertRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/holdRequests';
import { getButton, getField, getText, goOffline, openTab } from '../support/phone';
import {
  createDailyWeighIns,
  createWeighIn,
  getWeightChart,
  openProgress,
} from '../support/progress';

const WITH_SMALL_PHONE = { includesSmallPhone: true };

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('a member with history', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await openProgress(page, 'Goals');
  await getText(page, 'Reach 60 kg').waitFor();
  await captureScreen(page, 'progress/goals', WITH_SMALL_PHONE);

  await getButton(page, /^Reach 60 kg/).click();
  await captureScreen(page, 'progress/goal-edit');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add goal').click();
  await chooseOption(page, 'Tape measure');
  await captureScreen(page, 'progress/goal-add', WITH_SMALL_PHONE);
  await chooseOption(page, 'Custom');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'progress/goal-add-invalid');
  await getButton(page, 'Close').click();

  await openTab(page, 'Body');
  await captureScreen(page, 'progress/body', WITH_SMALL_PHONE);
  await getWeightChart(page).tap();
  await captureScreen(page, 'progress/body-selected');
  await chooseOption(page, 'Waist');
  await captureScreen(page, 'progress/body-waist');
  await getButton(page, / cm$/).first().click();
  await captureScreen(page, 'progress/measurement-edit');
  await getButton(page, 'Close').click();

  await openTab(page, 'Badges');
  await captureScreen(page, 'progress/badges', WITH_SMALL_PHONE);

  await openTab(page, 'Today');
  await getButton(page, 'Weigh in').click();
  await getField(page, 'Weight').fill('64.8');
  await captureScreen(page, 'progress/weigh-in', WITH_SMALL_PHONE);
  await getField(page, 'Weight').fill('400');
  await getField(page, 'Waist').fill('1.2.3');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'progress/weigh-in-invalid');
});

test('the first sync', async ({ openPhone, member }) => {
  let failRequests;
  const page = await openPhone(member, {
    async preparePage(newPage) {
      failRequests = await holdRequests(newPage, '**/records?*');
    },
  });
  await openProgress(page, 'Body');
  await captureScreen(page, 'progress/loading');

  await failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'progress/error');
});

test('empty states, and charts with 0, 1, 2 and 2,000 points', async ({
  openPhone,
  member,
  server,
}) => {
  const page = await openPhone(member);
  await openProgress(page, 'Goals');
  await captureScreen(page, 'progress/goals-empty');
  await openTab(page, 'Badges');
  await captureScreen(page, 'progress/badges-empty');
  await openTab(page, 'Body');
  await captureScreen(page, 'progress/chart-0');

  const weighIns = createDailyWeighIns(2000);
  await insertRecords(server, member.id, [weighIns[40]]);
  await getWeightChart(page).waitFor();
  await chooseOption(page, '1 month');
  await captureScreen(page, 'progress/chart-0-in-range');
  await chooseOption(page, '3 months');
  await captureScreen(page, 'progress/chart-1');

  await insertRecords(server, member.id, [weighIns[0]]);
  await page.getByRole('img', { name: '2 entries' }).waitFor();
  await captureScreen(page, 'progress/chart-2');

  await insertRecords(server, member.id, weighIns);
  await chooseOption(page, 'All time');
  await page.getByRole('img', { name: '2000 entries' }).waitFor();
  await captureScreen(page, 'progress/chart-2000', WITH_SMALL_PHONE);
});

test('pounds, period days, imports and celebrations', async ({ openPhone, server }) => {
  const member = await createTestMember(server, { units: 'imperial', isCycleLogEnabled: true });
  const title = 'Run the whole riverside loop with my sister without stopping at the bridge';
  await insertRecords(server, member.id, [
    ...createDailyWeighIns(28).slice(1),
    createWeighIn(0, 66.1, {
      id: 'scaleC:1',
      source: 'import',
      provider: 'scaleC',
      externalId: '1',
    }),
    ...[8, 9, 10, 11, 12].map((ageDays) =>
      createMutation('cycleEntries', { date: addDays(getToday(), -ageDays) }),
    ),
    createMutation('goals', { start: 63.5, target: 68 }),
    createMutation('goals', {
      type: 'custom',
      title,
      unit: 'kilometres',
      start: 1,
      target: 12.5,
      currentValue: 4,
    }),
    ...Array.from({ length: 300 }, (_, index) =>
      createMutation('badges', {
        id: `pb:${index}:back-squat`,
        kind: 'pb',
        refId: 'back-squat',
        valueKg: 40 + index / 3,
      }),
    ),
  ]);
  const page = await openPhone(member);
  await openProgress(page, 'Body');
  await getWeightChart(page).waitFor();
  await captureScreen(page, 'progress/body-imperial-cycle', WITH_SMALL_PHONE);
  await getButton(page, /^Today/).click();
  await captureScreen(page, 'progress/body-import');
  await getButton(page, 'Close').click();

  await openTab(page, 'Badges');
  await getButton(page, 'Show all 300').click();
  await captureScreen(page, 'progress/badges-300');
  await getButton(page, /^Back squat/)
    .first()
    .click();
  await captureScreen(page, 'progress/badge', WITH_SMALL_PHONE);
  await getButton(page, 'Done').click();

  await goOffline(page);
  await openTab(page, 'Body');
  await getButton(page, /^Yesterday/).click();
  await getButton(page, 'Delete measurement').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'progress/measurement-deleted');
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });

  await openTab(page, 'Goals');
  await captureScreen(page, 'progress/goals-long-offline', WITH_SMALL_PHONE);
  await getButton(page, /^Run the whole/).click();
  await captureScreen(page, 'progress/goal-custom');
  await getField(page, 'Now').fill('12.5');
  await getButton(page, 'Save').click();
  await getText(page, 'Goal achieved').waitFor();
  await captureScreen(page, 'progress/goal-achieved', WITH_SMALL_PHONE);
});

test('hidden weight and pregnancy', async ({ openPhone, server }) => {
  const member = await createTestMember(server, { isWeightHidden: true });
  await insertRecords(server, member.id, [
    ...createDailyWeighIns(4),
    createMutation('intakes', { lifeStage: 'pregnant' }),
    createMutation('goals'),
    createMutation('goals', { start: 65, target: 75 }),
    createMutation('goals', { type: 'steps', unit: 'steps', start: 0, target: 7000 }),
    createMutation('goals', {
      type: 'bodyFat',
      unit: '%',
      start: 30,
      target: 26,
      status: 'abandoned',
    }),
  ]);
  const page = await openPhone(member);
  await openProgress(page, 'Body');
  await captureScreen(page, 'progress/body-hidden');
  await openTab(page, 'Goals');
  await captureScreen(page, 'progress/goals-pregnant');
  await getButton(page, /On hold/).click();
  await captureScreen(page, 'progress/goal-hidden', WITH_SMALL_PHONE);
});
