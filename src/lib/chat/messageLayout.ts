import type { Message, MessageState, ThreadStatus } from '@core/chat/schemas';
import { getMessageState } from '@core/chat/threads';
import { type IsoDate, MINUTE_MS } from '@core/common/dates';

import { getLocalDate } from '../clock';
import type { UnsentMessage } from './MessageQueue';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export type ListedMessage = Message | UnsentMessage;

/** Holds only primitives, so that a memoized row renders again only when its own layout changes. */
export interface MessageLayout {
  /** Null for a received message, whose row does not depend on the reader's own receipts. */
  state: MessageState | null;
  /** Set on the first message of a day. */
  separatorDate: IsoDate | null;
  /** The last message of a group shows the time and the state for the group. */
  isGroupEnd: boolean;
}

/** Stays the same when the server acknowledges the message, so that its row stays mounted. */
export function getMessageKey({ senderId, clientId }: ListedMessage): string {
  return `${senderId}:${clientId}`;
}

function getListedState(
  message: ListedMessage,
  thread: ThreadStatus,
  userId: string,
): MessageState | null {
  if (message.senderId !== userId) return null;
  return 'sequence' in message ? getMessageState(message, thread) : message.state;
}

export function getMessageLayout(
  message: ListedMessage,
  { previous, next }: Record<'previous' | 'next', ListedMessage | undefined>,
  thread: ThreadStatus,
  userId: string,
): MessageLayout {
  const state = getListedState(message, thread, userId);
  const date = getLocalDate(message.sentAt);
  const isGroupedWithNext =
    next?.senderId === message.senderId &&
    state !== 'failed' &&
    getListedState(next, thread, userId) === state &&
    getLocalDate(next.sentAt) === date &&
    Date.parse(next.sentAt) - Date.parse(message.sentAt) <= MAX_GROUP_INTERVAL_MS;
  return {
    state,
    // An unsent message follows the stored ones even if it is older, and starts no earlier day.
    separatorDate: !previous || getLocalDate(previous.sentAt) < date ? date : null,
    isGroupEnd: !isGroupedWithNext,
  };
}
