import { TurboModuleRegistry } from 'react-native';

export interface CrashReporter {
  /** Never throws. */
  reportError: (error: unknown) => void;
}

type CrashlyticsApi = typeof import('@react-native-firebase/crashlytics');

const INACTIVE_REPORTER: CrashReporter = { reportError: () => undefined };

/** Keeps the type and the stack frames. A message can quote health values or chat text. */
function redactError(error: unknown): Error {
  const redactedError = new Error(error instanceof Error ? error.name : typeof error);
  if (error instanceof Error) redactedError.stack = error.stack?.replace(error.message, '');
  return redactedError;
}

function startCrashlytics(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import while unlinked.
  const crashlyticsApi: CrashlyticsApi = require('@react-native-firebase/crashlytics');
  const crashlytics = crashlyticsApi.getCrashlytics();

  // `getCrashlytics` has installed a handler that reports uncaught errors with their messages.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  return {
    reportError(error) {
      try {
        crashlyticsApi.recordError(crashlytics, redactError(error));
      } catch {
        // A failed report must not affect the app.
      }
    },
  };
}

export function createCrashReporter(): CrashReporter {
  // `react-native.config.js` links Firebase only into a build with its configuration files.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return INACTIVE_REPORTER;
  try {
    return startCrashlytics();
  } catch {
    return INACTIVE_REPORTER;
  }
}
