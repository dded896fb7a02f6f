import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { createMutation } from '@dev/testing/fixtures';
import { saveTestPlan } from '@dev/testing/testPlans';
import { createTestAdmin, fetchRecords, pushMutations } from '@dev/testing/testUsers';

import { goBack } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { getText, openTab } from '../support/phone';
import { assignWorkout } from '../support/training';
import { enterWatchCode, openWatchSettings } from '../support/watch';

const CLIENT_PACKAGE = 'app.sorrel.wear.client';
const TEST_DIRECTORY = path.join(
  __dirname,
  '../../targets/wear/src/clientTest/kotlin/app/sorrel/wear/client',
);

/** `.ci/test-wear-client` compiles the classes and sets CLASSPATH. */
function runJava(javaArguments: string[], variables: Record<string, string>) {
  return promisify(execFile)('java', javaArguments, { env: { ...process.env, ...variables } });
}

test('what the Kotlin client logs offline appears on the phone, with the personal best', async ({
  openPhone,
  server,
  coach,
  member,
}) => {
  await pushMutations(member, [
    createMutation('habits'),
    createMutation('workoutLogs', { sets: [{ exerciseId: 'back-squat', reps: 10, loadKg: 60 }] }),
  ]);
  await assignWorkout(coach, member);
  const page = await openPhone(member);
  await openWatchSettings(page);

  const scenario = runJava([`${CLIENT_PACKAGE}.OfflineScenarioKt`], { API_URL: server.url });
  const [userCode] = await once(scenario.child.stdout!, 'data');
  await enterWatchCode(page, userCode.trim());
  await scenario;

  await goBack(page, 2);
  await expect(page.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
  await expect(getText(page, 'Done today')).toBeVisible();
  await openTab(page, 'Progress');
  await openTab(page, 'Badges');
  await expect(getText(page, /87\.5 kg/).first()).toBeVisible();
  expect(await fetchRecords(member, 'personalBests')).toMatchObject([{ reps: 5, loadKg: 75 }]);
});

test("the Kotlin client's JUnit tests pass", async ({ server, coach }) => {
  const testClasses = (await readdir(TEST_DIRECTORY))
    .filter((fileName) => fileName.endsWith('Test.kt'))
    .map((fileName) => `${CLIENT_PACKAGE}.${path.parse(fileName).name}`);
  const variables = {
    API_URL: server.url,
    ADMIN_TOKEN: (await createTestAdmin(server)).accessToken,
    COACH_ID: coach.id,
    COACH_TOKEN: coach.accessToken,
    PLAN_ID: (await saveTestPlan(coach)).id,
  };

  // JUnit reports failures on stdout, which the rejection carries too.
  const { stdout } = await runJava(['org.junit.runner.JUnitCore', ...testClasses], variables).catch(
    (error: { stdout: string }) => error,
  );

  expect(stdout).toMatch(/^OK \([1-9]\d* tests\)$/m);
});
