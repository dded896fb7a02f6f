import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createExercise } from '@dev/testing/exerciseFixtures';
import { createTestServices } from '@dev/testing/testServices';

import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime } from '@/lib/createRuntime';

import { ExercisePicker } from '../ExercisePicker';

const squat = createExercise();
const pushUp = createExercise({ id: 'push-up', name: 'Push-up', muscleGroup: 'chest' });
const mockQuery = { data: [squat, pushUp] };

jest.mock('@/hooks/exercises/useExercises', () => ({ useExercisesQuery: () => mockQuery }));
jest.mock('../ExerciseThumbnail', () => ({ ExerciseThumbnail: () => null }));

function renderPicker({ isMultiple = true } = {}) {
  const onConfirm = jest.fn();
  renderRouter({
    index: () => (
      <RuntimeContext value={createRuntime(createTestServices())}>
        <ExercisePicker
          isVisible
          isMultiple={isMultiple}
          title="Exercises"
          onConfirm={onConfirm}
          onClose={jest.fn()}
        />
      </RuntimeContext>
    ),
  });
  return onConfirm;
}

function pressControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
}

describe('ExercisePicker', () => {
  it('confirms exercises in the order of selection', () => {
    const onConfirm = renderPicker();

    pressControl('checkbox', 'Push-up');
    pressControl('checkbox', 'Back squat');
    pressControl('button', 'Add 2 exercises');

    expect(onConfirm).toHaveBeenCalledWith([pushUp, squat]);
  });

  it('deselects an exercise on a second press', () => {
    renderPicker();

    pressControl('checkbox', 'Push-up');
    pressControl('checkbox', 'Push-up');

    expect(screen.getByRole('checkbox', { name: 'Push-up' })).not.toBeChecked();
  });

  it('keeps a selected exercise that a filter hides', () => {
    const onConfirm = renderPicker();

    pressControl('checkbox', 'Back squat');
    pressControl('radio', 'Chest');
    pressControl('button', 'Add 1 exercise');

    expect(onConfirm).toHaveBeenCalledWith([squat]);
  });

  it('confirms a single choice on the first press', () => {
    const onConfirm = renderPicker({ isMultiple: false });

    pressControl('button', 'Push-up');

    expect(onConfirm).toHaveBeenCalledWith([pushUp]);
  });

  it('clears a search without matches on Show all', () => {
    renderPicker();
    fireEvent.changeText(screen.getByLabelText('Search exercises'), 'zumba');

    pressControl('button', 'Show all');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});
