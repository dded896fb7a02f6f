import { screen } from 'expo-router/testing-library';

import { addDays } from '@core/common/dates';
import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

import { getToday } from '@/lib/clock';

import {} from '../../training/__tests__/trainingScreens';

/** "Last legs" of the previous plan is due tomorrow, and the active plan starts in three days. */
async function renderBeforeNextPlan() {
  const today = getToday();
  await renderApp({
    user: { coachId: '00000000-0000-4000-8000-000000000009', coachName: 'Dana Reyes' },
    changes: [
      createChange('planAssignments', { id: 'assignment', status: 'completed' }),
      createChange('planAssignments', { id: 'next', startDate: addDays(today, 3) }),
      createChange('scheduledWorkouts', { date: addDays(today, 1), title: 'Last legs' }),
    ],
  });
}

describe('A workout before the next plan', () => {
  it('is announced on Today', async () => {
    await renderBeforeNextPlan();

    expect(await screen.findByText(/^Next: Last legs/)).toBeVisible();
  });

  it('can be opened from the Plan tab and moved', async () => {
    await renderBeforeNextPlan();
    await pressControl('Plan', 'tab');

    await pressControl(/Last legs/);
    await pressControl('Move or skip');

    expect(screen.getByRole('button', { name: 'Move to today' })).toBeVisible();
  });
});
