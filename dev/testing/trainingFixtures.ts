import { RecordSet } from '@core/sync/RecordSet';
import { createPrescribedExercise } from '@core/training/draft/createDraftExercise';
import type { DraftExercise } from '@core/training/draft/draftExercise';
import { createWorkoutDraft, type WorkoutDraft } from '@core/training/draft/workoutDraft';
import type { WorkoutItem } from '@core/training/schemas';

import { createRecord, TEST_DATE } from './fixtures';
import { createPlanItem } from './planFixtures';

/** By default 3 × 8 back squats at 40 kg with 90 s of rest, without history. */
export function createTestExercise(item: Partial<WorkoutItem> = {}): DraftExercise {
  return createPrescribedExercise(new RecordSet(), createPlanItem(item));
}

/** A planned workout that started at epoch 0. */
export function createTestDraft(items: Partial<WorkoutItem>[] = [{}]): WorkoutDraft {
  const workout = createRecord('scheduledWorkouts', { items: items.map(createPlanItem) });
  return createWorkoutDraft(new RecordSet(), workout, {
    logId: 'log',
    date: TEST_DATE,
    startedAtMs: 0,
  });
}
