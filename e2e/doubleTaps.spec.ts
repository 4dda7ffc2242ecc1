import type { Order } from '@coilside/domain';
import type { Locator, Page } from '@playwright/test';
import { clickButton, doubleTap, expect, fetchOrders, test } from './support';

const UNDO_PERIOD_MS = 5_000;

const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });
const getOrderCard = (page: Page, { number }: Order) =>
  page.getByRole('group', { name: `Order ${number}`, exact: true });
const listLines = ({ lines }: Order) => lines.map(({ qty, partNo }) => `${qty} ${partNo}`);

test.slow();

test('the second tap of a double tap does nothing in any main flow', async ({
  technicianPage: page,
  technician,
  staffPage,
  backend,
}) => {
  const submitButton = getButton(page, 'Submit order');
  // Proves that the second tap really was on Submit.
  const expectPointerOnSubmit = () => expect(submitButton.and(page.locator(':hover'))).toBeVisible();
  const listStates = async () => (await fetchOrders(technician)).map(({ state }) => state);

  await test.step('a corrected model answers no further question', async () => {
    await page.goto(`/cross-ref/results?model=${encodeURIComponent('NEK621?GK')}`);
    const voltageChoice = page.getByText(/^115\sV/).first();
    await doubleTap(getButton(page, /NEK6210GK/), 400, voltageChoice);
    await expect(voltageChoice).toBeVisible();
    await expect(page).not.toHaveURL(/voltage=/);
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  });

  await test.step("a reading is saved once, without the previous customer's note", async () => {
    await page.goto('/calculator');
    await page.getByRole('textbox', { name: 'Pressure' }).fill('118');
    await doubleTap(getButton(page, 'Save reading'), 60);
    await page.getByRole('textbox', { name: 'Job note' }).fill('Alvarez');
    await doubleTap(getButton(page, 'Save note'));
    await page.getByRole('textbox', { name: 'Pressure' }).fill('130');
    await doubleTap(getButton(page, 'Save reading'), 200, page.getByText('Use last note'));
    await clickButton(page, 'Done');
    await clickButton(page, 'History');
    await expect(page.getByRole('group', { name: /reading$/ })).toHaveText([/^(?!.*Alvarez)/, /Alvarez/]);
  });

  await test.step('a kit reaches the cart once, where a stepper counts both taps and a removal one', async () => {
    const [compressorId, equipmentId] = await Promise.all(
      ['APG031KAA', 'NAC14030A'].map(backend.getProductId),
    );
    await page.goto(`/cross-ref/kit/${compressorId}?model=ZP31K5E-PFV-830&equipmentId=${equipmentId}`);
    await doubleTap(getButton(page, 'Add kit to order'), 400, submitButton);
    await expectPointerOnSubmit();
    await doubleTap(getButton(page, 'Remove CAP-455R'), 300);
    await doubleTap(getButton(page, 'Increase quantity of DRI-083S'), 150);
    await expect(getHeading(page, '4 items')).toBeVisible();
    expect(await listStates()).toEqual([]);
  });

  await test.step('a declined price stays declined', async () => {
    await backend.database.updateTable('accountPrices').set({ priceCents: 9_900 }).execute();
    await doubleTap(submitButton, 400, getButton(page, 'Change my order'));
    await doubleTap(getButton(page, 'Change my order'), 400);
    await expectPointerOnSubmit();
    expect(await listStates()).toEqual([]);
  });

  await test.step('a draft is saved once and opens unsent', async () => {
    await doubleTap(getButton(page, 'Save draft'), 60);
    await expect(getHeading(page, 'Draft')).toBeVisible();
    const submitTop = (await submitButton.boundingBox())!.y;
    await page.goto('/my-orders');
    await page.getByRole('radio', { name: 'Drafts' }).click();
    // Moves the card to where the editor has Submit, as a longer list would.
    const card = getButton(page, /^Draft/);
    const offset = submitTop + 16 - (await card.getByText('$').boundingBox())!.y;
    await card.evaluate((element, marginTop) => (element.style.marginTop = `${marginTop}px`), offset);
    await doubleTap(card.getByText('$'), 400, submitButton);
    await expectPointerOnSubmit();
    expect(await listStates()).toEqual(['draft']);
  });

  await test.step('Submit and each arrival report take one step', async () => {
    await doubleTap(submitButton, 400, getButton(page, "I'm on my way"));
    expect(await listStates()).toEqual(['submitted']);
    await doubleTap(getButton(page, "I'm on my way"), 400, getButton(page, "I'm here"));
    expect(await listStates()).toEqual(['on_the_way']);
  });

  await test.step('each step at the counter advances one order by one state', async () => {
    const [order] = await fetchOrders(technician);
    const listOtherOrders = () =>
      backend.database
        .selectFrom('orders')
        .select(['id', 'state'])
        .where('id', '!=', order!.id)
        .orderBy('id')
        .execute();
    const expectedOrders = await listOtherOrders();
    const card = getOrderCard(staffPage, order!);
    await staffPage.goto('/orders');
    await doubleTap(getButton(card, 'Start preparing'), 450, getButton(card, 'Mark ready'));
    expect(await listStates()).toEqual(['preparing']);

    await staffPage.setViewportSize({ width: 1280, height: 800 });
    await card.getByRole('button', { name: technician.name! }).click();
    const checkbox = staffPage.getByRole('checkbox', { name: 'Picked DRI-083S' });
    await doubleTap(checkbox, 450, staffPage.getByText('3 of 4 items picked'));
    await expect(checkbox).toBeChecked();
    await doubleTap(getButton(staffPage, 'Mark ready'), 450, getButton(staffPage, 'Picked up'));
    await staffPage.clock.fastForward(UNDO_PERIOD_MS);
    expect(await listStates()).toEqual(['ready']);
    await doubleTap(getButton(staffPage, 'Picked up'), 450);
    await staffPage.clock.fastForward(UNDO_PERIOD_MS);
    await expect.poll(listStates).toEqual(['picked_up']);
    expect(await listOtherOrders()).toEqual(expectedOrders);
  });

  await test.step('Order again only fills the cart', async () => {
    await doubleTap(getButton(page, 'Order again'), 400, submitButton);
    await expectPointerOnSubmit();
    await expect(getHeading(page, '4 items')).toBeVisible();
    expect((await fetchOrders(technician)).map(listLines)).toEqual([['1 APG031KAA', '3 DRI-083S']]);
  });
});

