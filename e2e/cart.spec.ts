import type { Page } from '@playwright/test';
import {
  addToCart,
  captureScreens,
  clickButton,
  dropNextResponse,
  expect,
  fetchOrders,
  setOffline,
  signIn,
  test,
} from './support';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

test('acceptance check 8: two of one part, submitted to a chosen store, appear in My Orders as Submitted', async ({
  page,
  backend,
}) => {
  const technician = await backend.createTechnician({ name: null });
  await signIn(page, technician);
  await page.goto('/cart');
  await expect(getHeading(page, 'Your cart is empty')).toBeVisible();

  await addToCart(page, backend, 'CAP-455R', 2);
  await clickButton(page, 'Change store');
  await expect(page.getByRole('radio', { name: /Denton/ })).toBeDisabled();
  await page.getByRole('radio', { name: /Plano/ }).click();
  await expect(page.getByText('All in stock at Plano')).toBeVisible();
  await page.getByLabel('PO or job name').fill('Alvarez');
  await clickButton(page, 'Submit order');
  await expect(page.getByText('Enter your name')).toBeVisible();
  await page.getByLabel('Your name').fill('Marcus Reed');
  await clickButton(page, 'Submit order');
  await expect(getHeading(page, 'Sent to Plano')).toBeVisible();

  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Order \d+ · Submitted/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(
    page.getByRole('button', { name: /Submitted.*Alvarez.*Plano · 2 items · \$29\.60/ }),
  ).toBeVisible();
  expect(await fetchOrders(technician)).toMatchObject([
    { state: 'submitted', customerName: 'Marcus Reed', lines: [{ partNo: 'CAP-455R', qty: 2 }] },
  ]);
});

test.describe('after the response to a submit is lost', () => {
  test.beforeEach(async ({ technicianPage: page, backend, allowProblem }) => {
    allowProblem(/ERR_CONNECTION_RESET/);
    await addToCart(page, backend, 'CAP-455R', 2);
    await dropNextResponse(page, '/orders');
    await clickButton(page, 'Submit order');
    await expect(page.getByText("You're offline")).toBeVisible();
  });

  test.afterEach(async ({ technician }) => {
    expect(await fetchOrders(technician)).toMatchObject([{ lines: [{ partNo: 'CAP-455R', qty: 2 }] }]);
  });

  test('Retry opens the one order', async ({ page }) => {
    await clickButton(page, 'Retry');
    await expect(getHeading(page, 'Sent to Garland')).toBeVisible();
  });

  test('a reload finds the one order and empties the cart', async ({ page }) => {
    await page.reload();
    await expect(getHeading(page, 'Sent to Garland')).toBeVisible();
    await page.goto('/cart');
    await expect(getHeading(page, 'Your cart is empty')).toBeVisible();
  });

  test('Retry after a cart edit opens the one order and keeps the added part', async ({ page }) => {
    await clickButton(page, 'Add a part');
    await page.getByLabel('Part number or name').fill('CON-130');
    await page.getByText('CON-130', { exact: true }).first().click();
    await clickButton(page, 'Retry');
    await expect(getHeading(page, 'Sent to Garland')).toBeVisible();
    await expect(page.getByText('1 × CON-130')).toBeVisible();
    await captureScreens(page, 'order-unsent-changes');

    await page.goto('/cart');
    await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveAccessibleName('Quantity of CON-130');
  });
});

