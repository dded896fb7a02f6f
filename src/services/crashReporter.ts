import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  /** Never throws. */
  reportError: (error: unknown) => void;
}

/** Keeps the type and the stack frames. A message can quote health values or chat text. */
export function redactError(error: unknown): Error {
  const redactedError = new Error(error instanceof Error ? error.name : typeof error);
  if (error instanceof Error) redactedError.stack = error.stack?.replace(error.message, '');
  return redactedError;
}

export function createCrashReporter(): CrashReporter {
  return {
    reportError(error) {
      try {
        // A build without the Firebase configuration files has no Firebase app.
        if (getApps().length > 0) recordError(getCrashlytics(), redactError(error));
      } catch {
        // A failed report must not affect the app.
      }
    },
  };
}
