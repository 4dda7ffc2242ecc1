import type { Page } from '@playwright/test';
import { mapValues } from 'es-toolkit';
import { captureScreens, expect } from '../support';
import { ALL_IMPACTS, listViolations } from '../support/accessibility';
import type { TestBackend, TestUser } from '../support/backend';

export interface PageCase {
  name: string;
  /** The URL below `/admin`. A function can first create what the page shows. */
  path: string | ((backend: TestBackend, manager: TestUser) => Promise<string>);
  /** Text that shows once the page has loaded. */
  contentText: string | RegExp;
  /** Text that shows when every array in the API's responses is empty. Omit it for a page that is never empty. */
  emptyText?: string | RegExp;
  /** The page is a form that ignores a refetch, so its empty state needs a reload. */
  readsDataOnce?: boolean;
  /** The names of buttons that each open a dialog, which is checked too. */
  dialogButtons?: (string | RegExp)[];
}

const API_PATTERN = /\/api\/(?!files\/)/;

/** Expects no axe violation of any impact and no sideways scrolling: light at 1280 px, and dark at 768 px. */
export async function expectAccessible(page: Page, name: string) {
  for (const [width, colorScheme] of [
    [768, 'dark'],
    [1280, 'light'],
  ] as const) {
    await page.setViewportSize({ width, height: 800 });
    await captureScreens(page, `admin-${name}-${width}`);
    await page.emulateMedia({ colorScheme });
    expect.soft(await listViolations(page, { impacts: ALL_IMPACTS }), `${name} at ${width} px`).toEqual([]);
    const scrollWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(scrollWidth, `${name}: page width`).toBeLessThanOrEqual(width);
  }
}

/** Checks a page's content, dialogs, and empty, loading and error states, and that "Try again" recovers. */
export async function checkPageStates(
  page: Page,
  backend: TestBackend,
  manager: TestUser,
  pageCase: PageCase,
) {
  const { name, path, contentText, emptyText, dialogButtons = [] } = pageCase;
  const main = page.getByRole('main');
  const expectText = (text: string | RegExp) =>
    expect(main.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const loadingStates = main.getByRole('status', { name: 'Loading' });

  const url = `/admin${typeof path === 'string' ? path : await path(backend, manager)}`;
  let failRequests: (value?: unknown) => void;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(API_PATTERN, (route) => failure.then(() => route.fulfill({ status: 503 })));
  await page.goto(url);
  await expect(loadingStates.first()).toBeVisible();
  await expectAccessible(page, `${name}-loading`);

  failRequests!();
  await expectText('This did not load');
  await expectAccessible(page, `${name}-error`);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  // A page that polls may have recovered by itself.
  await main
    .getByRole('button', { name: 'Try again' })
    .evaluateAll(([button]: HTMLElement[]) => button?.click());
  await expectText(contentText);
  await expect(loadingStates).toHaveCount(0);
  await expectAccessible(page, name);

  for (const [index, buttonName] of dialogButtons.entries()) {
    await main.getByRole('button', { name: buttonName }).first().press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page, `${name}-dialog${index + 1}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  if (!emptyText) return;
  await page.route(API_PATTERN, async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({
      json: mapValues({ ...body, nextCursor: undefined }, (value) => (Array.isArray(value) ? [] : value)),
    });
  });
  // TanStack Query refetches on this event.
  await (pageCase.readsDataOnce ? page.reload() : page.dispatchEvent('body', 'visibilitychange'));
  await expectText(emptyText);
  await expectAccessible(page, `${name}-empty`);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
