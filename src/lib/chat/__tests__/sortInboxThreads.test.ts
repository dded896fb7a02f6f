import { describe, expect, it } from 'vitest';

import { createMessage, createThread } from '@dev/testing/chatFixtures';

import { sortInboxThreads } from '../sortInboxThreads';

function createInboxThread(id, date, unreadCoach = 0) {
  const lastMessage = date && createMessage(1, { sentAt: `${date}T09:00:00.000Z` });
  return { ...createThread({ id, lastMessage, unreadCoach }), localReadSequence: 0 };
}

function listSortedIds(...threads) {
  return sortInboxThreads(threads).map(({ id }) => id);
}

describe('sortInboxThreads', () => {
  it('orders read threads by their latest message', () => {
    const ids = listSortedIds(
      createInboxThread('empty', null),
      createInboxThread('earlier', '2025-01-06'),
      createInboxThread('later', '2025-01-07'),
    );

    expect(ids).toEqual(['later', 'earlier', 'empty']);
  });

  it('orders an unread thread before a later read one', () => {
    const ids = listSortedIds(
      createInboxThread('read', '2025-01-07'),
      createInboxThread('unread', '2025-01-06', 1),
    );

    expect(ids).toEqual(['unread', 'read']);
  });
});
