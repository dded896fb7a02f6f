import { act, fireEvent, screen } from 'expo-router/testing-library';

import { STREAK_BADGE_LEVELS } from '@core/habits/streaks';
import { createFakeAccountsApi } from '@dev/standIns/accountsApi';
import { createChange, createUser, TEST_MEMBER_ID } from '@dev/testing/fixtures';
import { FAKE_PASSWORD, renderApp } from '@dev/testing/renderApp';
import { createHabitHistory } from '@dev/testing/testHabits';

/** Signs in with a five-year streak. The last page of history arrives on `sendLastPage`. */
async function signInWithPendingHistory() {
  const [habit, ...checks] = createHabitHistory(1826);
  const badges = STREAK_BADGE_LEVELS.map((level) =>
    createChange('badges', { id: `streak${level}:${habit.record.id}`, kind: `streak${level}` }),
  );
  const sendAccountRequest = createFakeAccountsApi(
    [{ user: createUser(), password: FAKE_PASSWORD }],
    {
      [`GET /members/${TEST_MEMBER_ID}/records`]: {
        items: [habit, ...badges, ...checks.slice(-35)],
      },
      'GET /sync/pull': {
        changes: checks.slice(0, 730),
        cursor: 'page-1',
        hasMore: true,
        progress: 0.4,
      },
    },
  );
  let resolveLastPage;
  const lastPage = new Promise((resolve) => (resolveLastPage = resolve));
  const httpAdapter = async (config) =>
    config.params?.cursor === 'page-1'
      ? { status: 200, data: await lastPage, headers: {}, config }
      : sendAccountRequest(config);

  const { session } = await renderApp({ isSignedIn: false, services: { httpAdapter } });
  await act(() => session.signIn({ email: createUser().email, password: FAKE_PASSWORD }));
  await screen.findByText(/40%/);
  return {
    sendLastPage: () =>
      act(async () =>
        resolveLastPage({
          changes: checks.slice(730),
          cursor: 'page-2',
          hasMore: false,
          progress: 1,
        }),
      ),
  };
}

function checkHabit() {
  return act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Walk' })));
}

describe('A first sign-in with five years of history', () => {
  it('lets her log on Today while it shows the progress of the download', async () => {
    await signInWithPendingHistory();

    await checkHabit();

    expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
    expect(screen.getByText(/history.*40%/)).toBeVisible();
  });

  it('joins her entry to the history and removes the progress after the last page', async () => {
    const { sendLastPage } = await signInWithPendingHistory();
    await checkHabit();

    await sendLastPage();

    expect(screen.getByRole('button', { name: /^Walk, streak of 1,?827 days$/ })).toBeVisible();
    expect(screen.queryByText(/40%/)).toBeNull();
  });
});
