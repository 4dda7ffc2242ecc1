import { TEST_LOGINS } from '@coilside/dev/sampleData/testLogins';
import type { Locator, Page, Route } from '@playwright/test';
import {
  captureScreens,
  doubleTap,
  expect,
  fetchOrders,
  setOffline,
  signIn,
  submitSignIn,
  test,
} from './support';
import { expectWcagConformance } from './support/accessibility';

const MAX_TAP_COUNT = 8;

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });
const getModelField = (page: Page) => page.getByRole('textbox', { name: 'Compressor model' });
const getNoteField = (page: Page) => page.getByRole('textbox', { name: 'Note (optional)' });
const getCards = (page: Page) => page.getByRole('list', { name: 'Replacements' }).getByRole('listitem');

const measureRowTops = (page: Page) =>
  getCards(page).evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));

async function openWithOfflineCatalog(page: Page) {
  const downloads = ['snapshot', 'availability'].map((name) =>
    page.waitForResponse(`**/api/crossref/${name}`),
  );
  await page.goto('/cross-ref');
  await Promise.all(downloads.map(async (download) => (await download).finished()));
}

test('submits a first kit order from Home through a serial in at most 8 taps', async ({ page, backend }) => {
  const technician = await backend.createTechnician({ name: null });
  await signIn(page, technician);
  await page.goto('/');
  let tapCount = 0;
  async function tapControl(control: Locator) {
    tapCount += 1;
    await control.click();
  }

  await tapControl(getButton(page, /^Warranty/));
  await expect(page.getByRole('textbox', { name: /^Serial/ })).toBeFocused();
  await page.keyboard.insertText('AB1234CD');
  await tapControl(getButton(page, 'Check warranty'));
  await tapControl(getButton(page, 'Find replacement compressor'));
  await expect(getButton(page, 'Under warranty until May 1, 2032')).toContainText('ZP31K5E-PFV-830');
  await expect(getCards(page).first()).toContainText(/APG031KAA.*\$689\.00.*3 at Garland.*Open until 6 PM/);
  await tapControl(getCards(page).first());
  await expect(page.getByRole('row', { name: 'Run capacitor' })).toContainText('40 µF45 µF');
  await tapControl(getButton(page, 'Build change-out kit'));
  await tapControl(getButton(page, 'Add kit to order'));
  await tapControl(page.getByRole('textbox', { name: 'Your name' }));
  await page.keyboard.insertText('Sam Carter');
  await tapControl(getButton(page, 'Submit order'));
  await expect(getHeading(page, 'Sent to Garland')).toBeVisible();

  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const orders = await fetchOrders(technician);
  expect(orders).toMatchObject([
    { state: 'submitted', note: 'Compressor under warranty: serial AB1234CD, model NAC14030A.' },
  ]);
  expect(orders[0]!.lines.map(({ qty, partNo }) => `${qty} ${partNo}`)).toEqual([
    '1 APG031KAA',
    '1 CAP-455R',
    '1 DRI-083S',
  ]);
  expect(orders[0]!.lines[0]).toMatchObject({
    warrantySerial: 'AB1234CD',
    lookup: { model: 'ZP31K5E-PFV-830' },
  });
});

