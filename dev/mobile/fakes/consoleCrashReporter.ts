import type { CrashReporter } from '@/services/crashReporter/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError: error => console.warn('Non-fatal error:', error),
};
