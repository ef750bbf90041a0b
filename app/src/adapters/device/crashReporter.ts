import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../types';

/** Sentry installs its handlers for unhandled errors here. It is disabled when `dsn` is undefined. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  // Breadcrumbs would carry URLs with coordinates and search text.
  Sentry.init({ dsn, enabled: dsn !== undefined, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return { reportError: (error) => void Sentry.captureException(error) };
}
