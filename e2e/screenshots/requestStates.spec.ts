import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getButton } from '../support/phone';

/** No request succeeds, so this need not identify a record. */
const ID = '00000000-0000-4000-8000-000000000000';

/** The routes that read from the server before they can show anything. */
const PATHS_BY_ROLE = {
  coach: {
    clients: '/clients',
    plans: '/plans',
    inbox: '/inbox',
    moderation: '/moderation',
    builder: `/plans/${ID}`,
    'assign-plan': `/assign-plan?memberId=${ID}`,
    thread: `/thread/${ID}`,
    'group-members': `/group-members/${ID}`,
    client: `/clients/${ID}`,
    'client-check-ins': `/clients/${ID}/check-ins`,
    'client-goals': `/clients/${ID}/goals`,
    'client-habits': `/clients/${ID}/habits`,
    'client-plan': `/clients/${ID}/plan`,
    'client-workout-log': `/clients/${ID}/workout-log/${ID}`,
    'client-edit-goal': `/clients/${ID}/edit-goal`,
    'client-edit-habit': `/clients/${ID}/edit-habit`,
    'client-edit-targets': `/clients/${ID}/edit-targets`,
    'client-edit-workout': `/clients/${ID}/edit-workout?workoutId=${ID}`,
  },
  member: {
    plan: '/plan',
    food: '/food',
    progress: '/progress',
    chat: '/chat',
    community: '/community',
    feed: `/group/${ID}`,
    post: `/post/${ID}`,
    exercise: '/exercise/back-squat',
    serving: '/add-serving?foodId=1',
    blocked: '/settings/blocked',
    watch: '/settings/watch',
  },
};

for (const [role, paths] of Object.entries(PATHS_BY_ROLE)) {
  for (const [name, path] of Object.entries(paths)) {
    test(`${name} with a slow, then failing server`, async ({
      openPhone,
      server,
      coach,
      member,
    }) => {
      let releaseResponses;
      const responseGate = new Promise((resolve) => (releaseResponses = resolve));
      const page = await openPhone({ coach, member }[role], {
        preparePage: (newPage) =>
          newPage.route(`${server.url}/**`, async (route) => {
            if (route.request().method() !== 'GET') return route.fallback();
            await responseGate;
            const error = { code: 'internal_error', message: '' };
            await route.fulfill({ status: 500, json: { error } });
          }),
      });
      await page.goto(path);
      await page.getByRole('button').first().waitFor();
      await captureScreen(page, `requests/${name}-loading`);

      releaseResponses();
      await getButton(page, 'Retry').first().waitFor();
      await captureScreen(page, `requests/${name}-error`);
    });
  }
}
