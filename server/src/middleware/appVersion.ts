import { APP_VERSION_HEADER, APP_VERSION_PATTERN } from '@coilside/domain';
import type { Request, RequestHandler } from 'express';
import { ApiError } from '../ApiError';

/** Returns undefined for a client that sends no version, such as a script or release 1.0.0. */
export function getAppVersion(request: Request): string | undefined {
  return request.get(APP_VERSION_HEADER)?.match(APP_VERSION_PATTERN)?.[0];
}

/** Refuses an app that is older than `minVersion`. A request without a version is served. */
export function createAppVersionCheck(minVersion: string | undefined): RequestHandler {
  // Compares each run of digits as a number, so that 1.10.0 sorts after 1.9.0.
  const { compare: compareVersions } = new Intl.Collator('en', { numeric: true });
  return (request, _response, next) => {
    const version = getAppVersion(request);
    if (minVersion && version && compareVersions(version, minVersion) < 0) {
      const detail = `${APP_VERSION_HEADER} must be ${minVersion} or later, received ${version}`;
      throw new ApiError(426, 'update_required', detail);
    }
    next();
  };
}
