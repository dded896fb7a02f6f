import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { createChange } from '@dev/testing/fixtures';
import { pressControl } from '@dev/testing/screenActions';

import { advanceSeconds, renderWithWorkout } from './trainingScreens';

async function openRoute(url, options) {
  const account = await renderWithWorkout(options);
  await act(async () => router.push(url));
  return account;
}

it('shows a skipped workout on Today in place of Start', async () => {
  await openRoute('/workout/workout');

  await pressControl('Move or skip');
  await pressControl('Skip this workout');
  // On iOS, the action runs once the sheet has left the screen.
  await act(async () => screen.UNSAFE_getAllByType(Modal).at(-1).props.onDismiss());
  await pressControl('Back');

  expect(await screen.findByText('Skipped')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

describe('Play all', () => {
  beforeEach(() => openRoute('/follow-along/workout', { item: { targetDurationSec: 20 } }));

  it('runs from the preparation through the set into the rest', async () => {
    await advanceSeconds(10);
    await advanceSeconds(20);

    expect(screen.getByLabelText('Rest · 1:30')).toBeVisible();
  });

  it('holds the countdown while paused', async () => {
    await advanceSeconds(3);

    await pressControl('Pause');
    await advanceSeconds(20);

    expect(screen.getByLabelText('Get ready · 0:07')).toBeVisible();
  });
});

describe('history', () => {
  it('restores a deleted log and its best with Undo', async () => {
    const sets = [{ exerciseId: 'back-squat', reps: 10, loadKg: 60 }];
    const { records } = await openRoute('/workout-log/log', {
      changes: [
        createChange('workoutLogs', { id: 'log', sets }),
        createChange('personalBests', { id: 'back-squat' }),
      ],
    });
    await pressControl('Delete workout');
    expect(records.visible.list('personalBests')).toEqual([]);

    await pressControl('Undo');

    expect(records.visible.list('personalBests')).toMatchObject([
      { workoutLogId: 'log', best1RmKg: 80 },
    ]);
  });

  describe('an imported workout', () => {
    beforeEach(async () => {
      const importFields = { source: 'import', provider: 'watchA', externalId: 'run' };
      const log = createChange('workoutLogs', { id: 'watchA:run', title: 'Run', ...importFields });
      await openRoute('/workout-history', { changes: [log] });
      await pressControl('Run');
    });

    it('cannot be edited or deleted', () => {
      expect(screen.getByText(/can't be edited/)).toBeVisible();
      expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
    });

    it('can be hidden', async () => {
      await pressControl('Hide workout');

      expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
    });
  });
});
