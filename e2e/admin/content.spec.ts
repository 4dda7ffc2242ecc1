import { join } from 'node:path';
import { clickButton, doubleTap, dropNextResponse, expect } from '../support';
import { test } from './fixtures';
import { expectAccessible } from './pageStates';

const IMAGE_PATH = join(import.meta.dirname, '../../app/assets/icon.png');

test('a published promotion costs a technician what its preview showed', async ({
  managerPage: page,
  backend,
}) => {
  const technician = await backend.createTechnician();
  const preview = page.getByRole('group', { name: 'Phone preview' });
  await page.goto('/admin/promotions/new');
  await page.getByLabel('Title').fill('Capacitor week');
  await page.getByLabel('Message').fill('No code needed.');
  await page.getByLabel('Discount').fill('17.5%');
  await clickButton(page, 'Publish');
  await expect(page.getByText('Add the parts that get this discount')).toBeVisible();

  await page.getByRole('combobox', { name: 'Add a part' }).fill('CAP-455R');
  await page
    .getByRole('option', { name: /^CAP-455R/ })
    .first()
    .click();
  await expect(page.getByText('Add the parts that get this discount')).toBeHidden();
  await page.getByRole('combobox', { name: 'Preview as account' }).fill('Lakeside');
  await page.getByRole('option', { name: /Lakeside Air/ }).click();
  await page.getByRole('button', { name: /^Stores/ }).click();
  await page.getByRole('option', { name: 'Garland' }).click();
  await page.keyboard.press('Escape');
  await page.locator('input[type=file]').setInputFiles(IMAGE_PATH);
  await expect(preview.locator('img')).toBeVisible();
  await expectAccessible(page, 'promotion-new');
  await doubleTap(page.getByRole('button', { name: 'Publish' }));
  await expect(page.getByText('All changes saved')).toBeVisible();

  const { items } = await technician.api.get('/promotions');
  expect(items.filter(({ title }) => title === 'Capacitor week')).toMatchObject([
    { storeIds: [technician.defaultStoreId], imageUrl: await preview.locator('img').getAttribute('src') },
  ]);
  const { offer } = await technician.api.get(`/products/${await backend.getProductId('CAP-455R')}`);
  await page.getByRole('combobox', { name: 'Preview as account' }).click();
  await page.getByRole('option', { name: /Lakeside Air/ }).click();
  await expect(preview).toContainText(
    [offer.priceCents, offer.regularPriceCents].map((cents) => `$${(cents / 100).toFixed(2)}`).join(''),
  );

  await page.getByLabel('Add a category').selectOption('contactor');
  await expect(page.getByRole('table', { name: 'Parts' })).toContainText('CON-130');
  await doubleTap(page.getByRole('button', { name: 'Unpublish' }));
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  expect((await technician.api.get('/promotions')).items).toHaveLength(items.length - 1);
});

test("a stale store edit keeps its input and the other manager's change", async ({
  managerPage: page,
  backend,
  manager,
  allowProblem,
}) => {
  const path = `/admin/stores/${await backend.getStoreId('GAR')}`;
  const editElsewhere = async (changes: object) =>
    manager.api.put(path, { ...(await manager.api.get(path)), ...changes });
  const waitForSave = () =>
    page.waitForResponse((response) => response.request().method() === 'PUT' && response.ok());
  async function saveTwice() {
    await clickButton(page, 'Save');
    await expect(page.getByText('Not saved: someone else')).toBeVisible();
    await Promise.all([waitForSave(), clickButton(page, 'Save')]);
    await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
  }
  await page.goto(path);
  await page.getByRole('switch', { name: 'Saturday' }).uncheck();
  await page.getByLabel('Sunday closes').fill('05:00');
  await clickButton(page, 'Save');
  await expect(page.getByText('Close later than you open')).toBeVisible();
  await expectAccessible(page, 'store-invalid');
  await page.getByLabel('Sunday closes').fill('00:00');
  await expect(page.getByText('Close later than you open')).toBeHidden();
  const { hours } = await editElsewhere({ phone: '972-555-0177' });
  await saveTwice();
  expect(await manager.api.get(path)).toMatchObject({
    phone: '972-555-0177',
    hours: [{ day: 0, close: '24:00' }, ...hours.slice(1, -1)],
  });

  await page.getByLabel('Elevation').fill('5,280');
  await editElsewhere({ hours: hours.slice(1) });
  await saveTwice();
  expect(await manager.api.get(path)).toMatchObject({ elevationFt: 5280, hours: hours.slice(1) });

  allowProblem(/ERR_CONNECTION_RESET/);
  await page.getByLabel('Elevation').fill('600');
  await dropNextResponse(page, path);
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The server did not answer');
  await Promise.all([waitForSave(), clickButton(page, 'Save')]);
  await expect(page.getByRole('alert')).toBeHidden();

  await clickButton(page, 'Add a closure');
  await page.getByLabel('Date').fill('2026-01-09');
  await page.getByLabel('Closed for').fill('Ice storm');
  await page.getByRole('switch', { name: /^Open for part/ }).check();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('row', { name: /Ice storm/ })).toContainText('Garland7 AM – 12 PM');
});

test('uploads a document for a product, and refuses a file that is no PDF', async ({
  managerPage: page,
  backend,
}) => {
  const productId = await backend.getProductId('CON-130');
  const chooseFile = (content: string) =>
    page
      .locator('input[type=file]')
      .setInputFiles({ name: 'Coil_wiring.pdf', mimeType: 'application/pdf', buffer: Buffer.from(content) });
  await page.goto(`/admin/catalog/products/${productId}`);
  await clickButton(page, 'Upload a document');
  await chooseFile('<html></html>');
  await expect(page.getByRole('alert')).toContainText('a PDF');
  await chooseFile('%PDF-1.4\n%%EOF\n');
  await expect(page.getByLabel('Title')).toHaveValue('Coil wiring');
  await doubleTap(page.getByRole('button', { name: 'Save' }));
  await expect(page.getByRole('link', { name: 'Coil wiring' })).toHaveCount(1);
  const { documents } = await backend.guestApi.get(`/products/${productId}`);
  expect(documents).toContainEqual(expect.objectContaining({ title: 'Coil wiring' }));
});
