import type { Order } from '@coilside/domain';
import type { Page } from '@playwright/test';
import { captureScreens, dropNextResponse, expect, setOffline, signIn, test } from './support';

const UNDO_PERIOD_MS = 5_000;

function getOrderCard(page: Page, order: Pick<Order, 'number'>) {
  return page.getByRole('group', { name: `Order ${order.number}` });
}

test('acceptance check 9: the staff queue shows "on the way" within 10 s', async ({
  technicianPage,
  technician,
  staffPage,
  backend,
}) => {
  const order = await backend.createOrder(technician);
  // Only the queue's own poll can deliver the change.
  await staffPage.route('**/api/notifications/poll*', () => {});
  await Promise.all([staffPage.goto('/orders'), technicianPage.goto(`/orders/${order.id}`)]);
  await expect(getOrderCard(staffPage, order)).toContainText('Submitted');

  await technicianPage.getByRole('button', { name: "I'm on my way" }).click();
  await expect(getOrderCard(staffPage, order)).toContainText('On the way', { timeout: 10_000 });
  expect(await technician.api.get(`/orders/${order.id}`)).toMatchObject({ state: 'on_the_way' });
});

test('acceptance check 10: Preparing and Ready each push to the technician, who can no longer cancel', async ({
  technicianPage,
  technician,
  staffPage,
  backend,
}) => {
  const order = await backend.createOrder(technician);
  await Promise.all([staffPage.goto('/orders'), technicianPage.goto(`/orders/${order.id}`)]);
  const cancelButton = technicianPage.getByRole('button', { name: /cancel/i });
  await expect(cancelButton).toBeVisible();

  await getOrderCard(staffPage, order).getByRole('button', { name: 'Start preparing' }).click();
  await expect(technicianPage.getByRole('alert')).toHaveText(`Order ${order.number} is being prepared`);
  await expect(cancelButton).toBeHidden();
  await getOrderCard(staffPage, order).getByRole('button', { name: 'Mark ready' }).click();
  await expect(technicianPage.getByRole('alert')).toHaveText(`Order ${order.number} is ready`);

  await technicianPage.getByRole('button', { name: 'Back' }).click();
  await technicianPage.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await technicianPage.getByRole('button', { name: `Order ${order.number} is ready` }).click();
  await expect(technicianPage).toHaveURL(`/orders/${order.id}`);
  await expect.poll(() => technician.api.get('/notifications')).toMatchObject({ unreadCount: 0 });
});

test('an arrival is flagged, and neither moves a card during a press nor fails that press', async ({
  staffPage: page,
  technician,
  backend,
}) => {
  const order = await backend.createOrder(technician, { state: 'on_the_way', vehicle: 'Blue Silverado' });
  // On a phone, the arrival's toast would cover the pressed button.
  await page.setViewportSize({ width: 800, height: 1280 });
  await page.goto('/orders');
  const card = getOrderCard(page, order);
  // These rows load separately, above the card.
  for (const name of ['CF09K6E-PFV', /account requests? waiting/, 'short on the shelf'])
    await expect(page.getByRole('button', { name })).toBeVisible();
  await card.getByRole('button', { name: 'Start preparing' }).hover();
  const expectedBox = await card.boundingBox();

  await page.mouse.down();
  const refresh = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/staff/orders') &&
      (await response.text().catch(() => '')).includes('Red Tacoma'),
  );
  await technician.api.post(`/orders/${order.id}/arrival`, { status: 'arrived', vehicle: 'Red Tacoma' });
  await refresh;
  await expect(page.getByRole('alert')).toHaveText('Sam Carter has arrived');
  await page.clock.runFor(100);
  expect(await card.boundingBox()).toEqual(expectedBox);
  await page.mouse.up();

  await expect(card).toContainText('Red Tacoma');
  await expect(card).toContainText(/Arrived.*Preparing/);
  await expect(card.getByLabel('Not opened yet')).toBeVisible();
  await expect(page).toHaveTitle('(5) Orders · Coilside');
  await card.getByRole('button', { name: 'Sam Carter' }).click();
  await expect(page).toHaveTitle('(4) Order · Coilside');
});

