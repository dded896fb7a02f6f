import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

export interface Subscription {
  remove: () => void;
}

export interface DeviceEvents {
  addForegroundListener: (listener: () => void) => Subscription;
  addNetworkListener: (listener: (isConnected: boolean) => void) => Subscription;
}

/** Skips a repeated state, which Android emits whenever the signal strength or bandwidth changes. */
function addNetworkListener(listener: (isConnected: boolean) => void): Subscription {
  let previousState: NetworkState | undefined;
  return addNetworkStateListener((state) => {
    if (shallow(state, previousState)) return;
    previousState = state;
    listener(state.isConnected ?? false);
  });
}

export const deviceEvents: DeviceEvents = {
  addForegroundListener: (listener) =>
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  addNetworkListener,
};
