import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './crash-reporter';
import { redactError } from './redact-error';

/**
 * The first `getCrashlytics` call installs a global handler that uploads the message of every uncaught error, and
 * React Native's default handler copies that message into the native crash. Both receive a redacted error instead.
 */
function initializeCrashlytics() {
  try {
    return getCrashlytics();
  } catch {
    // Without a configured Firebase app, reports are dropped.
    return null;
  } finally {
    const nextHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      nextHandler(redactError(error), isFatal);
    });
  }
}

// Runs on import, so that errors thrown during launch are covered.
const crashlytics = initializeCrashlytics();

export const crashlyticsReporter: CrashReporter = {
  recordError(error) {
    if (!crashlytics) {
      return;
    }
    try {
      recordError(crashlytics, redactError(error));
    } catch {
      // Callers are error handlers, so a failed report is dropped.
    }
  },
};
