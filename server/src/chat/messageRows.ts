import type { Message, ThreadStatus } from '@core/chat/schemas';
import { summarizeWorkout, type WorkoutSummarySource } from '@core/chat/summarizeWorkout';
import { getMessageState } from '@core/chat/threads';

export interface MessageRow extends Omit<Message, 'workout' | 'state'> {
  workout: WorkoutSummarySource | null;
}

export function convertMessageRow(row: MessageRow, thread: ThreadStatus): Message {
  return {
    ...row,
    workout: row.workout && summarizeWorkout(row.workout),
    state: getMessageState(row, thread),
  };
}
