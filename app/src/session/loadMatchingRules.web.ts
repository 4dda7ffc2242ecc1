/** The app's only import of the matching rules, which makes them a chunk of their own. The service worker caches it. */
export function loadMatchingRules(): Promise<typeof import('@coilside/domain/matching')> {
  return import('@coilside/domain/matching');
}
