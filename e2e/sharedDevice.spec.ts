import type { Page } from '@playwright/test';
import { addToCart, captureScreens, expect, openTab, submitSignIn, test } from './support';

const PRICE_PATTERN = /\$\d/;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getPoField = (page: Page) => page.getByRole('textbox', { name: 'PO or job name' });
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function openSecondTab(page: Page, path: string) {
  const tab = await openTab(page);
  await tab.goto(path);
  await expect(tab.getByRole('main')).toBeVisible();
  return tab;
}

test('a sign-out and a sign-in apply to every tab', async ({ technicianPage: page, technician, backend }) => {
  await addToCart(page, backend, 'CAP-455R');
  await getPoField(page).fill('Oak Street job');
  const partTab = await openSecondTab(page, `/parts/${await backend.getProductId('CAP-455R')}`);
  await expect(partTab.getByRole('main')).toContainText(PRICE_PATTERN);
  const warrantyTab = await openSecondTab(page, '/warranty?serial=AB1234CD');
  await expect(warrantyTab.getByRole('heading', { name: 'Serial AB1234CD' })).toBeVisible();

  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  for (const tab of [page, partTab, warrantyTab]) {
    await expect(getButton(tab, 'Sign in')).toBeVisible();
    await expect(tab.locator('body')).not.toContainText(/\$\d|AB1234CD/);
  }
  await expect.poll(() => readStorage(page)).not.toMatch(/priceCents|coverages|Oak Street/);
  expect(await readStorage(page)).not.toContain(technician.email);

  const nextUser = await backend.createTechnician();
  const order = await backend.createOrder(nextUser);
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, backend, nextUser.email);
  await expect(partTab.getByText(nextUser.email)).toBeVisible();
  await partTab.getByRole('tab', { name: 'Orders' }).click();
  await expect(partTab.getByRole('button', { name: `Order ${order.number}` })).toBeVisible();
});

test('the cart and readings keep the changes of two tabs', async ({ technicianPage: page, backend }) => {
  const partPath = `/parts/${await backend.getProductId('CAP-455R')}`;
  await page.goto(partPath);
  await expect(getButton(page, 'Add to order')).toBeVisible();
  const secondTab = await openSecondTab(page, partPath);
  await getButton(page, 'Add to order').click();
  await expect(getButton(secondTab, 'Cart, 1 item')).toBeVisible();
  await getButton(secondTab, 'Add to order').click();
  await getButton(page, 'Cart, 2 items').click();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('2');

  for (const tab of [page, secondTab]) {
    await tab.goto('/calculator');
    await tab.getByRole('textbox', { name: 'Pressure' }).fill('118');
  }
  for (const tab of [page, secondTab]) {
    await getButton(tab, 'Save reading').click();
    await getButton(tab, 'Done').click();
  }
  await page.goto('/calculator/history');
  await expect(page.getByRole('group', { name: 'R-410A reading' })).toHaveCount(2);
});

test("an expired session's PO reaches neither a guest nor the next user", async ({
  technicianPage: page,
  backend,
}) => {
  await addToCart(page, backend, 'CAP-455R');
  await getPoField(page).fill('Oak Street job');
  await page.goto('about:blank');
  await backend.database.deleteFrom('sessions').execute();
  await page.goto('/cart');
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('main')).toContainText('CAP-455R');
  await expect(page.getByRole('main')).not.toContainText(PRICE_PATTERN);
  await expect(getPoField(page)).toBeHidden();

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, backend, (await backend.createTechnician()).email);
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(await readStorage(page)).not.toContain('Oak Street');
});

test("a guest's reading and note survive a reload, and reach only the user who adopts them", async ({
  page,
  backend,
  technician,
}) => {
  const readings = page.getByRole('group', { name: /reading$/ });
  async function signInAs(email: string) {
    await page.goto('/sign-in');
    await submitSignIn(page, backend, email);
  }
  async function signOut() {
    await page.goto('/settings');
    await getButton(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
  }

  await page.goto('/calculator');
  await page.getByRole('button', { name: /^Refrigerant:/ }).click();
  await page.getByRole('radio', { name: /^R-407C/ }).click();
  await page.getByRole('radio', { name: 'kPa, °C' }).click();
  await page.getByRole('textbox', { name: 'Pressure' }).fill('500');
  await getButton(page, 'Save reading').click();
  await page.getByLabel('Job note').fill('418 Pecan St');
  await page.reload();
  await expect(getButton(page, 'Refrigerant: R-407C')).toBeVisible();

  await signInAs((await backend.createTechnician()).email);
  await getButton(page, 'Not mine').click();
  await page.goto('/calculator/history');
  await expect(page.getByText('No saved readings yet')).toBeVisible();
  await signOut();

  await page.goto('/settings');
  await page.getByRole('radio', { name: 'kPa, °C' }).click();
  await signInAs(technician.email);
  await expect(page.getByText('1 reading')).toBeVisible();
  await captureScreens(page, 'sign-in-guest-data');
  await getButton(page, 'Keep as mine').click();
  await page.goto('/calculator/history');
  await readings.getByRole('button', { name: 'Edit reading' }).click();
  await page.getByLabel('Job note').fill('418 Pecan St, attic');
  await page.reload();
  await getButton(page, 'Save changes').click();
  await expect(readings).toHaveText([/R-407C.*418 Pecan St, attic/]);
  expect(await technician.api.get('/me')).toMatchObject({ units: 'imperial' });
  await signOut();
  await page.goto('/calculator/history');
  await expect(page.getByText('No saved readings yet')).toBeVisible();
});