test('gives exactly the intended order with double taps, a reload at every step and a corrected kit', async ({
  page,
  technician,
  backend,
}) => {
  async function tapAndReload(control: Locator, nextControl: Locator) {
    await doubleTap(control, 300, nextControl);
    await page.reload();
    await expect(nextControl).toBeVisible();
  }
  const findButton = getButton(page, 'Find replacement compressor');
  const buildButton = getButton(page, 'Build change-out kit');
  const addButton = getButton(page, 'Add kit to order');
  const submitButton = getButton(page, 'Submit order');

  await page.goto('/warranty?serial=AB1234CD');
  await getButton(page, 'Check warranty').click();
  await submitSignIn(page, backend, technician.email);
  await tapAndReload(findButton, getCards(page).first());
  await tapAndReload(getButton(page, 'ZP31K6E-PFV-830'), buildButton);
  await tapAndReload(buildButton, addButton);
  await tapAndReload(addButton, submitButton);

  await page.goto('/warranty?serial=AB1234CD');
  for (const control of [findButton, getButton(page, 'APG031KAA'), buildButton, addButton])
    await control.click();
  await tapAndReload(page.getByRole('dialog').getByRole('button', { name: /^Replace/ }), submitButton);
  await doubleTap(submitButton, 300, getButton(page, "I'm on my way"));

  await expect(getHeading(page, 'Sent to Garland')).toBeVisible();
  const lines = ['APG031KAA', 'CAP-455R', 'DRI-083S'].map((partNo) => ({ partNo, qty: 1 }));
  expect(await fetchOrders(technician)).toMatchObject([
    { state: 'submitted', note: 'Compressor under warranty: serial AB1234CD, model NAC14030A.', lines },
  ]);
});

test('asks for the voltage of a misread code, and reopens the question', async ({ technicianPage: page }) => {
  await page.goto('/cross-ref');
  await getModelField(page).fill('zp31k5e-tfs');
  await getModelField(page).press('Enter');

  await expect(getHeading(page, 'Which voltage is it?')).toBeVisible();
  await expect(getButton(page, /ZP31K5E-TF/)).toHaveText([/200-230 V.*TF5/, /460 V.*TFD/, /575 V.*TFE/]);
  await expect(getCards(page)).toHaveCount(0);

  await getButton(page, /^460 V/).click();
  await expect(getCards(page)).toHaveText([/ZP31K5E-TFD-830.*460 V/]);

  await getButton(page, 'Change answers').click();
  await expect(getButton(page, /^460 V/)).toContainText('Your last answer');
  await getButton(page, /^575 V/).click();
  await expect(getHeading(page, 'No match within 10%')).toBeVisible();

  await getButton(page, 'Change answers').click();
  await getButton(page, 'None of these: my plate reads as typed').click();
  await expect(getHeading(page, 'Which voltage is it?')).toBeVisible();
  await expect(getButton(page, 'my plate reads as typed')).toBeHidden();
  await getButton(page, 'Edit model number').click();
  await expect(getModelField(page)).toHaveValue('ZP31K5E-TFS');
});

test('keeps answers through a reload, Back, a restart and Change answers', async ({
  technicianPage: page,
}) => {
  const checkedRadios = page.getByRole('radio', { checked: true });
  async function lookUpAfterRestart(model: string) {
    await page.goto('/cross-ref');
    await getModelField(page).fill(model);
    await getModelField(page).press('Enter');
  }

  await lookUpAfterRestart('ZR34K5E');
  await getButton(page, 'left to answer').click();
  await expect(page.getByRole('alert').first()).toBeInViewport();
  await expect(checkedRadios).toHaveCount(0);
  await getRadio(page, '208-230 V').click();
  await page.reload();
  await expect(checkedRadios).toHaveText(['208-230 V']);
  await lookUpAfterRestart('zr34 k5e');
  await expect(checkedRadios).toHaveText(['208-230 V']);

  for (const radio of await getRadio(page, /^(Single-phase|R-22)$/).all()) await radio.click();
  await getButton(page, 'Show replacements').click();
  const danfossCard = getCards(page).filter({ hasText: 'HRM034U1LP6' });
  await expect(danfossCard).toBeVisible();
  await getButton(page, 'Refrigerant: R-22').click();
  // A keyboard reduces the window's height, which must not close the sheet.
  await page.setViewportSize({ width: 390, height: 560 });
  await getRadio(page, 'R-407C').click();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(getButton(page, 'not rated for R-407C')).toBeVisible();
  await expect(danfossCard).toHaveCount(0);

  await getButton(page, 'Back').click();
  await getModelField(page).press('Enter');
  await getButton(page, 'Change answers').click();
  await expect(checkedRadios).toHaveText(['208-230 V', 'Single-phase', 'R-407C']);
  await getButton(page, 'Show replacements').click();
  await expect(getButton(page, 'Refrigerant: R-407C')).toBeVisible();

  await lookUpAfterRestart('ZR34K5E');
  await getButton(page, 'Start over').click();
  await expect(getButton(page, 'left to answer')).toBeVisible();
  await expect(checkedRadios).toHaveCount(0);
});