test('serial, replacement, kit, order and pickup survive double taps, reloads and a sign-in', async ({
  technicianPage: page,
  technician,
  staffPage,
  staff,
  backend,
}) => {
  /** Double-taps `control`, and expects `result` both before and after a reload. */
  async function takeStep(control: Locator, result: Locator) {
    await doubleTap(control, 300, result);
    await control.page().reload();
    await expect(result).toBeVisible();
  }

  await test.step('from the serial to the kit', async () => {
    const replacement = page
      .getByRole('list', { name: 'Replacements' })
      .getByRole('button', { name: /APG031KAA/ });
    await page.goto('/warranty');
    await page.getByRole('textbox', { name: /^Serial/ }).fill('AB1234CD');
    await takeStep(getButton(page, 'Check warranty'), getButton(page, 'Find replacement compressor'));
    await takeStep(getButton(page, 'Find replacement compressor'), replacement);
    await takeStep(replacement, getButton(page, 'Build change-out kit'));
    await takeStep(getButton(page, 'Build change-out kit'), getButton(page, 'Add kit to order'));
  });

  await test.step('a pick outlasts an expired session', async () => {
    const getDrier = (checked: boolean) => page.getByRole('checkbox', { name: /drier/i, checked });
    await takeStep(getDrier(true), getDrier(false));
    await technician.api.post('/auth/sign-out');
    backend.clock.offsetMs += 5 * 60_000;
    await page.reload();
    await doubleTap(getButton(page, 'Send code'), 300, page.getByLabel('Sign-in code'));
    await page.getByLabel('Sign-in code').fill(backend.readLatestCode(technician.email));
    await expect(getHeading(page, 'Nearest store with everything')).toBeVisible();
    await expect(getDrier(false)).toBeVisible();
  });

  await test.step('from the cart to the curb', async () => {
    await takeStep(getButton(page, 'Add kit to order'), getButton(page, 'Submit order'));
    await page.getByLabel('PO or job name').fill('Alvarez');
    await page.reload();
    await expect(page.getByText('All in stock at Garland')).toBeVisible();
    await takeStep(getButton(page, 'Submit order'), getButton(page, "I'm on my way"));
    await takeStep(getButton(page, "I'm on my way"), getButton(page, "I'm here"));
    await takeStep(
      getButton(page, "I'm here"),
      page.getByRole('status').filter({ hasText: "knows you're here" }),
    );
  });

  const orderIds = await backend.database
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', technician.id)
    .execute();
  expect(orderIds).toHaveLength(1);
  const orderPath = `/staff/orders/${orderIds[0]!.id}`;

  await test.step('at the counter', async () => {
    await staffPage.goto(orderPath);
    await takeStep(getButton(staffPage, 'Start preparing'), getButton(staffPage, 'Mark ready'));
    await takeStep(getButton(staffPage, 'Mark ready'), getButton(staffPage, 'Picked up'));
    await takeStep(getButton(staffPage, 'Picked up'), staffPage.getByText(/^Undo$|handed over$/));
    await expect(getHeading(page, 'Picked up at Garland')).toBeVisible();
  });

  const order = await staff.api.get<Order>(orderPath);
  expect(listLines(order)).toEqual(['1 APG031KAA', '1 CAP-455R']);
  expect(order).toMatchObject({
    poName: 'Alvarez',
    note: 'Compressor under warranty: serial AB1234CD, model NAC14030A.',
    lines: [{ warrantySerial: 'AB1234CD', lookup: { model: 'ZP31K5E-PFV-830' } }, { lookup: null }],
  });
  expect(order.history.map(({ type }) => type)).toEqual([
    'submitted',
    'on_the_way',
    'arrived',
    'preparing',
    'ready',
    'picked_up',
  ]);
});
