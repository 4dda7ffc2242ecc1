import { noop } from 'es-toolkit';
import type { CrashReporter } from '../Services';

/** Starts Sentry if `dsn` is set. Errors wait for its chunk, and are dropped if that does not load. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: noop };
  const startup = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => null);
  return {
    reportError: (error, info) => void startup.then((reporter) => reporter?.reportError(error, info)),
  };
}
