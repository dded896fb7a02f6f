import { screen } from 'expo-router/testing-library';

import { addDays } from '@core/common/dates';
import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';
import { createHabitHistory } from '@dev/testing/testHabits';

import { getToday } from '@/lib/clock';
import { formatFullDate } from '@/lib/formatDate';

describe('Habits', () => {
  it('extends the streak when a past day is checked in the calendar', async () => {
    const date = addDays(getToday(), -3);
    await renderApp({
      url: `/habit/walk?date=${date}`,
      changes: createHabitHistory(2, { id: 'walk' }),
    });

    await pressControl(formatFullDate(date), 'checkbox');

    expect(screen.getByLabelText('Current streak, 3 days')).toBeVisible();
  });

  it('takes a deactivated habit off Today', async () => {
    await renderApp({ changes: createHabitHistory(2) });
    await pressControl('Walk, streak of 2 days');
    await pressControl('Edit habit');

    await pressControl('Active', 'switch');
    await pressControl('Save');
    await pressControl('Back');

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

    await pressControl('Mon', 'checkbox');
    await pressControl('Save');

    expect(screen.getByText('Choose at least one.')).toBeVisible();
  });
});
