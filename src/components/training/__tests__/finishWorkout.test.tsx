import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createChange } from '@dev/testing/fixtures';
import { pressControl } from '@dev/testing/screenActions';
import { createTestServices } from '@dev/testing/testServices';

import { renderWithWorkout, toggleSet, typeText } from './trainingScreens';

/** Completes one of three sets, and opens the finish form. Resolves to the member's records. */
async function openFinishForm(options) {
  const { records } = await renderWithWorkout(options);
  await pressControl('Start');
  await toggleSet(1);
  await pressControl('Finish');
  return records;
}

it('saves the effort, the note and the pain flag', async () => {
  const records = await openFinishForm();

  await pressControl('Effort 8', 'radio');
  await pressControl('Something hurt', 'switch');
  await typeText('Note (optional)', 'Left knee');
  await pressControl('Save workout');

  expect(records.visible.list('workoutLogs')).toMatchObject([
    { workoutId: 'workout', rpe: 8, note: 'Left knee', hasReportedPain: true },
  ]);
});

it.each([
  ['No, leave out', 1],
  ['Yes, log as shown', 3],
])('answers the question about incomplete sets with "%s"', async (option, expectedSetCount) => {
  const records = await openFinishForm();

  await pressControl(option, 'radio');
  await pressControl('Save workout');

  expect(records.visible.list('workoutLogs')[0].sets).toHaveLength(expectedSetCount);
});

it('queues one log when Save is tapped twice', async () => {
  const records = await openFinishForm();
  const saveButton = screen.getByRole('button', { name: 'Save workout' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(
    records.getOutbox().filter(({ change }) => change.collection === 'workoutLogs'),
  ).toHaveLength(1);
});

it('keeps the note after a return to the sets', async () => {
  await openFinishForm();
  await typeText('Note (optional)', 'Felt strong');

  await pressControl('Back');
  await pressControl('Finish');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Felt strong');
});

it('refuses a workout without a completed set', async () => {
  await renderWithWorkout();
  await pressControl('Start');

  await pressControl('Finish');
  await pressControl('Save workout');

  expect(screen.getByText('Tick at least one set to save this workout.')).toBeVisible();
});

it.each([
  [160, 1],
  [161, 0],
])(
  'with a best of 80 kg and every confirmation declined, saves %i kg %i times',
  async (targetLoadKg, expectedLogCount) => {
    const records = await openFinishForm({
      item: { targetLoadKg },
      changes: [createChange('personalBests', { id: 'back-squat' })],
      services: {
        systemUi: { ...createTestServices().systemUi, confirmAction: async () => false },
      },
    });

    await pressControl('Save workout');

    expect(records.visible.list('workoutLogs')).toHaveLength(expectedLogCount);
  },
);
