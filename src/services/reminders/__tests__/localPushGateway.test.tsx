import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalPushGateway } from '../localPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: 'id',
  title: 'Walk',
  body: 'Body',
  url: '/habits',
  fireAtMs: Date.parse('2999-01-01'),
};

beforeEach(() => jest.clearAllMocks());

describe('the local push gateway', () => {
  it('schedules a future notification with a date trigger', async () => {
    await createLocalPushGateway().schedule(NOTIFICATION);

    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
      type: 'date',
      date: NOTIFICATION.fireAtMs,
      channelId: 'reminders',
    });
  });

  it('shows a due notification at once', async () => {
    await createLocalPushGateway().schedule({ ...NOTIFICATION, fireAtMs: 0, channel: 'messages' });

    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
      channelId: 'messages',
    });
  });

  it('creates its channels on Android only', async () => {
    await createLocalPushGateway().schedule(NOTIFICATION);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.select({ android: 2, ios: 0 }),
    );
  });

  it('reports a permission that cannot be requested again as denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await createLocalPushGateway().getPermission()).toBe('denied');
  });

  it('reports the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: NOTIFICATION } } },
    });
    const listener = jest.fn();

    createLocalPushGateway().addTapListener(listener);

    expect(listener).toHaveBeenCalledWith('/habits');
  });
});
