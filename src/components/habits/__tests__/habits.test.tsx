import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addDays } from '@core/common/dates';
import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { createHabitHistory } from '@dev/testing/testHabits';

import { getToday } from '@/lib/clock';
import { formatFullDate } from '@/lib/formatDate';

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

describe('Habits', () => {
  it('extends the streak when a past day is checked in the calendar', async () => {
    const date = addDays(getToday(), -3);
    await renderApp({
      url: `/habit/walk?date=${date}`,
      changes: createHabitHistory(2, { id: 'walk' }),
    });

    await pressControl('checkbox', formatFullDate(date));

    expect(screen.getByLabelText('Current streak, 3 days')).toBeVisible();
  });

  it('takes a deactivated habit off Today', async () => {
    await renderApp({ changes: createHabitHistory(2) });
    await pressControl('button', 'Walk, streak of 2 days');
    await pressControl('button', 'Edit habit');

    await pressControl('switch', 'Active');
    await pressControl('button', 'Save');
    await pressControl('button', 'Back');

    expect(screen.getByText('No habits today')).toBeVisible();
  });

  it('schedules no habit during a pause', async () => {
    await renderApp({
      changes: [...createHabitHistory(2), createChange('pauses', { startDate: getToday() })],
    });

    expect(await screen.findByText('No habits today')).toBeVisible();
  });

  it('requires a weekday', async () => {
    await renderApp({
      url: '/edit-habit?habitId=walk',
      changes: createHabitHistory(0, { id: 'walk', schedule: [1] }),
    });

    await pressControl('checkbox', 'Mon');
    await pressControl('button', 'Save');

    expect(screen.getByText('Choose at least one.')).toBeVisible();
  });
});
