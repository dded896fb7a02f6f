import { describe, expect, it } from 'vitest';

import { createChange } from '@dev/testing/fixtures';

import type { Change } from '../../sync/collections';
import { RecordSet } from '../../sync/RecordSet';
import { workoutItemSchema } from '../../training/schemas';
import { listUpcomingExerciseIds } from '../upcomingExercises';

function createWorkout(exerciseId: string, date: string) {
  const item = workoutItemSchema.parse({ exerciseId, sets: 3, targetReps: 8, restSec: 60 });
  return createChange('scheduledWorkouts', { id: date, date, items: [item] });
}

function listIds(changes: Change[]) {
  return listUpcomingExerciseIds(new RecordSet(changes), '2025-01-06');
}

describe('listUpcomingExerciseIds', () => {
  it('covers today and the next 7 days', () => {
    const workouts = [
      createWorkout('crunch', '2025-01-05'),
      createWorkout('push-up', '2025-01-06'),
      createWorkout('deadlift', '2025-01-13'),
      createWorkout('pull-up', '2025-01-14'),
    ];

    expect(listIds(workouts)).toEqual(['push-up', 'deadlift']);
  });

  it('lists a repeated exercise once', () => {
    const workouts = [createWorkout('crunch', '2025-01-07'), createWorkout('crunch', '2025-01-09')];

    expect(listIds(workouts)).toEqual(['crunch']);
  });

  it('includes a workout that was moved into the range', () => {
    const override = createChange('workoutOverrides', {
      id: '2025-01-03',
      movedToDate: '2025-01-08',
    });

    expect(listIds([createWorkout('crunch', '2025-01-03'), override])).toEqual(['crunch']);
  });

  it('omits a workout that was moved out of the range', () => {
    const override = createChange('workoutOverrides', {
      id: '2025-01-08',
      movedToDate: '2025-01-20',
    });

    expect(listIds([createWorkout('crunch', '2025-01-08'), override])).toEqual([]);
  });
});
