import { TEST_LOGINS } from '@coilside/dev/sampleData/testLogins';
import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { expect, fetchOrders, setOffline, signIn, test } from './support';

const MAX_TAP_COUNT = 8;

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });
const getModelField = (page: Page) => page.getByRole('textbox', { name: 'Compressor model' });
const getNoteField = (page: Page) => page.getByRole('textbox', { name: 'Note (optional)' });
const getCards = (page: Page) => page.getByRole('list', { name: 'Replacements' }).getByRole('listitem');

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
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
  await expect(getCards(page).first()).toContainText(/APG031KAA\$689\.00.*3 at Garland.*Open until 6 PM/);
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
});

test('asks for the voltage of a damaged code, and reopens the question', async ({ technicianPage: page }) => {
  await page.goto('/cross-ref');
  await getModelField(page).fill('zp31k5e-tfs');
  await getModelField(page).press('Enter');

  await expect(getHeading(page, 'Which voltage is it?')).toBeVisible();
  await expect(getButton(page, /ZP31K5E-TF/)).toHaveText([/200-230 V.*TF5/, /460 V.*TFD/, /575 V.*TFE/]);
  await expect(getCards(page)).toHaveCount(0);

  await getButton(page, /^460 V/).click();
  await expect(getCards(page)).toHaveText([/ZP31K5E-TFD-830.*460 V/]);

  await getButton(page, 'Change answers').click();
  await getButton(page, /^575 V/).click();
  await expect(getHeading(page, 'No safe replacement found')).toBeVisible();

  await getButton(page, 'Change answers').click();
  await getButton(page, 'None of these').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Edit model number' }).click();
  await expect(getModelField(page)).toHaveValue('ZP31K5E-TFS');
});

test('asks all questions on one screen, then changes the refrigerant', async ({ technicianPage: page }) => {
  await page.goto('/cross-ref/results?model=ZR34K5E');
  await expect(getButton(page, 'left to answer')).toBeDisabled();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  for (const radio of await getRadio(page, /^(208-230 V|Single-phase|R-22)$/).all()) await radio.click();
  await getButton(page, 'Show replacements').click();
  const danfossCard = getCards(page).filter({ hasText: 'HRM034U1LP6' });
  await expect(danfossCard).toBeVisible();

  await getButton(page, 'Refrigerant').click();
  await getRadio(page, 'R-407C').click();
  await expect(getButton(page, 'not rated for R-407C')).toBeVisible();
  await expect(danfossCard).toHaveCount(0);
});

test('shows a guest the matches, and price and stock after sign-in', async ({ page, backend }) => {
  await page.goto('/cross-ref/results?model=ZP31K5E-PFV');
  const card = getCards(page).filter({ hasText: 'APG031KAA' });
  await expect(card).toContainText('Fits with changes');
  await expect(page.getByRole('main')).not.toContainText(/\$|at Garland|Out of stock/);
  await getButton(page, 'look-alikes ruled out').click();
  await expect(page.getByText('Two-stage; yours is single-stage')).toBeVisible();

  await card.getByRole('button', { name: 'Sign in for price and stock' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(TEST_LOGINS.technician.email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(backend.readLatestCode(TEST_LOGINS.technician.email));
  await expect(card).toContainText(/\$689\.00.*3 at Garland/);
});

test('decodes offline, and marks a recent lookup as cached', async ({ technicianPage: page }) => {
  await page.goto('/cross-ref?model=ZP31K5E-PFV');
  await getButton(page, 'Find replacements').click();
  await expect(getCards(page).first()).toContainText('Your price');
  await getButton(page, 'Back').click();
  await setOffline(page, true);

  await getModelField(page).fill('zr34k5e-p');
  await expect(page.getByRole('list', { name: 'What the model number means' })).toContainText(
    /34K34,000\sBtu\/h.*Single\sphase/s,
  );
  await expect(getButton(page, /ZR34K5E-P\s?FV/)).toContainText('208-230 V · 1 ph');

  await getButton(page, /^ZP31K5E-PFV/).click();
  await expect(page.getByRole('main')).toContainText("You're offline");
  await expect(getCards(page).first()).toContainText(/Last price.*3 at Garland.*Stock as of/);
  await expect(getButton(page, 'Call Garland')).toBeVisible();
});

test('searches by specs after an unknown model, and explains an empty result', async ({
  technicianPage: page,
}) => {
  await page.goto('/cross-ref/results?model=QQ999');
  await getButton(page, 'Search by specs').click();
  await getButton(page, 'Find replacements').click();
  await expect(page.getByRole('alert')).toHaveCount(4);

  await getRadio(page, 'A/C').click();
  await getButton(page, 'Refrigerant in it now').click();
  await getRadio(page, 'R-410A').click();
  await getRadio(page, '208-230 V · 1 ph').click();
  await getRadio(page, '2.5 ton').click();
  await getButton(page, 'Find replacements').click();
  await expect(getHeading(page, '30,000 Btu/h A/C')).toBeVisible();
  await expect(getCards(page).filter({ hasText: 'APG031KAA' })).toContainText(
    /Matched by specs.*\+5% capacity/,
  );

  await getButton(page, 'Edit specs').click();
  await getRadio(page, '575 V · 3 ph').click();
  await getButton(page, 'Find replacements').click();
  await expect(page.getByText('This catalog has no 575 V three-phase R-410A')).toBeVisible();
  await expect(getButton(page, 'Call Garland')).toBeVisible();
});

test('requires the kit picks, notes a missing part and never doubles a kit', async ({
  technicianPage: page,
  backend,
}) => {
  await backend.database
    .updateTable('products')
    .set({ category: null })
    .where('category', '=', 'acid_test')
    .execute();
  await page.goto(`/cross-ref/kit/${await backend.getProductId('ZP31K6E-PFV-830')}?model=ZP31K5E-PFV`);
  await expect(getButton(page, 'Pick 2 sizes first')).toBeDisabled();
  await getRadio(page, '5 µF fan').click();
  await getButton(page, 'What size is the liquid line?').click();
  await getRadio(page, '3/8 in sweat').click();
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
    await expectAccessible(page);
    await getRadio(page, 'Best fit').click();
    await expect(getCards(page).first()).toContainText(/Same model.*Out of stock/);

    await getButton(page, 'HRH032U1LP6').click();
    await expect(page.getByRole('row', { name: /^Oil/ })).toContainText('POEPVE');
    await expect(getCards(page)).toHaveCount(4);
    await getButton(page, 'Share').click();
    await expect(page.getByText('Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Oil: POE → PVE');
  });
});
