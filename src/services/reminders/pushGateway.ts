import * as Notifications from 'expo-notifications';

export interface PushGateway {
  /** Shows the system prompt. Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
}

export const localPushGateway: PushGateway = {
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
};
