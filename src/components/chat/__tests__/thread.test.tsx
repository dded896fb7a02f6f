import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createFakeSocket } from '@dev/standIns/fakeSocket';
import {
  createMessage,
  createThread,
  TEST_COACH_ID,
  TEST_THREAD_ID,
} from '@dev/testing/chatFixtures';
import { TEST_MEMBER_ID } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';

import { MessageBubble } from '../MessageBubble';

jest.mock('../MessageBubble', () => ({
  MessageBubble: jest.fn(jest.requireActual('../MessageBubble').MessageBubble),
}));

// The test renderer measures every view as empty, and FlashList would render no window of rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

async function renderChat(unreadCount = 0) {
  const [lastMessage = null, ...earlierMessages] = Array.from({ length: unreadCount }, (_, index) =>
    createMessage(unreadCount - index),
  );
  const socket = createFakeSocket();
  await renderApp({
    url: '/chat',
    user: { coachId: TEST_COACH_ID },
    services: { createSocket: () => socket },
    responses: {
      'GET /health': {},
      'GET /threads': {
        items: [
          createThread({
            lastMessage,
            unreadMember: unreadCount,
            memberDeliveredSequence: unreadCount,
          }),
        ],
      },
      [`GET /threads/${TEST_THREAD_ID}/messages`]: { items: earlierMessages },
    },
  });
  await screen.findByLabelText('Message');
  await act(async () => socket.setServerReachable(true));
  return socket;
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

describe('Chat', () => {
  beforeEach(() => {
    AppState.currentState = 'active';
  });

  it('marks a message as sent only after its acknowledgement', async () => {
    const socket = await renderChat();
    await sendText('Hi');
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

    const fields = { ...socket.pendingEvents[0].payload, senderId: TEST_MEMBER_ID };
    await act(async () => socket.acknowledgeNextEvent({ message: createMessage(1, fields) }));

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('keeps an overlong text in the composer and says why', async () => {
    await renderChat();

    await sendText('a'.repeat(4002));

    expect(screen.getByText('This is 2 characters too long for one message.')).toBeOnTheScreen();
  });

  it.each([
    ['active', ['message:read']],
    ['background', []],
  ])('in the app state %s, emits %j for an unread message', async (appState, expectedNames) => {
    AppState.currentState = appState;

    const socket = await renderChat(1);

    expect(socket.pendingEvents.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('renders only the new row when a message joins a thread of 10,000', async () => {
    const socket = await renderChat(10_000);
    await screen.findByText('Message 9999');
    MessageBubble.mockClear();
    const message = createMessage(10_001, { senderId: TEST_MEMBER_ID });

    await act(async () =>
      socket.receiveEvent('message:new', { message, thread: createThread({ version: 1 }) }),
    );

    expect(MessageBubble.mock.calls.map(([props]) => props.message.sequence)).toEqual([10_001]);
  });

  it('has no composer without a coach', async () => {
    await renderApp({ url: '/chat' });

    await screen.findByText('Chat opens with your coach');

    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
