import { delay } from 'es-toolkit';

const INTERVAL_MS = 20;
/** The share of an interval for which the event loop may be busy and still count as having spare capacity. */
const MAX_UTILIZATION = 0.6;
/** How many callers continue in one interval. The minimum keeps a busy server from starving them. */
const RELEASE_COUNTS = { idle: 20, busy: 1 };
/** Further callers continue at once, so that a flood of requests reaches the rate limit and cannot fill the memory. */
const MAX_WAITING_COUNT = 10_000;

const waitingCallers: (() => void)[] = [];
let remainingCount = RELEASE_COUNTS.idle;
let isMeasuring = false;

function releaseCallers(): void {
  for (const release of waitingCallers.splice(0, remainingCount)) {
    remainingCount -= 1;
    release();
  }
}

async function measureWhileInUse(): Promise<void> {
  isMeasuring = true;
  do {
    const start = performance.eventLoopUtilization();
    await delay(INTERVAL_MS);
    const isBusy = performance.eventLoopUtilization(start).utilization > MAX_UTILIZATION;
    remainingCount = isBusy ? RELEASE_COUNTS.busy : RELEASE_COUNTS.idle;
    releaseCallers();
  } while (remainingCount < RELEASE_COUNTS.idle);
  isMeasuring = false;
}

/**
 * Delays work that nobody is waiting for while this process is busy. Node accepts one connection per turn of its
 * event loop, so serving 5,000 reconnecting apps at once would leave an order's connection waiting behind them.
 */
export function waitForSpareCapacity(): Promise<void> {
  if (waitingCallers.length >= MAX_WAITING_COUNT) return Promise.resolve();
  return new Promise((resolve) => {
    waitingCallers.push(resolve);
    releaseCallers();
    if (!isMeasuring) void measureWhileInUse();
  });
}
