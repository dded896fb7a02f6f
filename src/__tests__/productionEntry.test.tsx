import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';

// These two need Metro, which Jest replaces.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('../routeContext', () => ({
  routeContext: require('expo-router/testing-library').getMockContext('./app'),
}));

// jest-expo mocks the native modules of the Expo SDK, and these are the others.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => jest.fn() }) },
}));
jest.mock('react-native-health-connect/src/NativeHealthConnect', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

beforeAll(() => {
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