test('Picked up can be undone, and survives navigation, a lost connection and a reload', async ({
  staffPage: page,
  technician,
  backend,
}) => {
  const order = await backend.createOrder(technician, { state: 'ready' });
  const getState = async () => (await technician.api.get<Order>(`/orders/${order.id}`)).state;
  const card = getOrderCard(page, order);
  await page.goto('/orders');
  await card.getByRole('button', { name: 'Picked up', exact: true }).click();
  await card.getByRole('button', { name: 'Undo' }).click();
  await page.clock.fastForward(2 * UNDO_PERIOD_MS);
  await expect(card).toContainText('Ready');
  expect(await getState()).toBe('ready');

  await setOffline(page, true);
  await expect(page.getByText('New orders and arrivals may be missing.')).toBeVisible();
  await card.getByRole('button', { name: 'Picked up', exact: true }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.clock.fastForward(UNDO_PERIOD_MS);
  await expect(page.getByRole('alert')).toContainText(`The pickup of order ${order.number} isn't saved yet`);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(card).toContainText('Pickup not saved yet');

  await page.goto('about:blank');
  await setOffline(page, false);
  await page.goto('/orders');
  await page.getByRole('checkbox', { name: 'Finished orders' }).click();
  await page.clock.fastForward(UNDO_PERIOD_MS);
  await expect(card).toContainText(/Picked up.* PM/);
  expect(await getState()).toBe('picked_up');
});

test('staff review an edit that races Start preparing, copy the lines, mark one short, add one and cancel with a reason', async ({
  staffPage: page,
  technician,
  backend,
  allowProblem,
}) => {
  const order = await backend.createOrder(technician, { lines: { 'CAP-455R': 2 } });
  const { productId, description } = order.lines[0]!;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/orders');
  await page.route('**/transition', async (route) => {
    await technician.api.patch(`/orders/${order.id}`, {
      version: order.version,
      lines: [{ productId, qty: 3 }],
    });
    await route.continue();
  });
  await getOrderCard(page, order).getByRole('button', { name: 'Start preparing' }).click();
  await getOrderCard(page, order).getByRole('button', { name: 'Review edit' }).click();
  await expect(page.getByRole('status')).toContainText('CAP-455R: quantity 2 → 3');

  await page.getByRole('button', { name: 'Copy lines' }).click();
  await expect(page.getByRole('alert')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `CAP-455R\t3\t14.80\t${description}`,
  );

  await page.getByRole('button', { name: 'More for CAP-455R' }).click();
  await page.getByRole('button', { name: 'Mark short' }).click();
  await page.getByRole('button', { name: 'Confirm 2 × CAP-455R' }).click();
  await expect(page.getByRole('group', { name: 'CAP-455R' })).toContainText('Short: 2 of 3 found');

  await page.getByRole('button', { name: 'Add a part' }).click();
  await page.getByLabel('Part number or name').fill('CON-130');
  await page.getByText('CON-130', { exact: true }).first().click();
  allowProblem(/ERR_CONNECTION_RESET/);
  await dropNextResponse(page, `/staff/orders/${order.id}/lines`);
  await page.getByRole('button', { name: 'Add to order' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('group', { name: 'CON-130' })).toContainText('$16.25');
  await captureScreens(page, 'staff-order-short');

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Cancel and notify' }).click();
  await expect(page.getByText('Tell the customer why')).toBeVisible();
  await page.getByRole('button', { name: 'Out of stock' }).click();
  await page.getByRole('button', { name: 'Cancel and notify' }).click();
  await expect(page.getByText('Cancelled by the store')).toBeVisible();
  expect(await technician.api.get(`/orders/${order.id}`)).toMatchObject({ cancelReason: 'Out of stock' });
});

test('staff approve an account request and later revoke it', async ({ page, staffPage, backend }) => {
  const user = await backend.createUser('pat@example.com');
  await user.api.put('/me/account', { customerAccountNo: '204817' });
  await signIn(page, user);
  await Promise.all([
    staffPage.goto('/orders'),
    page.goto(`/parts/${await backend.getProductId('CAP-455R')}`),
  ]);
  await expect(page.getByRole('main').getByText('Waiting for the store')).toBeVisible();

  await staffPage.getByRole('button', { name: '2 account requests waiting' }).click();
  await staffPage.getByRole('group', { name: user.email }).getByRole('button', { name: 'Approve' }).click();
  await staffPage.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('alert')).toHaveText('Account approved');
  await expect(page.getByText('$14.80').first()).toBeVisible();

  await staffPage
    .getByRole('group', { name: 'Tyler Boone' })
    .getByRole('button', { name: 'Decline' })
    .click();
  await staffPage.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();
  await expect(staffPage.getByText('No requests waiting')).toBeVisible();

  await staffPage.getByRole('radio', { name: 'Members' }).click();
  await staffPage.getByLabel('Name, email or account').fill('pat@');
  await expect(staffPage.getByRole('button', { name: 'Revoke' })).toHaveCount(1);
  await staffPage.getByRole('button', { name: 'Revoke' }).click();
  await staffPage.getByRole('button', { name: 'Revoke access' }).click();
  await expect(page.getByRole('alert')).toHaveText('Account access removed');
  await expect(page.getByText('$14.80')).toHaveCount(0);
});

test('staff with a customer account reach their own orders', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  const order = await backend.createOrder(technician);
  const storeId = await backend.getStoreId('ARL');
  await backend.database.insertInto('staffMembers').values({ email: technician.email, storeId }).execute();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Open the staff queue' })).toBeVisible();
  await expect(page.getByRole('button', { name: `Order ${order.number} · Submitted` })).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'My Orders' }).click();
  await page.getByRole('button', { name: /Submitted.*Garland · 2 items/ }).click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});
