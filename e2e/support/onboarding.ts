import type { Page } from '@playwright/test';

import { getButton, getField, pickValue } from './phone';

export async function signUp(page: Page, email: string, password = 'a-long-password') {
  await getButton(page, 'Create an account').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}

export async function enterIdentity(page: Page, birthDate = '1991-03-08') {
  await getField(page, 'Name').fill('Rosa Lind');
  await pickValue(page, 'Birth date', birthDate);
  await getButton(page, 'Continue').click();
}

async function enterMetricBodySize(page: Page) {
  await getField(page, 'Height').fill('168');
  await getField(page, 'Weight').fill('70');
  await getButton(page, 'Continue').click();
}

async function acceptGoalAndReminders(page: Page) {
  await getField(page, 'Workouts a week').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Turn on reminders').click();
}

export async function completeOnboarding(page: Page) {
  await enterIdentity(page);
  await enterMetricBodySize(page);
  await acceptGoalAndReminders(page);
}
