import { act, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { pressControl } from '@dev/testing/screenActions';

import { openRoute, toggleSet } from './trainingScreens';

/** Skips the open workout and returns to Today. */
async function skipWorkout() {
  await pressControl('Move or skip');
  await pressControl('Skip this workout');
  // On iOS, the action runs once the sheet has left the screen.
  await act(async () => screen.UNSAFE_getAllByType(Modal).at(-1).props.onDismiss());
  await pressControl('Back');
}

beforeEach(() => openRoute('/workout/workout'));

it('shows a skipped workout on Today in place of Start', async () => {
  await skipWorkout();

  expect(await screen.findByText('Skipped')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

it('discards the draft of a skipped workout that was only opened', async () => {
  await pressControl('Start workout');
  await pressControl('Close');

  await skipWorkout();

  expect(await screen.findByText('Skipped')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

it('keeps the completed sets of a skipped workout', async () => {
  await pressControl('Start workout');
  await toggleSet(1);
  await pressControl('Close');

  await skipWorkout();

  expect(await screen.findByText('1 of 3 sets')).toBeVisible();
});