test('applies a unit and its warranty only to its own compressor', async ({
  technicianPage: page,
  backend,
}) => {
  const main = page.getByRole('main');
  await page.goto('/warranty?serial=AB1234CD&model=NGF96080A');
  await expect(main).toContainText('This serial is on record for NAC14030A, not NGF96080A');
  await getButton(page, 'Find replacement compressor').click();
  await expect(main).toContainText(/From unit NAC14030A.*A\/C only.*Under warranty/);
  const unitUrl = page.url();

  await getButton(page, 'Edit model number').click();
  await expect(main).toContainText('From unit NAC14030A');
  await getModelField(page).fill('zp 31 k5e');
  await expect(main).not.toContainText('From unit');
  await getModelField(page).press('Enter');
  await expect(getButton(page, 'left to answer')).toBeVisible();

  await page.goto('/cross-ref');
  await getButton(page, /^ZP31K5E-PFV-830/).click();
  await expect(getButton(page, 'System: A/C or heat pump?')).toBeVisible();
  await expect(main).not.toContainText(/From unit|Under warranty/);

  await getButton(page, 'Phase: 1 phase').click();
  await getRadio(page, 'Three-phase').click();
  await expect(main).toContainText('is single-phase, but you gave three-phase');

  const otherId = await backend.getProductId('ZP54K5E-PFV-830');
  await page.goto(unitUrl.replace('results', `kit/${otherId}`).replace('ZP31K5E', 'ZP54K5E'));
  await expect(page.getByRole('checkbox', { name: /^Compressor/ })).toBeVisible();
  await expect(main).not.toContainText('under warranty');
});

test('regrades the matches with each measurement, and sends them with the order', async ({
  technicianPage: page,
  technician,
}) => {
  await page.goto('/cross-ref/results?model=ZP31K5E-PFV');
  await getButton(page, 'Check the fit').click();
  await page.getByRole('checkbox', { name: '7/8' }).click();
  await getButton(page, 'Clearance: Add').click();
  await page.getByRole('textbox', { name: 'Clearance' }).fill('1');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a clearance from 4 to 200 in');
  await page.getByRole('textbox', { name: 'Clearance' }).fill('22,5');
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL(/clearanceIn=22.5/);

  await page.goBack();
  await expect(getButton(page, '2 measured')).toBeVisible();
  await getButton(page, 'ZP31K6E-PFV-830').click();
  await expect(page.getByRole('row', { name: /^Suction/ })).toContainText(/7\/8 in.*3\/4 in/);
  await expect(getButton(page, /2 at Irving/)).toBeInViewport();
  await expect(getButton(page, 'Add to order')).toBeInViewport();
  await getButton(page, 'Add to order').click();
  await getButton(page, 'View cart').click();
  await getButton(page, 'Save draft').click();
  await expect
    .poll(() => fetchOrders(technician))
    .toMatchObject([{ lines: [{ lookup: { model: 'ZP31K5E-PFV', suctionIn: 0.875, clearanceIn: 22.5 } }] }]);
});

