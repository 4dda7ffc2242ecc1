export const MAX_POSITION_AGE_MS = 2 * 60_000;
export const POSITION_TIMEOUT_MS = 10_000;
