import { screen } from 'expo-router/testing-library';

import { createChange } from '@dev/testing/fixtures';
import { pressControl } from '@dev/testing/screenActions';

import { openRoute, typeText } from './trainingScreens';

const LOG_WITH_BEST = [
  createChange('workoutLogs', {
    id: 'log',
    sets: [{ exerciseId: 'back-squat', reps: 10, loadKg: 60 }],
  }),
  createChange('personalBests', { id: 'back-squat' }),
];

it('restores a deleted log and its best with Undo', async () => {
  const { records } = await openRoute('/workout-log/log', {
    changes: LOG_WITH_BEST,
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

describe('editing a log with every confirmation declined', () => {
  const LOAD_LABEL = 'Back squat, set 1 load';

  async function editLoad(loadText) {
    const { records, services } = await openRoute('/edit-workout-log?logId=log', {
      changes: LOG_WITH_BEST,
    });
    jest.spyOn(services.systemUi, 'confirmAction').mockResolvedValue(false);
    await typeText(LOAD_LABEL, loadText);
    return records.visible;
  }

  it('keeps an edited set on Close', async () => {
    await editLoad('65');

    await pressControl('Close');

    expect(screen.getByLabelText(LOAD_LABEL)).toHaveDisplayValue('65');
  });

  it('saves the correction of an implausible load', async () => {
    const records = await editLoad('465');
    await pressControl('Save');

    await typeText(LOAD_LABEL, '65');
    await pressControl('Save');

    expect(records.get('workoutLogs', 'log').sets).toMatchObject([{ loadKg: 65 }]);
  });
});
