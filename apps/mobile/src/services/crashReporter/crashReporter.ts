export type CrashReporter = {
  /** Queues a non-fatal error. It never throws and never blocks. */
  recordError: (error: unknown) => void;
};
