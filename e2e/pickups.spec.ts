import type { Page } from '@playwright/test';
import { captureScreens, clickButton, expect, fetchOrders, test } from './support';

const UNDO_PERIOD_MS = 5_000;

const getGroup = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function selectLineAction(page: Page, partNo: string, label: string) {
  await clickButton(page, `More for ${partNo}`);
  await clickButton(page, label);
}

async function completePickup(page: Page, orderNumber: string) {
  await clickButton(page, 'Picked up');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.clock.fastForward(UNDO_PERIOD_MS);
  await expect(getGroup(page, `Order ${orderNumber}`)).toBeHidden();
}

test('an order with a short line, a substitute and a backorder goes through both pickups', async ({
  technicianPage: page,
  technician,
  staffPage,
  backend,
}) => {
  test.slow();
  const order = await backend.createOrder(technician, {
    poName: 'Alvarez, Maple Ridge Dr',
    lines: { 'DRI-083S': 2, 'CON-130': 1, 'MTR-16825': 7 },
    allowBackorder: true,
  });
  const remainderNumber = `${order.number}-2`;
  await staffPage.setViewportSize({ width: 1280, height: 800 });
  await Promise.all([page.goto(`/orders/${order.id}`), staffPage.goto(`/staff/orders/${order.id}`)]);
  const card = getGroup(staffPage, `Order ${order.number}`);

  await test.step('staff check off a line and come up short on another', async () => {
    await expect(card).toContainText('Backorder');
    await clickButton(staffPage, 'Start preparing');
    await staffPage.getByRole('checkbox', { name: 'Picked MTR-16825' }).click();
    await selectLineAction(staffPage, 'MTR-16825', 'Set the expected date');
    await staffPage.getByRole('radio', { name: 'Tuesday, Jan 13' }).click();
    await clickButton(staffPage, 'Decrease quantity of DRI-083S');
    await expect(staffPage.getByRole('button', { name: 'Mark ready' })).toBeHidden();
    await captureScreens(staffPage, 'counter-draft');
    // A phone's width at 200% zoom: the order stays open, and its stepper stays inside the row.
    await staffPage.setViewportSize({ width: 195, height: 422 });
    await expect(staffPage).toHaveURL(`/staff/orders/${order.id}`);
    await expect
      .poll(() => getGroup(staffPage, 'DRI-083S').evaluate((row) => row.scrollWidth - row.clientWidth))
      .toBe(0);
    await staffPage.setViewportSize({ width: 1280, height: 800 });
    await expect(card).toBeVisible();
    await clickButton(staffPage, 'Add a note');
    await clickButton(staffPage, 'Damaged in the box');
    await clickButton(staffPage, 'Confirm and send');
    await expect(card).toContainText('Short');
    await expect(page.getByRole('alert').filter({ hasText: 'came up short' })).toContainText(
      'DRI-083S: 1 of 2 picked. Damaged in the box',
    );
  });

  await test.step('the customer accepts a substitute', async () => {
    await selectLineAction(staffPage, 'CON-130', 'Offer a substitute');
    await staffPage
      .getByRole('dialog')
      .getByRole('button', { name: /CON-140 / })
      .click();
    await expect(staffPage.getByRole('dialog').getByText(/\(\+\$[\d.]+\)/)).toBeVisible();
    await captureScreens(staffPage, 'counter-substitute');
    await clickButton(staffPage, 'Send offer');
    await expect(card).toContainText('Substitute awaiting reply');
    await captureScreens(staffPage, 'counter');
    await expect(getGroup(page, 'Garland offers a substitute')).toContainText(/1 × CON-140.*\(\+\$[\d.]+\)/);
    await captureScreens(page, 'order-substitute');
    await clickButton(page, 'Accept');
    await expect(getGroup(staffPage, 'CON-140')).toContainText('Substitute for CON-130');
  });

  await test.step('the first pickup leaves a remainder', async () => {
    await clickButton(staffPage, 'Mark ready');
    await expect(getGroup(page, 'Ready for you now')).toContainText('6 × MTR-16825');
    await completePickup(staffPage, order.number);
    await expect(getHeading(page, '8 of 10 items picked up')).toBeVisible();
    await expect(getGroup(page, 'Waiting for stock')).toContainText(
      /1 × DRI-083S.*1 × MTR-16825.*Expected Tue/,
    );
    await expect(page.getByRole('button', { name: /^Move to / })).toBeVisible();
    await captureScreens(page, 'order-partial-pickup');
    await clickButton(page, `The rest is on Order ${remainderNumber}`);
    await expect(getHeading(page, 'Waiting for stock')).toBeVisible();
    await captureScreens(page, 'order-waiting');
  });

  await test.step('the stock arrives, and the remainder is picked up', async () => {
    await staffPage.getByRole('button', { name: /short on the shelf/ }).click();
    await captureScreens(staffPage, 'counter-shortages');
    await clickButton(staffPage, 'Clear the shortage of DRI-083S');
    await expect(page.getByText("It's held for you.")).toBeVisible();
    await clickButton(staffPage, 'Close');
    await backend.setStock('MTR-16825', 'GAR', 20);
    await expect(page.getByText('Not everything is in stock')).toBeHidden();
    const remainderCard = getGroup(staffPage, `Order ${remainderNumber}`);
    await expect(remainderCard).not.toContainText('Backorder');
    await remainderCard.getByRole('button').click();
    await clickButton(staffPage, 'Start preparing');
    await clickButton(staffPage, 'Mark ready');
    await completePickup(staffPage, remainderNumber);
    await expect(getHeading(page, 'Picked up at Garland')).toBeVisible();
  });

  await test.step('staff find both orders, and enter one in the ERP', async () => {
    await staffPage.getByLabel('Order, name, PO or part').fill('job álvarez maple');
    await expect(staffPage).toHaveURL(/q=job/);
    await staffPage.getByRole('checkbox', { name: 'Not in ERP' }).click();
    await card.getByRole('button').click();
    await staffPage.getByRole('button', { name: /^ERP number/ }).click();
    // A tablet's keyboard lowers the window.
    await staffPage.setViewportSize({ width: 1280, height: 400 });
    await staffPage.getByRole('textbox', { name: 'ERP number' }).fill('SO-778412');
    await staffPage.setViewportSize({ width: 1280, height: 800 });
    await clickButton(staffPage, 'Save');
    await expect(card).toBeHidden();
    await expect(getGroup(staffPage, `Order ${remainderNumber}`)).toContainText('Picked up');
    await captureScreens(staffPage, 'counter-search');
    await clickButton(staffPage, 'Print ticket');
    await expect(staffPage.frameLocator('iframe').locator('body')).toContainText(/SO-778412.*CON-140/s);
  });

  const [remainder, firstOrder] = await fetchOrders(technician);
  const listPickedQtys = ({ lines }: typeof order) => lines.map((line) => [line.partNo, line.pickedQty]);
  expect(firstOrder).toMatchObject({
    state: 'picked_up',
    remainderOrderId: remainder!.id,
    erpNumber: 'SO-778412',
  });
  expect(listPickedQtys(firstOrder!)).toEqual([
    ['DRI-083S', 1],
    ['CON-140', 1],
    ['MTR-16825', 6],
  ]);
  expect(remainder).toMatchObject({ state: 'picked_up', remainderOrderId: null });
  expect(listPickedQtys(remainder!)).toEqual([
    ['DRI-083S', 1],
    ['MTR-16825', 1],
  ]);
});

