import { createRequire } from 'node:module';
import { type BrowserContext, expect, type Locator } from '@playwright/test';

const { REPEATED_TAP_INTERVAL_MS, REPEATED_TAP_RADIUS } = createRequire(import.meta.url)(
  '../../app/src/components/input/repeatedTap.ts',
);
const MARGIN_MS = 30;

/**
 * Makes `locator.click()` a deliberate tap. The app ignores a tap that closely follows another at the same position,
 * so each click leaves a transparent element there for that interval, and Playwright waits for its removal.
 */
export async function spaceClicks(context: BrowserContext) {
  await context.addInitScript(
    ({ durationMs, radius }) =>
      window.addEventListener(
        'click',
        ({ clientX, clientY, detail }) => {
          if (detail === 0 || document.documentElement.hasAttribute('data-repeated-taps')) return;
          const overlay = document.createElement('div');
          overlay.style.cssText = `position: fixed; z-index: 2147483647; border-radius: 50%; padding: ${radius}px;
            left: ${clientX - radius}px; top: ${clientY - radius}px`;
          document.documentElement.append(overlay);
          // The outer timer fires after the app has handled the click.
          setTimeout(() => setTimeout(() => overlay.remove(), durationMs));
        },
        { capture: true },
      ),
    { durationMs: REPEATED_TAP_INTERVAL_MS + MARGIN_MS, radius: REPEATED_TAP_RADIUS + 2 },
  );
}

/** Until the returned controller aborts, the page sees clicks exactly `intervalMs` apart, however late they come. */
function fixClickInterval(intervalMs: number) {
  const controller = new AbortController();
  const { signal } = controller;
  let timeStamp: number | undefined;
  window.addEventListener(
    'click',
    (event) => {
      timeStamp = timeStamp === undefined ? event.timeStamp : timeStamp + intervalMs;
      Object.defineProperty(event, 'timeStamp', { value: timeStamp });
    },
    { capture: true, signal },
  );
  document.documentElement.toggleAttribute('data-repeated-taps', true);
  signal.addEventListener('abort', () => document.documentElement.removeAttribute('data-repeated-taps'));
  return controller;
}

/**
 * Taps `locator`, and after `intervalMs` taps the same position again, whatever is there by then. With `result`,
 * the second tap also waits until that is visible, as it would be on a fast device.
 */
export async function doubleTap(locator: Locator, intervalMs = 200, result?: Locator) {
  const page = locator.page();
  await expect(locator).toBeEnabled();
  await locator.hover();
  const controller = await page.evaluateHandle(fixClickInterval, intervalMs);
  // Both events are sent at once, so a busy page does not lengthen the tap.
  const tapPointer = () => Promise.all([page.mouse.down(), page.mouse.up()]);
  await tapPointer();
  await Promise.all([page.waitForTimeout(intervalMs), result?.waitFor()]);
  await tapPointer();
  await controller.evaluate((pageController) => pageController.abort());
  // The next tap is a deliberate one again.
  await page.waitForTimeout(REPEATED_TAP_INTERVAL_MS + MARGIN_MS);
}
