import type { Message, Thread } from '@core/chat/schemas';

import { TEST_DATE, TEST_MEMBER_ID } from './fixtures';

export const TEST_COACH_ID = '00000000-0000-4000-8000-0000000000c0';
export const TEST_THREAD_ID = '00000000-0000-4000-8000-0000000000c1';

export function createThread(fields: Partial<Thread> = {}): Thread {
  return {
    id: TEST_THREAD_ID,
    memberId: TEST_MEMBER_ID,
    coachId: TEST_COACH_ID,
    memberName: 'Maya Torres',
    coachName: 'Dana Reyes',
    isReadOnly: false,
    version: 0,
    unreadMember: 0,
    unreadCoach: 0,
    memberDeliveredSequence: 0,
    memberReadSequence: 0,
    coachDeliveredSequence: 0,
    coachReadSequence: 0,
    lastMessage: null,
    ...fields,
  };
}

/** Returns a message from the coach with the text "Message `sequence`". */
export function createMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    threadId: TEST_THREAD_ID,
    sequence,
    senderId: TEST_COACH_ID,
    clientId: `client-${sequence}`,
    text: `Message ${sequence}`,
    imagePath: null,
    workoutLogId: null,
    workout: null,
    sentAt: `${TEST_DATE}T12:00:00.000Z`,
    state: 'sent',
    ...fields,
  };
}
