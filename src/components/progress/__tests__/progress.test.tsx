import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl, submitFields } from '@dev/testing/screenActions';
import { createImport } from '@dev/testing/testImports';

import { getToday } from '@/lib/clock';

const BODY_URL = '/progress?section=body';
const weighIn = createChange('measurements', { id: 'weigh-in', weightKg: 65 });
const weightGoal = createChange('goals', { id: 'goal', start: 70, target: 60 });

/** Matches the values of `weighIn` and `weightGoal`, and the percentage that follows from them. */
function listWeightElements() {
  const weightPattern = /\b(60|65|70)\b|50%/;
  return [
    ...screen.queryAllByText(weightPattern),
    ...screen.queryAllByLabelText(weightPattern),
    ...screen.queryAllByDisplayValue(weightPattern),
  ];
}

describe('Goals', () => {
  it.each([
    ['Weight', { Target: '62' }, 'Reach 62 kg'],
    ['Body fat', { Start: '30', Target: '26' }, 'Reach 26% body fat'],
    ['Tape measure', { Start: '80', Target: '74' }, 'Waist to 74 cm'],
    ['Daily steps', { Target: '900' }, '900 steps a day'],
    ['Workouts a week', { Target: '3' }, 'Train 3 times a week'],
    ['Custom', { Name: 'Run 5 km', Target: '5' }, 'Run 5 km'],
  ])('adds a goal of the type %s', async (type, fields, expectedTitle) => {
    await renderApp({ url: '/progress', changes: [weighIn] });
    await pressControl('Add goal');
    await pressControl(type, 'radio');

    await submitFields(fields);

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it('restores the input of a type when she returns to it', async () => {
    await renderApp({ url: '/edit-goal' });
    fireEvent.changeText(await screen.findByLabelText('Target'), '62');

    await pressControl('Daily steps', 'radio');
    await pressControl('Weight', 'radio');

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('62');
  });

  it('does not carry a target over to another type', async () => {
    await renderApp({ url: '/edit-goal' });
    fireEvent.changeText(await screen.findByLabelText('Target'), '62');

    await pressControl('Daily steps', 'radio');

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('');
  });

  it('asks before discarding the input of another type', async () => {
    const { services } = await renderApp({ url: '/progress' });
    const confirmAction = jest.spyOn(services.systemUi, 'confirmAction');
    await pressControl('Add goal');
    fireEvent.changeText(await screen.findByLabelText('Target'), '62');
    await pressControl('Daily steps', 'radio');

    await pressControl('Close');

    expect(confirmAction).toHaveBeenCalledTimes(1);
  });

  it('abandons a goal', async () => {
    await renderApp({ url: '/progress', changes: [weightGoal] });

    await pressControl(/Reach 60 kg/);
    await pressControl('Abandon goal');

    expect(await screen.findByText('Abandoned')).toBeVisible();
  });

  it('resumes an abandoned goal', async () => {
    await renderApp({
      url: '/progress',
      changes: [weighIn, createChange('goals', { status: 'abandoned' })],
    });

    await pressControl(/Reach 60 kg/);
    await pressControl('Resume goal');

    expect(await screen.findByText('50%')).toBeVisible();
  });

  it('celebrates over Today when a workout achieves a goal', async () => {
    const goal = createChange('goals', { type: 'workoutsPerWeek', start: 0, target: 1 });
    const { session } = await renderApp({ url: '/today', changes: [goal] });

    await act(() =>
      session.getAccount().sync.saveEdits([createChange('workoutLogs', { date: getToday() })]),
    );

    expect(await screen.findByText('Goal achieved')).toBeVisible();
  });

  it('updates the value of a custom goal', async () => {
    const goal = createChange('goals', { type: 'custom', title: 'Run', start: 0, target: 5 });
    await renderApp({ url: '/progress', changes: [goal] });

    await pressControl(/Run/);
    await submitFields({ Now: '2' });

    expect(await screen.findByText('40%')).toBeVisible();
  });
});

describe('Measurements', () => {
  it("speaks a summary of the chart in the member's unit", async () => {
    const changes = [
      createChange('measurements', { date: '2025-01-06', weightKg: 68.9 }),
      createChange('measurements', { date: '2025-01-20', weightKg: 68 }),
      createChange('goals', { target: 63.5 }),
    ];

    await renderApp({ url: BODY_URL, user: { units: 'imperial' }, changes });

    expect(await screen.findByLabelText(/^Weight chart/)).toHaveAccessibleName(
      'Weight chart. 2 entries, from 152 lb on 6 January 2025 to 150 lb on 20 January 2025. Lowest 150 lb, highest 152 lb. Goal 140 lb.',
    );
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with isCycleLogEnabled %s shows %d legends for period days',
    async (isCycleLogEnabled, expectedCount) => {
      await renderApp({
        url: BODY_URL,
        user: { isCycleLogEnabled },
        changes: [weighIn, createChange('cycleEntries')],
      });
      await screen.findByLabelText(/^Weight chart/);

      expect(screen.queryAllByText('Period days')).toHaveLength(expectedCount);
    },
  );

  it.each(['1.2.3', '1e3'])('refuses the weight %s beside the field', async (weightText) => {
    await renderApp({ url: '/log-weight' });

    await submitFields({ Weight: weightText });

    expect(screen.getByText('Use digits only, like 12 or 12.5.')).toBeVisible();
  });

  it('clears the error of an empty form when the waist is typed', async () => {
    await renderApp({ url: '/log-weight?field=waistCm' });
    await pressControl('Save');
    const message = screen.getByText('Enter at least one measurement.');

    await act(async () => fireEvent.changeText(screen.getByLabelText('Waist'), '75'));

    expect(message).not.toBeOnTheScreen();
  });

  it('hides an imported entry', async () => {
    const changes = [createChange('measurements', createImport('measurements', 'scaleC'))];
    await renderApp({ url: BODY_URL, changes });

    await pressControl(/Mon 6 Jan/);
    await pressControl('Hide this entry');

    expect(await screen.findByText('No weigh-ins yet')).toBeVisible();
  });
});

describe('Hidden weight', () => {
  const options = { user: { isWeightHidden: true }, changes: [weighIn, weightGoal] };

  it.each([
    ['/progress', 'Weight goal'],
    [BODY_URL, 'Your weight is hidden'],
    ['/log-weight', 'Save'],
    ['/edit-measurement?measurementId=weigh-in', 'Save'],
    ['/edit-goal?goalId=goal', 'Save'],
  ])('shows no weight on %s', async (url, expectedText) => {
    await renderApp({ url, ...options });
    await screen.findByText(expectedText);

    expect(listWeightElements()).toHaveLength(0);
  });

  it('conceals the prefilled start of a new weight goal', async () => {
    await renderApp({ url: '/edit-goal', ...options });

    await pressControl('Weight', 'radio');

    expect(listWeightElements()).toHaveLength(0);
  });

  it('confirms a weigh-in without its value', async () => {
    await renderApp({ url: '/log-weight', ...options });

    await submitFields({ Weight: '65' });
    await screen.findAllByText('Measurement saved');

    expect(listWeightElements()).toHaveLength(0);
  });

  it('keeps the weight when another field of the entry is edited', async () => {
    const { session } = await renderApp({
      url: '/edit-measurement?measurementId=weigh-in',
      ...options,
    });

    await submitFields({ Waist: '75' });

    expect(session.getAccount().records.visible.get('measurements', 'weigh-in')).toMatchObject({
      weightKg: 65,
      waistCm: 75,
    });
  });
});
