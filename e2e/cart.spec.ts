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

  test('an offline Retry does not call the order unsent', async ({ page }) => {
    await setOffline(page, true);
    await clickButton(page, 'Retry');
    await expect(page.getByText('Your earlier try may have gone through.')).toBeVisible();
    await expect(page.getByText('Not sent')).toBeHidden();
    await setOffline(page, false);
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
    await clickButton(page, 'Done');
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
  await page.getByLabel('PO or job name').fill('Alvarez');
  await clickButton(page, 'Save draft');
  await expect(getHeading(page, 'Draft')).toBeVisible();
  const [draft] = await fetchOrders(technician);
  expect(draft).toMatchObject({ state: 'draft' });

  await addToCart(page, backend, 'CON-130');
  await page.getByLabel('PO or job name').fill('Nguyen');
  await page.goto('/orders');
  await page.getByRole('radio', { name: 'Drafts' }).click();
  await page.getByRole('button', { name: `Order ${draft!.number}` }).click();
  await clickButton(page, 'Add here');
  await clickButton(page, 'Remove CON-130');
  await clickButton(page, 'Undo');
  await clickButton(page, 'Submit order');
  await clickButton(page, 'Switch to Irving');
  await dropNextResponse(page, `/orders/${draft!.id}/transition`);
  await clickButton(page, 'Submit order');
  await expect(getHeading(page, 'Sent to Irving')).toBeVisible();
  expect(await fetchOrders(technician)).toMatchObject([
    {
      id: draft!.id,
      state: 'submitted',
      poName: 'Alvarez',
      note: 'PO or job “Nguyen”: 1 × CON-130',
      lines: [{ qty: 3, backorderedQty: 0 }, { partNo: 'CON-130' }],
    },
  ]);
  await clickButton(page, 'Back');
  await expect(getHeading(page, 'No drafts')).toBeVisible();
  await expect(page.getByRole('button', { name: 'in your cart' })).toBeHidden();
});

test('the cart names the stores that it passes over, and why', async ({ page, backend }) => {
  await signIn(page, await backend.createTechnician({ storeCode: 'DEN' }));
  await backend.setStock('BRD-D30', 'DEN', 9);
  await backend.setStock('BRD-D30', 'DAL', 9);
  await backend.setStock('BRD-D30', 'IRV', 9);
  await page.clock.setSystemTime(new Date('2026-01-07T17:30:00-06:00'));
  await addToCart(page, backend, 'BRD-D30', 5);
  await expect(
    page.getByText('Denton has no curbside pickup. This is the nearest store that does.'),
  ).toBeVisible();

  await clickButton(page, 'Change store');
  await page.getByRole('radio', { name: /Plano/ }).click();
  const getNotice = (hasText: string) => page.getByRole('status').filter({ hasText });
  await expect(getNotice('Plano is short')).toContainText('Dallas has everything');
  await expect(getNotice('Irving has everything')).toContainText('Closed now. Opens tomorrow 7 AM.');
  await expect(getNotice('Denton has everything')).toContainText('No curbside pickup');
  await captureScreens(page, 'cart-skipped-stores');
});

test('a corrected kit or a second compressor is a question, or a warning inside the cart', async ({
  technicianPage: page,
  backend,
}) => {
  const [compressorId, equipmentId] = await Promise.all(
    ['ZP31K6E-PFV-830', 'NAC14030A'].map(backend.getProductId),
  );
  await page.goto(`/cross-ref/kit/${compressorId}?model=ZP31K5E-PFV-830&equipmentId=${equipmentId}`);
  await clickButton(page, 'Add kit to order');
  await expect(getHeading(page, '3 items')).toBeVisible();
  await clickButton(page, 'Back');
  await page.getByRole('checkbox', { name: /capacitor/i, checked: true }).click();
  await clickButton(page, 'Add kit to order');
  await captureScreens(page, 'cart-corrected-kit');
  await clickButton(page, 'Replace the ZP31K6E-PFV-830 kit');
  await expect(getHeading(page, '2 items')).toBeVisible();

  await page.goto(`/parts/${await backend.getProductId('APG031KAA')}`);
  await clickButton(page, 'Add to order');
  await captureScreens(page, 'cart-second-compressor');
  await clickButton(page, 'Replace ZP31K6E-PFV-830 and its kit');
  await clickButton(page, 'View cart');
  await expect(getHeading(page, '1 item')).toBeVisible();

  await clickButton(page, 'Add a part');
  for (const partNo of ['CON-130', 'HRH032U1LP6']) {
    await page.getByLabel('Part number or name').fill(partNo);
    await page.getByRole('dialog').getByText(partNo, { exact: true }).first().click();
  }
  await expect(page.getByRole('dialog')).toContainText('2 compressors in this order');
  await captureScreens(page, 'cart-add-part');
  await clickButton(page, 'Done');
  await expect(getHeading(page, '3 items')).toBeVisible();
  await expect(page.getByLabel('PO or job name')).toBeInViewport();
  await captureScreens(page, 'cart-two-compressors');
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
