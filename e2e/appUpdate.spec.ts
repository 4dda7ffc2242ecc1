import { captureScreens, expect, test } from './support';

test('an order in a state that this version lacks asks for an update, and the others stay listed', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  const [knownOrder, heldOrder] = [
    await backend.createOrder(technician),
    await backend.createOrder(technician),
  ];
  await backend.database
    .updateTable('orders')
    .set({ state: 'on_hold' })
    .where('id', '=', heldOrder.id)
    .execute();

  const listRequest = page.waitForRequest(/\/api\/orders/);
  await page.goto('/orders');
  expect((await listRequest).headers()['x-app-version']).toMatch(/^\d+\.\d+\.\d+$/);
  await expect(page.getByRole('button', { name: /Order \d+/ })).toHaveText([new RegExp(knownOrder.number)]);
  await expect(page.getByText("This version can't show everything.")).toBeVisible();
  await captureScreens(page, 'update-banner');

  await page.goto(`/orders/${heldOrder.id}`);
  await expect(page.getByRole('heading', { name: 'Update the app' })).toBeVisible();
  await captureScreens(page, 'update-state');
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Get the new version' }).click(),
  ]);
});
