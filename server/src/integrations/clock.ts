export interface Clock {
  getTime(): Date;
}

export const SYSTEM_CLOCK: Clock = { getTime: () => new Date() };
