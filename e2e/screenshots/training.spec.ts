import type { Page } from '@playwright/test';

import { addDays, getWeekRange } from '@core/common/dates';
import { createStrongStartPlan } from '@dev/seed/planTemplates';
import { createMutation } from '@dev/testing/fixtures';
import { createPlanItem, createPlanWorkout } from '@dev/testing/planFixtures';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import { createTestMember, insertRecords, pushMutations } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  acceptNextConfirmation,
  getButton,
  getField,
  getText,
  goOffline,
  openTab,
} from '../support/phone';
import { assignWorkout, getSetCheckbox, saveWorkout } from '../support/training';

const WITH_SMALL_PHONE = { includesSmallPhone: true };

/** A browser scrolls back to the button that opened a dialog once the dialog has closed. */
async function scrollToClip(page: Page) {
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
  await page.getByRole('img', { name: 'Video of' }).evaluate((clip) => clip.scrollIntoView(false));
}

test('plan, follow-along and history', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('maya'));
  await getButton(page, 'Start').waitFor();
  await captureScreen(page, 'training/today', WITH_SMALL_PHONE);

  await openTab(page, 'Plan');
  await captureScreen(page, 'training/plan', WITH_SMALL_PHONE);

  await getButton(page, /Lower body strength/).click();
  await getText(page, 'Videos saved').waitFor();
  await captureScreen(page, 'training/workout', WITH_SMALL_PHONE);

  await getButton(page, 'Play all').click();
  await getButton(page, 'Next step').click();
  await captureScreen(page, 'training/follow-along', WITH_SMALL_PHONE);

  await page.goto('/workout-history');
  await getButton(page, /Lower body strength/)
    .first()
    .waitFor();
  await captureScreen(page, 'training/history', WITH_SMALL_PHONE);

  await getButton(page, /Lower body strength/)
    .first()
    .click();
  await captureScreen(page, 'training/log', WITH_SMALL_PHONE);

  await getButton(page, 'Edit workout').click();
  await captureScreen(page, 'training/edit-log', WITH_SMALL_PHONE);

  await page.goto('/exercise-history/goblet-squat');
  await getText(page, 'Estimated one-rep max').waitFor();
  await captureScreen(page, 'training/strength-chart', WITH_SMALL_PHONE);
});

test('logger, finish and personal best', async ({ openPhone, coach, member }) => {
  const today = getToday();
  const plan = await saveTestPlan(coach, createStrongStartPlan(today));
  await assignTestPlan(coach, plan, member, getWeekRange(today).from);
  const sets = [
    ...[8, 8, 8, 7].map((reps) => ({ exerciseId: 'goblet-squat', reps, loadKg: 20 })),
    { exerciseId: 'barbell-hip-thrust', reps: 10, loadKg: 60 },
  ];
  await pushMutations(member, [createMutation('workoutLogs', { date: addDays(today, -7), sets })]);
  const page = await openPhone(member);

  await getButton(page, 'Start').click();
  await getSetCheckbox(page, 1, 'Goblet squat').click();
  await getField(page, 'Goblet squat, set 2 load').fill('22');
  await getSetCheckbox(page, 2, 'Goblet squat').click();
  await captureScreen(page, 'training/logger', WITH_SMALL_PHONE);

  await getButton(page, 'Skip').click();
  await getField(page, 'Goblet squat, set 3 load').fill('2200');
  await captureScreen(page, 'training/logger-invalid', {
    scrollTarget: getText(page, /^Enter a load/),
  });

  await getField(page, 'Goblet squat, set 3 load').fill('22');
  await getButton(page, 'All exercises').click();
  await captureScreen(page, 'training/logger-exercises');

  await getButton(page, /High plank/).click();
  await getButton(page, 'Start timer').click();
  await scrollToClip(page);
  await captureScreen(page, 'training/logger-timed', WITH_SMALL_PHONE);

  await getButton(page, 'Close').click();
  await captureScreen(page, 'training/today-resume');

  await goOffline(page);
  await getButton(page, 'Resume').click();
  await getButton(page, 'Finish').click();
  await page.getByRole('radio', { name: 'Effort 7' }).click();
  await page.getByRole('radio', { name: 'Yes, log as shown' }).click();
  await captureScreen(page, 'training/finish', WITH_SMALL_PHONE);

  await getField(page, 'Duration').fill('44');
  await getButton(page, 'Save workout').click();
  await getText(page, 'New personal best').waitFor();
  await captureScreen(page, 'training/personal-best', WITH_SMALL_PHONE);

  await getButton(page, 'Done').click();
  await captureScreen(page, 'training/today-pending');
});

test('no plan, and an unplanned workout', async ({ openPhone, member }) => {
  const page = await openPhone(member);
  await getText(page, 'No plan yet').click();
  await captureScreen(page, 'training/plan-empty');

  await getButton(page, /Workout history/).click();
  await captureScreen(page, 'training/history-empty');

  await getButton(page, 'Log a workout').click();
  await captureScreen(page, 'training/logger-empty');

  await goOffline(page);
  await getButton(page, 'Add exercise').click();
  await page.getByRole('checkbox', { name: 'Barbell bench press' }).click();
  await getButton(page, 'Add 1 exercise').click();
  await getButton(page, 'Retry').waitFor();
  await scrollToClip(page);
  await captureScreen(page, 'training/logger-offline', WITH_SMALL_PHONE);
});

