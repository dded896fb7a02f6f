import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createExercise } from '@dev/testing/exerciseFixtures';
import { createChange } from '@dev/testing/fixtures';
import { createPlanItem } from '@dev/testing/planFixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

import { getToday } from '@/lib/clock';

const EXERCISES = [createExercise(), createExercise({ id: 'goblet-squat', name: 'Goblet squat' })];

/** Renders the app with "Lower body strength" scheduled today, and resolves to the account. */
export async function renderWithWorkout({
  item = {},
  note = null,
  changes = [],
  user = {},
  ...options
} = {}) {
  const date = getToday();
  const { session } = await renderApp({
    user: { coachId: '00000000-0000-4000-8000-000000000009', coachName: 'Dana Reyes', ...user },
    changes: [
      createChange('planAssignments', { id: 'assignment', startDate: date }),
      createChange('scheduledWorkouts', {
        id: 'workout',
        date,
        note,
        items: [createPlanItem(item)],
      }),
      ...changes,
    ],
    responses: { 'GET /exercises': { items: EXERCISES } },
    ...options,
  });
  return session.getAccount();
}

export async function openRoute(url, options) {
  const account = await renderWithWorkout(options);
  await act(async () => router.push(url));
  return account;
}

export function toggleSet(setNumber) {
  return pressControl(`Back squat, set ${setNumber} done`, 'checkbox');
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function advanceSeconds(secondCount) {
  return act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}
