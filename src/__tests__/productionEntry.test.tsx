import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';
import { NativeModules } from 'react-native';

// These two need Metro, which Jest replaces.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('../routeContext', () => ({
  routeContext: require('expo-router/testing-library').getMockContext('./app'),
}));

// jest-expo mocks most native modules of the Expo SDK, and these are the others.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => jest.fn() }) },
}));
jest.mock('react-native-health-connect/src/NativeHealthConnect', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.config').default },
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

const ANDROID_PICKER_MODULES = [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
];
const ANDROID_CHANNEL_MODULES = [
  'ExpoNotificationChannelManager',
  'ExpoNotificationChannelGroupManager',
];

beforeAll(() => {
  for (const name of ANDROID_CHANNEL_MODULES)
    globalThis.expo.modules[name] = { setNotificationChannelAsync: async () => null };
  for (const name of ANDROID_PICKER_MODULES) NativeModules[name] = {};
  process.env.EXPO_PUBLIC_API_URL = 'https://api.invalid';
  require('../../index');
});

describe('the production entry', () => {
  it('defines the background task before anything renders', () => {
    expect(isTaskDefined('background-sync')).toBe(true);
  });

  it('starts on Sign in', async () => {
    const [[App]] = registerRootComponent.mock.calls;

    render(<App />);

    expect(
      await screen.findByRole('button', { name: 'Sign in' }, { timeout: 60_000 }),
    ).toBeVisible();
  });
});
