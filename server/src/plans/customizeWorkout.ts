import { isWorkoutEditable } from '@core/plans/assignments';
import type { WorkoutContent } from '@core/plans/schemas';

import { assertCoachAccess } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { saveRecords } from '../sync/applyMutations';
import { runMemberTransaction } from '../sync/memberTransaction';
import { readActiveAssignment } from './activeAssignment';
import { assertKnownExercises } from './assertKnownExercises';

/** Replaces one upcoming workout of a client. Later edits of the plan leave it unchanged. */
export function customizeWorkout(
  context: ServerContext,
  coachId: string,
  { memberId, workoutId }: { memberId: string; workoutId: string },
  content: WorkoutContent,
): Promise<void> {
  return runMemberTransaction(context, memberId, async (transaction) => {
    assertCoachAccess({ userId: coachId }, transaction.member);
    const state = await readActiveAssignment(transaction);
    const workout = state?.records.get('scheduledWorkouts', workoutId);
    if (!state || !workout) throw createNotFoundError('workoutId', workoutId);
    if (!isWorkoutEditable(state.records, workout, state.today)) {
      throw new RequestError(409, {
        code: 'workout_locked',
        message: `workoutId ${workoutId} is in the past, started or logged`,
      });
    }
    await assertKnownExercises(transaction.database, content.items);
    await saveRecords(transaction, 'server', [
      {
        collection: 'scheduledWorkouts',
        record: { ...content, id: workoutId, isCustomized: true },
      },
    ]);
  });
}
