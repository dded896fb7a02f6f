import { describe, expect, it } from 'vitest';

import { createMessage, createThread, TEST_COACH_ID } from '@dev/testing/chatFixtures';

import { getMessageLayout } from '../messageLayout';

function createMessageAt(sequence, localTime) {
  return createMessage(sequence, { sentAt: new Date(localTime).toISOString() });
}

describe('getMessageLayout', () => {
  it.each([
    ['2025-01-06T23:59', null],
    ['2025-01-07T00:01', '2025-01-07'],
  ])('gives a message at %s, after one at 23:58, the separator %s', (localTime, expectedDate) => {
    const previous = createMessageAt(1, '2025-01-06T23:58');

    const layout = getMessageLayout(createMessageAt(2, localTime), { previous }, createThread());

    expect(layout.separatorDate).toBe(expectedDate);
  });

  it.each([
    ['12:05', false],
    ['12:06', true],
  ])('at 12:00 with the next message at %s, sets isGroupEnd to %s', (time, expected) => {
    const next = createMessageAt(2, `2025-01-06T${time}`);

    const layout = getMessageLayout(
      createMessageAt(1, '2025-01-06T12:00'),
      { next },
      createThread(),
    );

    expect(layout.isGroupEnd).toBe(expected);
  });

  it('ends a group at the last read message', () => {
    const thread = createThread({ memberReadSequence: 1 });

    const layout = getMessageLayout(
      createMessage(1),
      { next: createMessage(2) },
      thread,
      TEST_COACH_ID,
    );

    expect(layout).toMatchObject({ state: 'read', isGroupEnd: true });
  });
});