test('a backordered compressor gets only a fitting substitute, and moves to a store that has it', async ({
  technicianPage: page,
  technician,
  staffPage,
  backend,
}) => {
  const partNo = 'ZP31K6E-PFV-830';
  const order = await backend.createOrder(technician, {
    lines: { [partNo]: 1 },
    lineDetails: {
      [partNo]: { lookup: { model: 'ZP31K5E-PFV', suctionIn: 0.75 }, warrantySerial: 'AB1234CD' },
    },
    allowBackorder: true,
  });
  await Promise.all([page.goto(`/orders/${order.id}`), staffPage.goto(`/staff/orders/${order.id}`)]);
  await expect(getGroup(staffPage, partNo)).toContainText(/Replaces ZP31K5E-PFV.*Suction 3\/4 in.*AB1234CD/);

  await selectLineAction(staffPage, partNo, 'Offer a substitute');
  await staffPage.getByLabel('Part number or name').fill('ZR34K5E-PFV-800');
  await staffPage.getByRole('button', { name: /^ZR34K5E-PFV-800/ }).click();
  await expect(staffPage.getByText("This one can't be offered")).toBeVisible();
  await expect(staffPage.getByRole('button', { name: 'Send offer' })).toBeDisabled();
  await captureScreens(staffPage, 'staff-substitute-excluded');
  await clickButton(staffPage, 'Choose another part');
  await clickButton(staffPage, 'Clear');
  await expect(staffPage.getByRole('button', { name: /^APG031KAA/ })).toContainText('Fits with changes');
  await captureScreens(staffPage, 'staff-substitute-suggestions');
  await staffPage.getByRole('button', { name: /^APG031KAA/ }).click();
  await clickButton(staffPage, 'Send offer');
  await expect(getGroup(page, 'Garland offers a substitute')).toContainText('Fits with changes');
  await captureScreens(staffPage, 'staff-order-substitute');

  await clickButton(page, 'Decline');
  await expect(staffPage.getByRole('button', { name: 'Accepted by phone' })).toBeHidden();
  await clickButton(page, 'Move to Irving');
  await captureScreens(page, 'order-move');
  await clickButton(page, 'Move order');
  await expect(getHeading(page, 'Sent to Irving')).toBeVisible();
  expect(await fetchOrders(technician)).toMatchObject([
    { state: 'submitted', lines: [{ partNo, backorderedQty: 0, warrantySerial: 'AB1234CD' }] },
    { id: order.id, state: 'cancelled' },
  ]);
});
