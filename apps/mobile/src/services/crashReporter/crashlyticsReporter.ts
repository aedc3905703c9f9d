import type * as CrashlyticsSdk from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './crashReporter';
import { redactError } from './redactError';

type HermesRuntime = {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
};

/** Returns null in a build without Firebase, where the import or `getCrashlytics` throws. */
function loadErrorRecorder(): ((error: Error) => void) | null {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import cannot be caught
    const sdk = require('@react-native-firebase/crashlytics') as typeof CrashlyticsSdk;
    // The first call also installs the SDK's handler for uncaught errors.
    const crashlytics = sdk.getCrashlytics();
    return error => sdk.recordError(crashlytics, error);
  } catch {
    return null;
  }
}

function redactUncaughtErrors(): void {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));
}

/** The SDK tracks only the `promise` polyfill, which Hermes does not use. */
function trackUnhandledRejections(recordError: CrashReporter['recordError']): void {
  const { HermesInternal } = globalThis as { HermesInternal?: HermesRuntime };
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => recordError(reason),
  });
}

/**
 * Call this at the top level of the entry module. In a later task, Metro treats an error thrown by
 * a required module as fatal instead of passing it to the caller.
 */
export function createCrashlyticsReporter(): CrashReporter {
  const recordInCrashlytics = loadErrorRecorder();

  function recordError(error: unknown): void {
    try {
      recordInCrashlytics?.(redactError(error));
    } catch {
      // A failure of the reporter cannot be reported and must not reach the caller.
    }
  }

  if (recordInCrashlytics) {
    redactUncaughtErrors();
    trackUnhandledRejections(recordError);
  }
  return { recordError };
}
