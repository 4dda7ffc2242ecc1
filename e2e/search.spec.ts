import type { Page, Route } from '@playwright/test';
import { captureScreens, doubleTap, expect, setOffline, test } from './support';
import { clickButton } from './support/cart';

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
  await expect(getRow(page, /\$148\.00.*MTR-16825 6 at Garland/)).toBeVisible();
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
  await getRow(page, /\$14\.80 CAP-455R /).click();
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

test('a restock is one tap per line, with substitutes, filters and a motor with its capacitor', async ({
  technicianPage: page,
}) => {
  await page.goto('/parts');
  await getSearchField(page).click();
  for (const partNo of ['CON-130', 'CAP-455R']) {
    await page.keyboard.type(partNo);
    await expect(getSearchField(page)).toHaveValue(partNo);
    await clickButton(page, `Add ${partNo}`);
  }
  await page.keyboard.type('55/5 370v');
  await expect(page.getByRole('heading', { name: 'Higher voltage also works' })).toBeVisible();
  await doubleTap(page.getByRole('button', { name: 'Add CAP-555R', exact: true }));
  await expect(page.getByRole('textbox', { name: 'Quantity of CAP-555R', exact: true })).toHaveValue('2');
  await expect(getRow(page, /^View order 4 items · \$/)).toBeVisible();
  await captureScreens(page, 'search-substitutes');

  await clickButton(page, 'Voltage: 370 V');
  await page.getByRole('radio', { name: '440 V' }).click();
  await expect(getSearchField(page)).toHaveValue('55/5 440 V');
  await expect(getRow(page, /^55\/5.µF, 370/)).toHaveCount(0);

  await getSearchField(page).fill('DX555R370');
  await expect(getRow(page, /Matches .* DX555R370/)).toBeVisible();
  await getSearchField(page).fill('MTR-16825');
  await clickButton(page, 'Add MTR-16825');
  await expect(page.getByText('For the motor above')).toBeVisible();
  await captureScreens(page, 'search-motor');

  await getSearchField(page).fill('BRD-F100');
  await expect(getRow(page, /BRD-F100.*Discontinued/)).toBeVisible();
  await expect(getRow(page, /^Add BRD-F100/)).toBeHidden();
  await page.getByRole('checkbox', { name: 'In stock' }).click();
  await expect(getRow(page, /BRD-F100.*Discontinued/)).toBeHidden();
  await captureScreens(page, 'search-filtered');
});

test('a serial is the last guess and offers a search, and documents are found', async ({
  technicianPage: page,
}) => {
  await page.goto('/parts');
  for (const [text, expectedRow] of [
    ['NAC14036A01', /^NAC14036A /],
    ['NAC14300A', /^NAC14030A /],
    ['cap355r371', /CAP-355R-370 /],
    ['NAC14030A wiring diagram', /Wiring diagram.*NAC14030A/],
  ] as const) {
    await getSearchField(page).fill(text);
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL((url) => url.searchParams.get('q') === text);
    await expect(getRow(page, expectedRow).first()).toBeVisible();
    await captureScreens(page, `search-${text}`);
  }

  await getSearchField(page).fill('M/N NAC14030A S/N AB1234CD');
  await page.keyboard.press('Enter');
  await getRow(page, /^Check warranty Serial AB1234CD/).click();
  await expect(page.getByRole('heading', { name: 'Serial AB1234CD' })).toBeVisible();

  await page.goto('/parts?q=SAB1234CD');
  await getRow(page, /^Check warranty for SAB1234CD/).click();
  await expect(page.getByRole('heading', { name: 'Serial AB1234CD' })).toBeVisible();

  await page.goto('/warranty?serial=NAC14300A');
  await clickButton(page, 'Search for it as a part or model');
  await expect(getRow(page, /^NAC14030A /)).toBeVisible();
});
