import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export interface Subscription {
  remove: () => void;
}

export interface DeviceEvents {
  addForegroundListener: (listener: () => void) => Subscription;
  addNetworkListener: (listener: (isConnected: boolean) => void) => Subscription;
}

export const deviceEvents: DeviceEvents = {
  addForegroundListener: (listener) =>
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  addNetworkListener: (listener) =>
    addNetworkStateListener(({ isConnected = false }) => listener(isConnected)),
};
