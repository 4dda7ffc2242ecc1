import { createRequire } from 'node:module';
import type { BrowserContext, Locator } from '@playwright/test';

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

/** Taps `locator`, and after `intervalMs` taps the same position again, whatever is there by then. */
export async function doubleTap(locator: Locator, intervalMs = 200, tapCount = 2) {
  const page = locator.page();
  const allowRepeats = (isAllowed: boolean) =>
    page.evaluate(
      (force) => document.documentElement.toggleAttribute('data-repeated-taps', force),
      isAllowed,
    );
  await allowRepeats(true);
  // A trial click waits for the control and leaves the pointer on it.
  await locator.click({ trial: true });
  for (let index = 0; index < tapCount; index++) {
    if (index > 0) await page.waitForTimeout(intervalMs);
    // Both events are sent at once, so a busy page does not lengthen the tap.
    await Promise.all([page.mouse.down(), page.mouse.up()]);
  }
  await allowRepeats(false);
}
