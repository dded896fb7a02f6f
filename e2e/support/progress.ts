import type { Page } from '@playwright/test';

import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { fetchRecords, type TestUser } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { getButton, getField, openTab } from './phone';

export async function submitWeighIn(page: Page, weightText: string) {
  await getButton(page, 'Weigh in').click();
  await getField(page, 'Weight').fill(weightText);
  await getButton(page, 'Save').click();
}

export async function openProgress(page: Page, section: 'Goals' | 'Body' | 'Photos' | 'Badges') {
  await openTab(page, 'Progress');
  await openTab(page, section);
}

export function getWeightChart(page: Page) {
  return page.getByRole('img', { name: 'Weight chart' });
}

export async function fetchWeights(member: TestUser) {
  return (await fetchRecords(member, 'measurements')).map(({ weightKg }) => weightKg);
}

export function createWeighIn(ageDays: number, weightKg: number, fields: object = {}) {
  return createMutation('measurements', {
    date: addDays(getToday(), -ageDays),
    weightKg,
    ...fields,
  });
}

/** Returns one weigh-in per day up to today, on a slow wave with daily noise. */
export function createDailyWeighIns(dayCount: number) {
  return Array.from({ length: dayCount }, (_, ageDays) =>
    createWeighIn(
      ageDays,
      66 + ageDays / 250 + 2 * Math.sin(ageDays / 130) + 0.7 * Math.sin(ageDays ** 2),
    ),
  );
}
