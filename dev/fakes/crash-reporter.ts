import type { CrashReporter } from '@/services/crash-reporter';

export const fakeCrashReporter: CrashReporter = {
  // An uncaught error shows in the browser's console and fails an end-to-end test.
  reportError: (error) => window.reportError(error),
  setScreenName: () => undefined,
};
