import type { Message, ThreadStatus } from '@core/chat/schemas';
import { summarizeWorkout, type WorkoutSummarySource } from '@core/chat/summarizeWorkout';
import { getMessageState } from '@core/chat/threads';

export interface MessageRow extends Omit<Message, 'threadId' | 'workout' | 'state'> {
  workout: WorkoutSummarySource | null;
}

/** Lists the fields, because a spread that adds properties is slow in V8. */
export function convertMessageRow(row: MessageRow, thread: ThreadStatus): Message {
  return {
    id: row.id,
    threadId: thread.id,
    sequence: row.sequence,
    senderId: row.senderId,
    clientId: row.clientId,
    text: row.text,
    imagePath: row.imagePath,
    sentAt: row.sentAt,
    workoutLogId: row.workoutLogId,
    workout: row.workout && summarizeWorkout(row.workout),
    state: getMessageState(row, thread),
  };
}
