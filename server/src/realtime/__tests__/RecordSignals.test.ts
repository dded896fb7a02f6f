import { Server } from 'socket.io';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { RecordSignals } from '../RecordSignals';

/** Returns the member ids of each batch that goes to the other processes, in a growing array. */
function sendSignals(memberIds) {
  const sockets = new Server();
  const publishedBatches = [];
  vi.spyOn(sockets, 'serverSideEmit').mockImplementation((_event, members) =>
    publishedBatches.push(members.map(({ id }) => id)),
  );
  const recordSignals = new RecordSignals(sockets);
  memberIds.forEach((id) => recordSignals.sendSignal({ id, coachId: null }));
  return { recordSignals, publishedBatches };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('publishes the first signal at once', () => {
  expect(sendSignals(['a', 'b', 'c']).publishedBatches).toEqual([['a']]);
});

it('publishes the signals of the next 50 ms as one batch', () => {
  const { publishedBatches } = sendSignals(['a', 'b', 'c']);

  vi.advanceTimersByTime(50);

  expect(publishedBatches).toEqual([['a'], ['b', 'c']]);
});

it('publishes at once again after an idle interval', () => {
  const { recordSignals, publishedBatches } = sendSignals(['a']);
  vi.advanceTimersByTime(50);

  recordSignals.sendSignal({ id: 'b', coachId: null });

  expect(publishedBatches).toEqual([['a'], ['b']]);
});

it('publishes the remaining signals when it closes', () => {
  const { recordSignals, publishedBatches } = sendSignals(['a', 'b']);

  recordSignals.close();

  expect(publishedBatches).toEqual([['a'], ['b']]);
});
