import { compareStrings } from '@core/common/dates';

import { countUnreadMessages, type LocalThread } from './ThreadStore';

function isUnread(thread: LocalThread): boolean {
  return countUnreadMessages(thread, thread.coachId) > 0;
}

/** Unread threads come first, so the coach's own replies cannot push them off the screen. */
export function sortInboxThreads(threads: readonly LocalThread[]): LocalThread[] {
  return [...threads].sort(
    (left, right) =>
      Number(isUnread(right)) - Number(isUnread(left)) ||
      compareStrings(right.lastMessage?.sentAt ?? '', left.lastMessage?.sentAt ?? ''),
  );
}
