import type { Page } from '@playwright/test';

import type { IsoDate } from '@core/common/dates';
import type { WorkoutItem } from '@core/training/schemas';
import { createPlanItem, createPlanWorkout } from '@dev/testing/planFixtures';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import type { TestUser } from '@dev/testing/testUsers';

import { getButton } from './phone';

/** Assigns one week with "Legs" on its first day: by default today, 3 × 8 back squats at 40 kg. */
export async function assignWorkout(
  coach: TestUser,
  member: TestUser,
  { items = [{}], startDate }: { items?: Partial<WorkoutItem>[]; startDate?: IsoDate } = {},
) {
  const workouts = [createPlanWorkout({ items: items.map(createPlanItem) })];
  await assignTestPlan(coach, await saveTestPlan(coach, { weeks: 1, workouts }), member, startDate);
}

export function getSetCheckbox(page: Page, setNumber: number, exerciseName = 'Back squat') {
  return page.getByRole('checkbox', { name: `${exerciseName}, set ${setNumber} done` });
}

export async function saveWorkout(page: Page) {
  await getButton(page, 'Finish').click();
  await getButton(page, 'Save workout').click();
}
