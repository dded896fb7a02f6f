import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  getApps.mockReturnValue([{}]);
});

describe('the crash reporter', () => {
  it("omits the error's message", () => {
    createCrashReporter().reportError(new TypeError('weightKg is 68.4'));

    const { message, stack } = recordError.mock.calls[0][1];
    expect(message + stack).not.toContain('weightKg');
  });

  it('sends nothing from a build without Firebase', () => {
    getApps.mockReturnValue([]);

    createCrashReporter().reportError(new Error('failure'));

    expect(recordError).not.toHaveBeenCalled();
  });

  it('does not throw when Crashlytics fails', () => {
    recordError.mockImplementation(() => {
      throw new Error('unreachable');
    });

    expect(() => createCrashReporter().reportError(new Error('failure'))).not.toThrow();
  });
});
