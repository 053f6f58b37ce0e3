import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  reportError(error: unknown): void;
  /** Tags later reports with a route name, never with the route's parameters. */
  setScreenName(screenName: string): void;
}

/** Reports to Sentry. Without `dsn` the SDK is not started and its calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold request URLs, which contain search text and booking ids.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: (event) => ({ ...event, user: undefined, request: undefined }),
    });
  }
  return {
    reportError: (error) => void Sentry.captureException(error),
    setScreenName: (screenName) => Sentry.setTag('screen', screenName),
  };
}