test('a shortage and a changed price each need consent before the order is placed', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  await addToCart(page, backend, 'BRD-D30', 3);
  await expect(page.getByText(/^Garland has only 1\. Irving has 4, [\d.]+ mi away\.$/)).toBeVisible();
  await backend.database
    .insertInto('accountPrices')
    .values({
      accountId: backend.database
        .selectFrom('accounts')
        .select('id')
        .where('accountNo', '=', technician.customerAccountNo),
      productId: await backend.getProductId('BRD-D30'),
      priceCents: 9_900,
    })
    .execute();

  await clickButton(page, 'Submit order');
  await expect(page.getByRole('button', { name: 'Switch to Irving' })).toBeVisible();
  await captureScreens(page, 'cart-shortage');
  await clickButton(page, 'Order anyway');
  await expect(page.getByRole('dialog').getByText('→ $99.00')).toBeVisible();
  await captureScreens(page, 'cart-price-change');
  expect(await fetchOrders(technician)).toEqual([]);

  await clickButton(page, 'Accept new price');
  await expect(page.getByText('On backorder: 2 × BRD-D30')).toBeVisible();
  expect(await fetchOrders(technician)).toMatchObject([
    { state: 'submitted', lines: [{ qty: 3, backorderedQty: 2, unitPriceCents: 9_900 }] },
  ]);
});

test('a saved draft is submitted as the same order, at another store, even if the response is lost', async ({
  technicianPage: page,
  technician,
  backend,
  allowProblem,
}) => {
  allowProblem(/ERR_CONNECTION_RESET/);
  await addToCart(page, backend, 'BRD-D30', 3);
  await clickButton(page, 'Save draft');
  await expect(getHeading(page, 'Draft')).toBeVisible();
  const [draft] = await fetchOrders(technician);
  expect(draft).toMatchObject({ state: 'draft' });

  await addToCart(page, backend, 'CON-130');
  await page.goto('/orders');
  await page.getByRole('radio', { name: 'Drafts' }).click();
  await page.getByRole('button', { name: `Order ${draft!.number}` }).click();
  await clickButton(page, 'Add here');
  await clickButton(page, 'Submit order');
  await clickButton(page, 'Switch to Irving');
  await dropNextResponse(page, `/orders/${draft!.id}/transition`);
  await clickButton(page, 'Submit order');
  await expect(getHeading(page, 'Sent to Irving')).toBeVisible();
  expect(await fetchOrders(technician)).toMatchObject([
    { id: draft!.id, state: 'submitted', lines: [{ qty: 3, backorderedQty: 0 }, { partNo: 'CON-130' }] },
  ]);
  await clickButton(page, 'Back');
  await expect(getHeading(page, 'No drafts')).toBeVisible();
  await expect(page.getByRole('button', { name: 'in your cart' })).toBeHidden();
});

test('an offline submit is refused and is not sent after reconnecting', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  await addToCart(page, backend, 'CAP-455R');
  await expect(page.getByText('All in stock at Garland')).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText('Ordering needs a connection.').filter({ visible: true })).toBeVisible();
  await clickButton(page, 'Submit order');
  await expect(page.getByRole('status').filter({ hasText: 'Not sent' })).toContainText("You're offline");
  await captureScreens(page, 'cart-offline');

  const stockRefetch = page.waitForResponse('**/api/availability*');
  await setOffline(page, false);
  await stockRefetch;
  await page.reload();
  await expect(page.getByText('All in stock at Garland')).toBeVisible();
  expect(await fetchOrders(technician)).toEqual([]);
});

test("a guest's cart survives an undone removal and sign-in, and waits for Submit", async ({
  page,
  technician,
  backend,
}) => {
  await addToCart(page, backend, 'CAP-455R');
  await page.getByLabel('PO or job name').fill('Alvarez');
  await clickButton(page, 'Remove CAP-455R');
  await clickButton(page, 'Undo');
  await captureScreens(page, 'cart-guest');

  backend.clock.offsetMs += 5 * 60_000;
  await clickButton(page, 'Sign in');
  await page.getByLabel('Email', { exact: true }).fill(technician.email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(backend.readLatestCode(technician.email));

  await expect(page.getByRole('button', { name: 'Submit order' })).toBeVisible();
  await expect(page.getByRole('main')).toContainText('$14.80');
  await expect(page.getByLabel('PO or job name')).toHaveValue('Alvarez');
  expect(await fetchOrders(technician)).toEqual([]);
});