test('shows a guest the matches, and price and stock after sign-in', async ({ page, backend }) => {
  await page.goto('/cross-ref/results?model=ZP31K5E-PFV');
  const card = getCards(page).filter({ hasText: 'APG031KAA' });
  await expect(card).toContainText('Fits with changes');
  await expect(page.getByRole('main')).not.toContainText(/\$|at Garland|Out of stock/);
  await getButton(page, 'look-alikes ruled out').click();
  await expect(page.getByText('Two-stage; yours is single-stage')).toBeVisible();

  await getButton(page, 'Sign in for price and stock').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(TEST_LOGINS.technician.email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(backend.readLatestCode(TEST_LOGINS.technician.email));
  await expect(getCards(page).first()).toContainText(/APG031KAA.*\$689\.00.*3 at Garland/);
});

test("answers a first-time lookup from the device, then applies the server's answer in place", async ({
  technicianPage: page,
  backend,
}) => {
  await openWithOfflineCatalog(page);
  await setOffline(page, true);

  await getModelField(page).fill('zr34k5e-p');
  await expect(page.getByRole('list', { name: 'What the model number means' })).toContainText(
    /34K34,000\sBtu\/h.*Single\sphase/s,
  );
  await getModelField(page).fill('zp31k5e-tfs');
  await getModelField(page).press('Enter');
  await getButton(page, /^460 V/).click();
  await expect(page.getByRole('status')).toHaveText(
    /You're offline\. Stock as of \d+:\d+ [AP]MCatalog saved .* ago/,
  );
  await expect(getCards(page)).toHaveText([/ZP31K5E-TFD-830.*\$\d+.*\d at /]);
  await getCards(page).first().click();
  await expect(page.getByRole('table', { name: 'Original and replacement' })).toContainText('460 V');
  for (let index = 0; index < 2; index++) await getButton(page, 'Back').click();

  const productId = await backend.getProductId('APG031KAA');
  await backend.database
    .updateTable('products')
    .set({ discontinued: true })
    .where('id', '=', productId)
    .execute();
  await backend.database
    .updateTable('inventory')
    .set({ onHand: 0 })
    .where('productId', '=', productId)
    .execute();
  const heldRequest = new Promise<Route>(
    (resolve) => void page.route('**/api/crossref?model=ZP31K5E-PFV*', resolve, { times: 1 }),
  );
  await setOffline(page, false);
  await getModelField(page).fill('ZP31K5E-PFV');
  await getModelField(page).press('Enter');
  await expect(getCards(page).first()).toContainText(/Best nearby.*APG031KAA/);
  await expect(getButton(page, 'look-alikes ruled out')).toBeVisible();
  const expectedTops = await measureRowTops(page);

  await (await heldRequest).continue();
  await expect(getButton(page, /APG031KAA.*Ruled out/)).toBeDisabled();
  expect(await measureRowTops(page)).toEqual(expectedTops);
  await getButton(page, 'Sort again').click();
  await expect(getCards(page).filter({ hasText: 'APG031KAA' })).toHaveCount(0);
});

test('shows three matches on a short phone, and moves none when the server adds a line to each', async ({
  technicianPage: page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openWithOfflineCatalog(page);
  const heldRequest = new Promise<Route>(
    (resolve) => void page.route('**/api/crossref?model=ZP31K5E-PFV*', resolve, { times: 1 }),
  );
  await getModelField(page).fill('ZP31K5E-PFV');
  await getModelField(page).press('Enter');
  await expect(getButton(page, 'look-alikes ruled out')).toBeVisible();
  await expect(getCards(page)).toHaveCount(4);
  await expect(getCards(page).nth(2)).toBeInViewport();
  const expectedTops = await measureRowTops(page);

  const route = await heldRequest;
  const json = await (await route.fetch()).json();
  for (const match of json.matches) for (const stock of match.inventory) stock.reserved = 1;
  await route.fulfill({ json });
  await expect(getCards(page).first()).toContainText(/1\sreserved/);
  expect(await measureRowTops(page)).toEqual(expectedTops);
  await captureScreens(page, 'crossref-short-phone');

  await getButton(page, /^What we match on: R-410A · 208-230\sV/).click();
  await expect(getButton(page, /^Voltage/)).toBeVisible();
});

test('searches by specs after an unknown model, and explains an empty result', async ({
  technicianPage: page,
}) => {
  await page.goto('/cross-ref/results?model=QQ999');
  await expect(getButton(page, 'left to answer')).toBeVisible();
  await getButton(page, 'None of these').click();
  await getButton(page, 'Search by specs').click();
  await getButton(page, 'Find replacements').click();
  await expect(page.getByRole('alert')).toHaveCount(5);

  await getRadio(page, 'A/C').click();
  await getButton(page, 'Refrigerant in it now').click();
  await getRadio(page, 'R-410A').click();
  await getRadio(page, '208-230 V · 1 ph').click();
  await page.reload();
  await getRadio(page, 'Single-stage').click();
  await getRadio(page, '2.5 ton').click();
  await getButton(page, 'Find replacements').click();
  await expect(getHeading(page, '30,000 Btu/h A/C')).toBeVisible();
  await expect(getCards(page).filter({ hasText: 'APG031KAA' })).toContainText('31,500 Btu/h');

  await getButton(page, 'Edit specs').click();
  await getRadio(page, '575 V · 3 ph').click();
  await getButton(page, 'Find replacements').click();
  await expect(page.getByText('This catalog has no 575 V three-phase R-410A')).toBeVisible();
  await expect(getButton(page, 'Call Garland')).toBeVisible();
});

test('keeps the kit picks through a sign-in, notes a missing part and never doubles a kit', async ({
  page,
  technician,
  backend,
}) => {
  await backend.database
    .updateTable('products')
    .set({ category: null, description: 'Shop towels' })
    .where('category', '=', 'acid_test')
    .execute();
  await page.goto(`/cross-ref/kit/${await backend.getProductId('ZP31K6E-PFV-830')}?model=ZP31K5E-PFV`);
  await getButton(page, 'Pick 2 sizes first').click();
  await expect(page.getByRole('alert').first()).toBeInViewport();
  await getRadio(page, '5 µF fan').click();
  await getButton(page, 'What size is the liquid line?').click();
  await getRadio(page, '3/8 in sweat').click();
  await page.reload();
  await getButton(page, /^Sign in$/).click();
  await submitSignIn(page, backend, technician.email);
  await expect(getHeading(page, 'Nearest store with everything')).toBeVisible();
  await page.getByRole('switch', { name: 'It was a burnout' }).click();
  await page.getByRole('checkbox', { name: /^Suction drier/ }).click();
  await getButton(page, 'Add kit to order').click();
  await expect(getNoteField(page)).toHaveValue('Please add: acid test kit.');
  await expect(page.getByRole('main')).toContainText('Pick up at Irving');

  await getButton(page, 'Back').click();
  await getButton(page, 'Change store').click();
  await expect(getRadio(page, /^Garland/)).toContainText('No compressor');
  await getRadio(page, /^Fort Worth/).click();
  await expect(page.getByRole('main')).toContainText('Stock as of');
  await getButton(page, 'Add kit to order').click();
  await getButton(page, "Don't add them again").click();
  await expect(getHeading(page, '3 items')).toBeVisible();
  await expect(getNoteField(page)).toHaveValue('Please add: acid test kit.');
  await expect(page.getByRole('main')).toContainText('Pick up at Fort Worth');
});

test.describe('wide window', () => {
  test.use({ viewport: { width: 900, height: 800 }, permissions: ['clipboard-read', 'clipboard-write'] });

  test('shows the comparison beside the list, and shares it', async ({ technicianPage: page }) => {
    await page.goto('/cross-ref/results?model=ZP31K5E-PFV-830');
    await expect(page.getByRole('table')).toContainText('APG031KAA');
    await expectWcagConformance(page);
    await getButton(page, 'Sort replacements').click();
    await getRadio(page, /^Best fit/).click();
    await expect(getCards(page).first()).toContainText(/Same model.*Out of stock/);

    await getButton(page, 'HRH032U1LP6').click();
    await expect(page.getByRole('row', { name: /^Oil/ })).toContainText('POEPVE');
    await expect(getCards(page)).toHaveCount(4);
    await getButton(page, 'Share').click();
    await expect(page.getByText('Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Oil: POE → PVE');
  });
});
