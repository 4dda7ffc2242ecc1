import { captureException, init } from '@sentry/react-native';
import { redactBreadcrumb, redactEvent } from './redactReport';
import type { CrashReporter } from '../Services';

/** Passed on to the iOS SDK, whose own breadcrumbs hold query strings and skip the JavaScript hooks. */
const NATIVE_OPTIONS = { enableNetworkBreadcrumbs: false };

export function startSentry(dsn: string): CrashReporter {
  init({
    ...NATIVE_OPTIONS,
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
    beforeBreadcrumb: redactBreadcrumb,
  });
  return {
    reportError(error, info) {
      captureException(error, { contexts: { react: { componentStack: info?.componentStack } } });
    },
  };
}
