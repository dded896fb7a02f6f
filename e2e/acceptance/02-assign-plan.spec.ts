import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, openTab } from '../support/phone';
import { addWorkout, startPlan } from '../support/plans';

test("a plan that the coach assigns shows week 1 on the member's Plan tab", async ({
  openPhone,
  coach,
  member,
}) => {
  const memberPage = await openPhone(member);
  await openTab(memberPage, 'Plan');
  const coachPage = await openPhone(coach);
  await startPlan(coachPage, 'Strong Start');
  await addWorkout(coachPage, 1, ['Goblet squat', 'High plank']);
  await getField(coachPage, 'Workout name').fill('Legs and core');
  await getButton(coachPage, 'Save plan').click();

  await getButton(coachPage, 'Assign').click();
  await coachPage.getByRole('checkbox', { name: member.name }).click();
  await getButton(coachPage, 'Assign to Maya').click();

  await expect(getText(memberPage, 'Strong Start')).toBeVisible();
  await expect(getText(memberPage, /^Week 1\b/)).toBeVisible();
  await expect(getText(memberPage, 'Legs and core')).toBeVisible();
});
