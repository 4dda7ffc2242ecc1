import { expect, getOrigin, test } from './support';

// The browser has no torch, which hides the ninth tile. It shares the last row.
const TOOL_NAMES = [
  'Compressor Cross-Ref',
  'Warranty',
  'Parts & Models',
  'Documents',
  'PT Calculator',
  'Scan',
  'Stores',
  'Curbside',
];
/** The status bar and home bar of a 390 x 844 phone. */
const SAFE_AREA_HEIGHT = 64;

test('shows a guest every tool without scrolling, and sets the default store', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 - SAFE_AREA_HEIGHT });
  await page.goto('/');
  await page.getByRole('button', { name: 'Pick a store' }).click();
  await page.getByRole('radio', { name: /Irving/ }).click();
  await expect(page.getByRole('button', { name: 'My store: Irving, Open until 5 PM' })).toBeVisible();
  for (const name of [...TOOL_NAMES, /^Sign in/]) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 0.99 });
  }
});

test('leads staff to the queue', async ({ staffPage: page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /Open the staff queue.*Garland/ }).click();
  await expect(page.getByRole('heading', { name: 'Staff queue' })).toBeVisible();
});

test("the browser's Back leads from a link that opened the window to Home", async ({ page }) => {
  // `page.goto` would leave about:blank in the history.
  await page.evaluate((url) => location.replace(url), `${getOrigin(page)}/warranty`);
  await expect(page.getByRole('button', { name: 'Check warranty' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Pick a store' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('button', { name: 'Check warranty' })).toBeVisible();
});
