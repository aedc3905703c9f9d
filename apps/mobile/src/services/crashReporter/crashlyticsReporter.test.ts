import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = {} as ReturnType<typeof getCrashlytics>;
const sdkErrorHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
let globalErrorHandler: (error: unknown, isFatal: boolean) => void;

function throwMissingAppError(): never {
  throw new Error("No Firebase App '[DEFAULT]' has been created");
}

beforeEach(() => {
  jest.resetAllMocks();
  globalErrorHandler = jest.fn();
  Object.assign(globalThis, {
    HermesInternal: { enablePromiseRejectionTracker },
    ErrorUtils: {
      getGlobalHandler: () => globalErrorHandler,
      setGlobalHandler: (handler: typeof globalErrorHandler) => (globalErrorHandler = handler),
    },
  });
  jest.mocked(getCrashlytics).mockImplementation(() => {
    globalErrorHandler = sdkErrorHandler;
    return crashlytics;
  });
});

it('records a redacted copy of a non-fatal error', () => {
  createCrashlyticsReporter().recordError(new SyntaxError('Knee rehab'));

  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('SyntaxError: [redacted]'));
});

it('converts other values to an Error, because the SDK ignores them', () => {
  createCrashlyticsReporter().recordError(404);

  expect(recordError).toHaveBeenCalledWith(crashlytics, expect.any(Error));
});

it("passes a redacted copy of an uncaught error to the SDK's handler", () => {
  createCrashlyticsReporter();

  globalErrorHandler(new SyntaxError('Knee rehab'), true);

  expect(sdkErrorHandler).toHaveBeenCalledWith(new Error('SyntaxError: [redacted]'), true);
});

it('records an unhandled rejection that Hermes detects', () => {
  createCrashlyticsReporter();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new RangeError('roll is 7'));

  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('RangeError: roll is 7'));
});

it('records nothing when Firebase is not configured', () => {
  jest.mocked(getCrashlytics).mockImplementation(throwMissingAppError);

  createCrashlyticsReporter().recordError(new Error('failure'));

  expect(recordError).not.toHaveBeenCalled();
});

it('does not throw when the SDK throws', () => {
  jest.mocked(recordError).mockImplementation(throwMissingAppError);
  const crashReporter = createCrashlyticsReporter();

  expect(() => crashReporter.recordError(new Error('failure'))).not.toThrow();
});