test('paused plan, superset and first workout', async ({ openPhone, coach, member }) => {
  const items = [
    {
      exerciseId: 'split-squat',
      sets: 1,
      isPerSide: true,
      isSupersetWithNext: true,
      note: 'Keep your front heel down.',
    },
    { exerciseId: 'push-up', sets: 1, targetLoadKg: null },
  ];
  const startDate = addDays(getToday(), -1);
  await assignWorkout(coach, member, { items, startDate });
  await pushMutations(member, [createMutation('pauses', { startDate })]);
  const page = await openPhone(member);
  await getText(page, 'Your plan is paused').waitFor();
  await captureScreen(page, 'training/today-paused');

  await openTab(page, 'Plan');
  await captureScreen(page, 'training/plan-paused', { scrollTarget: getText(page, 'Rest day') });

  await getButton(page, /Legs/).click();
  await getButton(page, 'Move or skip').click();
  await captureScreen(page, 'training/move-or-skip');

  await getButton(page, 'Close').click();
  await getButton(page, 'Play all').click();
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await getButton(page, 'Next step').click();
  await captureScreen(page, 'training/follow-along-end');

  await getButton(page, 'Log this workout').click();
  await captureScreen(page, 'training/logger-superset', {
    scrollTarget: getButton(page, 'Add exercise'),
  });

  await saveWorkout(page);
  await getText(page, 'First workout').waitFor();
  await captureScreen(page, 'training/first-workout');
});

test('finished plan', async ({ openPhone, coach, member }) => {
  await assignWorkout(coach, member, { startDate: addDays(getToday(), -8) });
  const page = await openPhone(member);
  await getText(page, 'Plan finished').click();
  await captureScreen(page, 'training/plan-finished');
});

test('upcoming plan, empty chart and missing workout', async ({ openPhone, coach, member }) => {
  await assignWorkout(coach, member, { startDate: addDays(getToday(), 3) });
  const page = await openPhone(member);
  await getText(page, /Your plan starts on/).click();
  await captureScreen(page, 'training/plan-upcoming');

  await page.goto('/exercise-history/back-squat');
  await getText(page, 'Nothing logged yet').waitFor();
  await captureScreen(page, 'training/strength-chart-empty');

  await page.goto('/workout/unknown');
  await getText(page, "We can't find that workout").waitFor();
  await captureScreen(page, 'training/not-found');
});

test('long names in imperial units', async ({ openPhone, server, coach }) => {
  const member = await createTestMember(server, { coachId: coach.id, units: 'imperial' });
  const exerciseId = 'dumbbell-romanian-deadlift';
  const workout = createPlanWorkout({
    title: 'Posterior chain strength and conditioning, with a long mobility finisher',
    items: [createPlanItem({ exerciseId, targetReps: 10, targetRepsMax: 12, targetLoadKg: 60 })],
  });
  const plan = await saveTestPlan(coach, {
    title: 'Return to lifting: a year of steady strength',
    weeks: 52,
    workouts: [workout],
  });
  await assignTestPlan(coach, plan, member);
  const sets = [{ exerciseId, reps: 10, loadKg: 57.833 }];
  await pushMutations(member, [createMutation('workoutLogs', { sets })]);
  const page = await openPhone(member);
  await getButton(page, 'Start').waitFor();
  await captureScreen(page, 'training/today-long-names', WITH_SMALL_PHONE);

  await openTab(page, 'Plan');
  await captureScreen(page, 'training/plan-long-names', WITH_SMALL_PHONE);

  await getButton(page, /Posterior chain/).click();
  await captureScreen(page, 'training/workout-long-names', WITH_SMALL_PHONE);

  await getButton(page, 'Start workout').click();
  await getSetCheckbox(page, 1, 'Dumbbell Romanian deadlift').click();
  await captureScreen(page, 'training/logger-long-names', WITH_SMALL_PHONE);

  await getButton(page, 'More options').click();
  await captureScreen(page, 'training/logger-menu');
});

test('imported, invalid and deleted logs', async ({ openPhone, server, member }) => {
  const date = getToday();
  const importFields = {
    id: 'watchA:run',
    source: 'import',
    provider: 'watchA',
    externalId: 'run',
  };
  await insertRecords(server, member.id, [
    createMutation('workoutLogs', {
      ...importFields,
      date: addDays(date, -1),
      title: 'Run',
      sets: [],
    }),
    createMutation('workoutLogs', {
      date,
      sets: [{ exerciseId: 'back-squat', reps: 8, loadKg: 40 }],
      note: 'My left knee hurt, so I stopped early.',
      hasReportedPain: true,
    }),
  ]);
  const page = await openPhone(member);
  await openTab(page, 'Plan');
  await getButton(page, /Workout history/).click();
  await getButton(page, /Run/).click();
  await captureScreen(page, 'training/log-imported', WITH_SMALL_PHONE);

  await getButton(page, 'Back').click();
  await getButton(page, /1 set/).click();
  await captureScreen(page, 'training/log-pain');

  await getButton(page, 'Edit workout').click();
  await getField(page, 'Back squat, set 1 reps').fill('800');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'training/edit-log-invalid', WITH_SMALL_PHONE);

  acceptNextConfirmation(page);
  await getButton(page, 'Close').click();
  await goOffline(page);
  await getButton(page, 'Delete workout').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'training/history-deleted-offline');
});

test('plan on a new device', async ({ openPhone, member }) => {
  const RECORDS_URL_PATTERN = /\/records|\/sync\/pull/;
  const page = await openPhone(member, {
    preparePage: (newPage) => newPage.route(RECORDS_URL_PATTERN, () => undefined),
  });
  await openTab(page, 'Plan');
  await captureScreen(page, 'training/plan-loading');

  await page.route(RECORDS_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'training/plan-error');
});
