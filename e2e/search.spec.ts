import type { Page, Route } from '@playwright/test';
import { expect, setOffline, test } from './support';

const getSearchField = (page: Page) => page.getByRole('textbox', { name: 'Model, part or serial number' });
const getRow = (page: Page, name: RegExp) => page.getByRole('button', { name });

test('keeps the previous results while loading, and ignores a slow earlier response', async ({
  technicianPage: page,
}) => {
  const delayedRoutes: Route[] = [];
  await page.route(/\/api\/search\?q=CAP-455R/, (route) => void delayedRoutes.push(route));
  await page.goto('/');
  await page.getByRole('button', { name: /^Search:/ }).click();
  await expect(getSearchField(page)).toBeFocused();
  await page.keyboard.type('nac-140');
  await expect(getRow(page, /^NAC14030A/)).toBeVisible();

  await getSearchField(page).fill('CAP-455R');
  await expect.poll(() => delayedRoutes.length).toBe(1);
  await expect(getRow(page, /^NAC14030A/)).toBeVisible();

  await getSearchField(page).fill('MTR-16825');
  await expect(getRow(page, /^NAC14030A/)).toBeHidden();
  await delayedRoutes[0]!.fulfill({ response: await delayedRoutes[0]!.fetch() });
  await page.evaluate(() => fetch('/api/health').then((response) => response.text()));
  await expect(getRow(page, /MTR-16825.*6 at Garland.*\$148\.00/)).toBeVisible();
  await expect(getRow(page, /CAP-455R/)).toBeHidden();
  await expect(page).toHaveURL('/parts?q=MTR-16825');
});

test('Enter opens the obvious result, and shortcuts need no connection', async ({ technicianPage: page }) => {
  await page.goto('/parts?q=CAP-355R-370');
  await expect(getRow(page, /CAP-355R-370.*Replaced by CAP-355R/)).toBeVisible();
  await expect(getRow(page, /CAP-355R \d+ at Garland/)).toBeVisible();

  for (const [text, expectedHeading] of [
    ['nac14030a', 'NAC14030A'],
    ['ab1234cd', 'Serial AB1234CD'],
  ] as const) {
    await getSearchField(page).fill(text);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getSearchField(page)).toHaveValue(text);
  }

  await setOffline(page, true);
  await getSearchField(page).fill('zp31k5e-pfv');
  await expect(getRow(page, /^Cross-reference ZP31K5E-PFV Copeland scroll/)).toBeVisible();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
});

test('shows the detail beside the list in a wide window, and keeps the text across tabs', async ({
  technicianPage: page,
}) => {
  await page.setViewportSize({ width: 840, height: 800 });
  await page.goto('/parts?q=CAP-455R');
  await getRow(page, /CAP-455R .*\$14\.80/).click();
  await expect(page.getByRole('region', { name: 'Details of CAP-455R' })).toContainText('31 in stock');

  // The first width has the tab bar, the second the navigation rail.
  for (const width of [840, 1280]) {
    await page.setViewportSize({ width, height: 800 });
    await page.getByRole('tab', { name: 'Home' }).click();
    await page.getByRole('tab', { name: 'Parts' }).click();
    await expect(page).toHaveURL('/parts?q=CAP-455R');
    await expect(getSearchField(page)).toHaveValue('CAP-455R');
  }
});
