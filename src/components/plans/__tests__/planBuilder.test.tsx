import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createExercise } from '@dev/testing/exerciseFixtures';
import { createPlanContent, createPlanItem, createPlanWorkout } from '@dev/testing/planFixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

const PLAN_ID = '00000000-0000-4000-8000-000000000002';

async function renderBuilder(units = 'metric') {
  const items = [createPlanItem(), createPlanItem({ exerciseId: 'deadlift' })];
  const workouts = [createPlanWorkout({ items }), createPlanWorkout({ week: 2 })];
  await renderApp({
    url: `/plans/${PLAN_ID}`,
    user: { role: 'coach', units },
    responses: {
      [`GET /plans/${PLAN_ID}`]: {
        plan: { ...createPlanContent({ workouts }), id: PLAN_ID, revision: 1 },
      },
      'GET /exercises': {
        items: [createExercise(), createExercise({ id: 'deadlift', name: 'Deadlift' })],
      },
    },
  });
}

async function enterText(label, text) {
  await act(async () => fireEvent.changeText(screen.getAllByLabelText(label)[0], text));
}

describe('Plan builder', () => {
  it("states the load range in the coach's unit", async () => {
    await renderBuilder('imperial');
    await pressControl(/Back squat/);

    await enterText('Load in lb', '2000');

    expect(screen.getByText('Enter a load between 0 and 1,102.3 lb.')).toBeVisible();
  });

  it('reorders exercises without dragging', async () => {
    await renderBuilder();
    await pressControl(/Back squat/);

    await pressControl('Move down');

    const names = screen.getAllByText(/Back squat|Deadlift/).map((text) => text.props.children);
    expect(names).toEqual(['Deadlift', 'Back squat']);
  });

  it('warns before a shorter plan drops workouts', async () => {
    await renderBuilder();
    await pressControl('Plan length, 2 weeks');

    await enterText('Weeks', '1');

    expect(screen.getByText('Ending at week 1 removes 1 later workout.')).toBeVisible();
  });

  it('returns to the invalid value when saving from another week', async () => {
    await renderBuilder();
    await pressControl(/Back squat/);
    await enterText('Sets', '99');
    fireEvent.press(screen.getByRole('radio', { name: 'Week 2' }));

    await pressControl('Save plan');

    expect(screen.getByLabelText('Sets')).toHaveDisplayValue('99');
  });
});
