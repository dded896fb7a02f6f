import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { createChange } from '@dev/testing/fixtures';
import { pressControl } from '@dev/testing/screenActions';

import { advanceSeconds, renderWithWorkout, toggleSet, typeText } from './trainingScreens';

const mockOnRowRender = jest.fn();

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// Each set row renders one checkbox, so a profiler around it reports the renders of that row.
jest.mock('@/components/Checkbox', () => {
  const { Profiler } = require('react');
  const actual = jest.requireActual('@/components/Checkbox');
  return {
    ...actual,
    Checkbox: (props) => (
      <Profiler id={props.label} onRender={mockOnRowRender}>
        <actual.Checkbox {...props} />
      </Profiler>
    ),
  };
});

async function startWorkout(options) {
  await renderWithWorkout(options);
  await pressControl('Start');
}

function listRenderedRows() {
  return [...new Set(mockOnRowRender.mock.calls.map(([id]) => id))];
}

describe('rendering', () => {
  beforeEach(async () => {
    await startWorkout({ item: { sets: 5 } });
    await toggleSet(1);
    mockOnRowRender.mockClear();
  });

  it('renders only the toggled row', async () => {
    await toggleSet(2);

    expect(listRenderedRows()).toEqual(['Back squat, set 2 done']);
  });

  it('renders no row while the timers run', async () => {
    await advanceSeconds(5);

    expect(screen.getByText('1:25')).toBeVisible();
    expect(listRenderedRows()).toEqual([]);
  });
});

describe('a 90 s rest', () => {
  beforeEach(async () => {
    await startWorkout();
    await toggleSet(1);
  });

  it('has 30 s left after the phone was locked for 60 s', async () => {
    jest.setSystemTime(Date.now() + 59_750);
    await advanceSeconds(0.5);

    expect(screen.getByText('0:30')).toBeVisible();
  });

  it('can be extended by 15 s', async () => {
    await pressControl('Add 15 seconds');

    expect(screen.getByText('1:45')).toBeVisible();
  });

  it('ends with one haptic', async () => {
    Haptics.notificationAsync.mockClear();

    await advanceSeconds(91);

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('does not interrupt the finish form', async () => {
    await pressControl('Finish');
    Haptics.notificationAsync.mockClear();

    await advanceSeconds(91);

    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });
});

it.each([
  ['reps', '101', 'metric', 'Enter reps between 0 and 100.'],
  ['reps', '', 'metric', 'Enter reps between 0 and 100.'],
  ['load', '501', 'metric', 'Enter a load between 0 and 500 kg.'],
  ['load', '1200', 'imperial', 'Enter a load between 0 and 1,102.3 lb.'],
])(
  'refuses the %s "%s" in %s units and keeps the text',
  async (field, text, units, expectedMessage) => {
    const label = `Back squat, set 1 ${field}`;
    await startWorkout({ user: { units } });

    await typeText(label, text);
    await toggleSet(1);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  },
);

it("shows last time's values beside a set", async () => {
  const sets = [{ exerciseId: 'back-squat', reps: 7, loadKg: 20.412 }];

  await startWorkout({
    user: { units: 'imperial' },
    changes: [createChange('workoutLogs', { sets })],
  });

  expect(await screen.findByText('7 × 45')).toBeVisible();
});

it('prefills a prescription of 22 kg as 50 lb', async () => {
  await startWorkout({ user: { units: 'imperial' }, item: { targetLoadKg: 22 } });

  expect(await screen.findByLabelText('Back squat, set 1 load')).toHaveDisplayValue('50');
});

it('makes the next set heavier without the keyboard', async () => {
  await startWorkout();
  await toggleSet(1);

  await pressControl('Make the next set heavier');

  expect(screen.getByLabelText('Back squat, set 2 load')).toHaveDisplayValue('42.5');
});

it("shows the coach's note when the workout starts from Today", async () => {
  await startWorkout({ note: 'Three seconds down.' });

  expect(await screen.findByText('Three seconds down.')).toBeVisible();
});

it('keeps the screen awake', async () => {
  await renderWithWorkout();
  useKeepAwake.mockClear();

  await pressControl('Start');

  expect(useKeepAwake).toHaveBeenCalled();
});

it('swaps the exercise', async () => {
  await startWorkout();

  await pressControl('Swap exercise');
  await pressControl('Goblet squat');

  expect(screen.getByLabelText('Goblet squat, set 3 reps')).toHaveDisplayValue('8');
});

describe('the timer of a timed set', () => {
  beforeEach(async () => {
    await startWorkout({ item: { targetReps: 0, targetDurationSec: 45 } });
    await pressControl('Start timer');
  });

  it('cannot be restarted while it runs', () => {
    expect(screen.getByRole('button', { name: 'Start timer' })).toBeDisabled();
  });

  it('can be started again after it ends', async () => {
    await advanceSeconds(46);

    expect(screen.getByRole('button', { name: 'Start timer' })).toBeEnabled();
  });
});
