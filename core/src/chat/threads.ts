import type { Message, Thread, ThreadStatus } from './schemas';

interface ParticipantStatus {
  unreadCount: number;
  deliveredSequence: number;
  readSequence: number;
}

export function getParticipantStatus(thread: ThreadStatus, userId: string): ParticipantStatus {
  return userId === thread.memberId
    ? {
        unreadCount: thread.unreadMember,
        deliveredSequence: thread.memberDeliveredSequence,
        readSequence: thread.memberReadSequence,
      }
    : {
        unreadCount: thread.unreadCoach,
        deliveredSequence: thread.coachDeliveredSequence,
        readSequence: thread.coachReadSequence,
      };
}

/** Returns the name of the participant other than `userId`. */
export function getPeerName(thread: Thread, userId: string): string {
  return userId === thread.memberId ? thread.coachName : thread.memberName;
}

/** Derives the state from the recipient's receipts, which never move backward. */
export function getMessageState(
  { senderId, sequence }: Pick<Message, 'senderId' | 'sequence'>,
  thread: ThreadStatus,
): Message['state'] {
  const recipientId = senderId === thread.memberId ? thread.coachId : thread.memberId;
  const { deliveredSequence, readSequence } = getParticipantStatus(thread, recipientId);
  if (sequence <= readSequence) return 'read';
  return sequence <= deliveredSequence ? 'delivered' : 'sent';
}
