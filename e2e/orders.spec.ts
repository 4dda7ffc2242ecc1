import type { Page } from '@playwright/test';
import { addToCart, captureScreens, clickButton, expect, fetchOrders, setOffline, test } from './support';

const getQtyField = (page: Page, partNo: string) =>
  page.getByRole('textbox', { name: `Quantity of ${partNo}` });

test('edits a submitted order, then cancels it', async ({ technicianPage: page, technician, backend }) => {
  const order = await backend.createOrder(technician);
  await page.goto(`/orders/${order.id}`);
  await clickButton(page, 'Edit or cancel');
  await clickButton(page, 'Increase quantity of CAP-455R');
  await expect(page.getByRole('button', { name: 'Change store' })).toBeHidden();
  await clickButton(page, 'Add a part');
  await page.getByLabel('Part number or name').fill('CON-130');
  await page.getByText('CON-130', { exact: true }).first().click();
  await clickButton(page, 'Done');
  await page.getByLabel('Note (optional)').fill('Side door');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  const unloadPrompt = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await unloadPrompt).type()).toBe('beforeunload');
  await (await unloadPrompt).dismiss();
  await clickButton(page, 'Save changes');
  await expect(page.getByRole('listitem', { name: /^Edited/ })).toContainText('CAP-455R: quantity 2 → 3');

  await clickButton(page, 'Edit or cancel');
  await clickButton(page, 'Cancel order');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(page.getByRole('heading', { name: 'Order cancelled' })).toBeVisible();
  expect(await fetchOrders(technician)).toMatchObject([
    { state: 'cancelled', note: 'Side door', lines: [{ qty: 3 }, { partNo: 'CON-130', qty: 1 }] },
  ]);
});

test('a stale edit shows what changed, and saves both sets of changes', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  const order = await backend.createOrder(technician);
  await page.goto(`/orders/${order.id}/edit`);
  await getQtyField(page, 'CAP-455R').fill('5');
  await page.route(
    `**/api/orders/${order.id}`,
    async (route) => {
      await technician.api.patch(`/orders/${order.id}`, { version: order.version, poName: 'Nguyen' });
      await route.continue();
    },
    { times: 1 },
  );
  await clickButton(page, 'Save changes');
  await expect(page.getByText('PO or job name is now “Nguyen”')).toBeVisible();
  await expect(getQtyField(page, 'CAP-455R')).toHaveValue('5');
  await captureScreens(page, 'edit-order-stale');

  await clickButton(page, 'Save changes');
  await expect(page.getByRole('heading', { name: 'Sent to Garland' })).toBeVisible();
  expect(await fetchOrders(technician)).toMatchObject([{ poName: 'Nguyen', lines: [{ qty: 5 }] }]);
});

test('reports arrival while the store prepares, and remembers the vehicle', async ({
  technicianPage: page,
  technician,
  staff,
  backend,
}) => {
  const order = await backend.createOrder(technician, { state: 'preparing' });
  await page.goto('/');
  await page.getByRole('button', { name: `Order ${order.number} · Preparing` }).click();
  await expect(page.getByRole('button', { name: 'Call the store' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit or cancel' })).toBeHidden();
  await page.getByRole('radio', { name: '20 min' }).click();
  await page.getByLabel('Vehicle (optional)').fill('White Transit');
  await setOffline(page, true);
  await clickButton(page, "I'm on my way");
  await expect(page.getByText("We can't reach the store")).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText("You're back online")).toBeVisible();
  await clickButton(page, "I'm on my way");
  await expect(page.getByText('Expected around')).toBeVisible();

  await staff.api.post(`/orders/${order.id}/transition`, { to: 'ready' });
  await expect(page.getByRole('heading', { name: 'Ready at Garland' })).toBeVisible();
  await clickButton(page, "I'm here");
  await expect(page.getByRole('status').filter({ hasText: "Garland knows you're here" })).toBeVisible();
  expect(await fetchOrders(technician)).toMatchObject([
    { state: 'ready', etaMinutes: 20, vehicle: 'White Transit', arrivedAt: expect.any(String) },
  ]);

  await page.clock.fastForward('05:00:00');
  await expect(page.getByText('Garland is closed', { exact: true })).toBeVisible();
  await expect(page.getByText("knows you're here")).toHaveCount(0);

  const nextOrder = await backend.createOrder(technician);
  await page.goto(`/orders/${nextOrder.id}`);
  await expect(page.getByLabel('Vehicle (optional)')).toHaveValue('White Transit');
  await captureScreens(page, 'order-closed-store');
});

test("shows the store's cancel reason, and Order again keeps the cart's lines", async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  const order = await backend.createOrder(technician, {
    state: 'cancelled',
    cancelReason: 'Damaged in storage',
  });
  await addToCart(page, backend, 'CON-130');
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByRole('alert')).toContainText('Damaged in storage');
  await clickButton(page, 'Order again');
  await clickButton(page, 'Add to my cart');
  await expect(getQtyField(page, 'CON-130')).toHaveValue('1');
  await expect(getQtyField(page, 'CAP-455R')).toHaveValue('2');
});

test('Order again flags a discontinued part, and offers the successor of a superseded one', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  const lines = { 'CAP-355R-370': 2, 'BRD-F100': 1 };
  for (const [partNo, qty] of Object.entries(lines)) await backend.setStock(partNo, 'GAR', qty);
  const order = await backend.createOrder(technician, { state: 'picked_up', lines });
  await page.goto(`/orders/${order.id}`);
  await clickButton(page, 'Order again');
  await expect(page.getByText(/Replaced by CAP-355R\s+Garland has \d+ of the new part/)).toBeVisible();
  await expect(page.getByText(/Discontinued\s+It can't be backordered/)).toBeVisible();
  await captureScreens(page, 'cart-superseded');

  await clickButton(page, 'Use the new part, CAP-355R');
  await clickButton(page, 'Remove BRD-F100');
  await clickButton(page, 'Submit order');
  await expect(page.getByRole('heading', { name: 'Sent to Garland' })).toBeVisible();
  expect((await fetchOrders(technician))[0]!.lines).toMatchObject([
    { partNo: 'CAP-355R', qty: 2, backorderedQty: 0 },
  ]);
});

test('Edit order shows a short pick, and a reduction that still exceeds it keeps it', async ({
  technicianPage: page,
  technician,
  staff,
  backend,
}) => {
  const order = await backend.createOrder(technician, { lines: { 'CAP-455R': 5 } });
  await staff.api.put(`/staff/orders/${order.id}/lines/${order.lines[0]!.productId}/pick`, { pickedQty: 2 });
  await page.goto(`/orders/${order.id}/edit`);
  await expect(page.getByText('Short: 2 of 5 found')).toBeVisible();
  await clickButton(page, 'Decrease quantity of CAP-455R');
  await expect(page.getByText('2 backordered')).toBeVisible();
  await expect(page.getByText('All in stock')).toBeHidden();
  await captureScreens(page, 'edit-order-short');
  await clickButton(page, 'Save changes');
  await expect(page.getByRole('alert').filter({ hasText: 'came up short' })).toContainText('2 of 4 picked');
});
