import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const getNativeModule = jest.spyOn(TurboModuleRegistry, 'get');

beforeEach(() => {
  jest.resetAllMocks();
  getNativeModule.mockReturnValue({});
});

describe('the crash reporter', () => {
  it("omits a reported error's message", () => {
    createCrashReporter().reportError(new TypeError('weightKg is 68.4'));

    const { message, stack } = recordError.mock.calls[0][1];
    expect(message + stack).not.toContain('weightKg');
  });

  it("omits an uncaught error's message", () => {
    const crashlyticsHandler = jest.fn();
    getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
    createCrashReporter();

    ErrorUtils.reportFatalError(new TypeError('weightKg is 68.4'));

    const { message, stack } = crashlyticsHandler.mock.calls[0][0];
    expect(message + stack).not.toContain('weightKg');
  });

  it('does not start Crashlytics in a build without Firebase', () => {
    getNativeModule.mockReturnValue(null);

    createCrashReporter().reportError(new Error('failure'));

    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  it.each([
    ['start', getCrashlytics],
    ['record', recordError],
  ])('does not throw when Crashlytics fails to %s', (_action, failingFunction) => {
    failingFunction.mockImplementation(() => {
      throw new Error('unavailable');
    });

    expect(() => createCrashReporter().reportError(new Error('failure'))).not.toThrow();
  });
});
