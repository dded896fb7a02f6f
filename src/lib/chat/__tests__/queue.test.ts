import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeAccountsApi } from '@dev/standIns/accountsApi';
import { createFakeSocket } from '@dev/standIns/fakeSocket';
import {
  createMessage,
  createThread,
  TEST_COACH_ID,
  TEST_THREAD_ID,
} from '@dev/testing/chatFixtures';
import { createUser, TEST_MEMBER_ID } from '@dev/testing/fixtures';
import { TestDevice } from '@dev/testing/TestDevice';

const MAX_RETRY_DELAY_MS = 60_000;

let socket;
let device;

beforeEach(async () => {
  vi.useFakeTimers();
  const user = createUser({ coachId: TEST_COACH_ID });
  const responses = { 'GET /health': {}, 'GET /threads': { items: [createThread()] } };
  socket = createFakeSocket();
  device = await new TestDevice('http://api.invalid', {
    httpAdapter: createFakeAccountsApi([{ user, password: 'password' }], responses),
    createSocket: () => socket,
  }).signIn({ email: user.email, password: 'password' });
  socket.setServerReachable(true);
});

afterEach(() => {
  device.close();
  vi.useRealTimers();
});

async function sendTexts(...texts) {
  for (const text of texts) await device.account.chat.sendToCoach(text);
  await vi.advanceTimersByTimeAsync(0);
}

async function failAttempts(attemptCount, failAttempt = () => socket.expireNextEvent()) {
  for (let index = 0; index < attemptCount; index++) {
    await failAttempt();
    await vi.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  }
}

function refuseNextEvent(code) {
  socket.acknowledgeNextEvent({ error: { code, message: code } });
}

function listStates() {
  return device.account.chat.queue.listMessages().map(({ state }) => state);
}

function listEmittedTexts() {
  return socket.pendingEvents.map(({ payload }) => payload.text);
}

describe('the message queue', () => {
  it('emits a message only after the previous one is acknowledged', async () => {
    await sendTexts('First', 'Second');
    expect(listEmittedTexts()).toEqual(['First']);

    const fields = { ...socket.pendingEvents[0].payload, senderId: TEST_MEMBER_ID };
    socket.acknowledgeNextEvent({ message: createMessage(1, fields) });
    await vi.advanceTimersByTimeAsync(0);

    expect(listEmittedTexts()).toEqual(['Second']);
  });

  it.each([
    [4, 'queued'],
    [5, 'failed'],
  ])('after %i timeouts, leaves the message %s', async (attemptCount, expectedState) => {
    await sendTexts('Hi');

    await failAttempts(attemptCount);

    expect(listStates()).toEqual([expectedState]);
  });

  it('counts server errors as attempts', async () => {
    await sendTexts('Hi');

    await failAttempts(5, () => refuseNextEvent('internal_error'));

    expect(listStates()).toEqual(['failed']);
  });

  it('does not count attempts that the rate limit refused', async () => {
    await sendTexts('Hi');

    await failAttempts(6, () => refuseNextEvent('rate_limited'));

    expect(listStates()).toEqual(['queued']);
  });

  it('does not count attempts that a disconnection ended', async () => {
    await sendTexts('Hi');

    await failAttempts(6, async () => {
      socket.setServerReachable(false);
      await vi.advanceTimersByTimeAsync(0);
      socket.setServerReachable(true);
    });

    expect(listStates()).toEqual(['queued']);
  });

  it('continues after a failed message', async () => {
    await sendTexts('First', 'Second');

    await failAttempts(5);

    expect(listEmittedTexts()).toEqual(['Second']);
  });

  it('keeps a message failed across a restart', async () => {
    await sendTexts('Hi');
    await failAttempts(5);

    await device.restart();

    expect(listStates()).toEqual(['failed']);
  });

  it('retries a failed message with its original clientId', async () => {
    await sendTexts('Hi');
    const { clientId } = socket.pendingEvents[0].payload;
    await failAttempts(5);
    const { chat } = device.account;

    await chat.retryMessage(chat.queue.listMessages()[0], TEST_THREAD_ID);
    await vi.advanceTimersByTimeAsync(0);

    expect(socket.pendingEvents).toMatchObject([{ payload: { clientId } }]);
  });

  it('lets refresh resolve when no acknowledgement arrives', async () => {
    await sendTexts('Hi');

    await Promise.all([
      device.account.chat.refresh(),
      vi.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS),
    ]);

    expect(listStates()).toEqual(['queued']);
  });
});

describe('a draft', () => {
  it('survives a restart', async () => {
    device.account.chat.drafts.updateDraft(TEST_THREAD_ID, { text: 'Can we' });

    await device.restart();

    expect(device.account.chat.drafts.getDraft(TEST_THREAD_ID).text).toBe('Can we');
  });

  it('is restored when its message cannot be stored', async () => {
    const { chat } = device.account;
    chat.drafts.updateDraft(TEST_THREAD_ID, { text: 'Hi' });
    vi.spyOn(device.services.keyValueStore, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await expect(chat.sendDraft(TEST_THREAD_ID, null)).rejects.toThrow('Writing 1 values failed');

    expect(chat.drafts.getDraft(TEST_THREAD_ID).text).toBe('Hi');
  });
});

describe('a receipt', () => {
  it('is ignored when it arrives after a newer one', async () => {
    await device.account.chat.refresh();

    socket.receiveEvent('message:read', {
      thread: createThread({ version: 3, coachReadSequence: 1 }),
    });
    socket.receiveEvent('message:delivered', { thread: createThread({ version: 2 }) });

    expect(device.account.chat.threads.findThread(TEST_THREAD_ID).coachReadSequence).toBe(1);
  });
});
