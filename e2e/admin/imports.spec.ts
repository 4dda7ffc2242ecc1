import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import ExcelJS from 'exceljs';
import { captureScreens, clickButton, doubleTap, expect, submitSignIn } from '../support';
import { signInToAdmin, test } from './fixtures';
import { expectAccessible } from './pageStates';
import { IMPORT_WAIT } from './uploads';

const STORES_CSV = `Branch,Branch Name,Addr,Town,ST,Postal,Y,X,Tel
GAR,Garland,100 Main St,Garland,TX,75040,32.9126,-96.6389,972-555-0100
`;
const PRODUCTS_CSV =
  'ITEM_NO;DESC;LIST\nCAP-455R;Dual run capacitor 45/5 µF;18,50\nCON-130;Contactor 30 A;12,25\n';
const COMPRESSOR_ROWS = [
  ['SKU', 'Mfr', 'Mfr Model', 'Gas'],
  ['ZP31K5E-PFV-830', 'Copeland', 'ZP31K5E-PFV', 'R-410A'],
];
const STOCK_CSV = 'ITEM_NO,QTY_OH,AVG_COST\nCAP-455R,18,4.10\nZP31K5E-PFV-830,2,610\n=CMD(),3,1\n';
const ACCOUNTS_CSV = 'Cust,Customer,E-mail\n204817,Lakeside Air,sam@example.com\n';

async function uploadFile(page: Page, kind: string, name: string, content: string | Buffer) {
  await page.getByRole('link', { name: /^Import (a|another) file$/ }).click();
  await page.getByLabel('What the file holds').selectOption(kind);
  await page
    .getByLabel('File', { exact: true })
    .setInputFiles({ name, mimeType: '', buffer: Buffer.from(content) });
  await clickButton(page, 'Upload and continue');
}

/** Each value is a header of the file, or `{ constant }`. */
async function matchColumns(page: Page, sourcesByLabel: Record<string, string | { constant: string }>) {
  for (const [label, source] of Object.entries(sourcesByLabel)) {
    const isHeader = typeof source === 'string';
    await page
      .getByRole('combobox', { name: label, exact: true })
      .selectOption({ label: isHeader ? source : 'Same for every row' }, IMPORT_WAIT);
    if (!isHeader) await page.getByLabel(`${label} for every row`).fill(source.constant);
  }
}

async function confirmImport(page: Page, rowText: string) {
  await page.getByRole('button', { name: `Continue with ${rowText}` }).click(IMPORT_WAIT);
  await clickButton(page, `Import ${rowText}`);
  await expect(page.getByText(/^Imported on/)).toBeVisible(IMPORT_WAIT);
}

test.describe('with an empty database', () => {
  test.use({ hasSampleData: false });

  test('a manager loads exports with foreign headers, and a technician orders', async ({
    page,
    backend,
    openPage,
  }) => {
    test.slow();
    await backend.database.insertInto('managers').values({ email: 'erin@example.com' }).execute();
    await page.goto('/admin/imports');
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expectAccessible(page, 'sign-in');
    await signInToAdmin(page, backend, 'erin@example.com');
    await expect(page.getByText('Before the first order')).toBeVisible();
    await captureScreens(page, 'admin-first-imports');

    await test.step('stores, with constants', async () => {
      await uploadFile(page, 'Stores', 'branches.csv', STORES_CSV);
      await matchColumns(page, { 'Store code': 'Branch', Name: 'Branch Name', Street: 'Addr', City: 'Town' });
      await captureScreens(page, 'admin-unmatched');
      await matchColumns(page, {
        State: 'ST',
        ZIP: 'Postal',
        Latitude: 'Y',
        Longitude: 'X',
        Phone: 'Tel',
        'Time zone': { constant: 'America/Chicago' },
        Curbside: { constant: 'yes' },
      });
      await confirmImport(page, '1 row');
    });

    await test.step('products, in a Windows encoding', async () => {
      await uploadFile(page, 'Products', 'items.csv', Buffer.from(PRODUCTS_CSV, 'latin1'));
      await expect(page.getByRole('alert')).toContainText('Choose Windows as the text encoding', IMPORT_WAIT);
      await captureScreens(page, 'admin-refusal');
      await page.getByLabel('Text encoding').selectOption('Windows');
      await matchColumns(page, { 'Part number': 'ITEM_NO', Description: 'DESC', 'List price': 'LIST' });
      await confirmImport(page, '2 rows');
    });

    await test.step('compressors, from a workbook', async () => {
      const workbook = new ExcelJS.Workbook();
      workbook.addWorksheet('Items').addRows(COMPRESSOR_ROWS);
      await uploadFile(
        page,
        'Compressors',
        'compressors.xlsx',
        Buffer.from(await workbook.xlsx.writeBuffer()),
      );
      await matchColumns(page, {
        'Part number': 'SKU',
        Brand: 'Mfr',
        Model: 'Mfr Model',
        Refrigerant: 'Gas',
      });
      await confirmImport(page, '1 row');
    });

    await test.step('stock, with its count time and a skipped row', async () => {
      await uploadFile(page, 'Stock', 'garland.csv', STOCK_CSV);
      await expect(page.getByText('Enter the date and time of the count')).toBeVisible();
      await page.getByLabel('Counted at').fill('2026-01-07T14:30');
      await clickButton(page, 'Upload and continue');
      await matchColumns(page, {
        'Part number': 'ITEM_NO',
        'On hand': 'QTY_OH',
        'Store code': 'Same for every row',
      });
      await page.getByLabel('Store code for every row').selectOption('Garland (GAR)');
      await expect(page.getByText('1 invalid row will be skipped')).toBeVisible(IMPORT_WAIT);
      await captureScreens(page, 'admin-stock');
      await page.reload();
      const download = page.waitForEvent('download');
      await clickButton(page, 'Download');
      expect(await readFile(await (await download).path(), 'utf8')).toContain("'=CMD()");

      // The second click lands on "Import 2 rows".
      const importButton = page.getByRole('button', { name: 'Import 2 rows' });
      await doubleTap(page.getByRole('button', { name: 'Continue with 2 rows' }), 200, importButton);
      await expectAccessible(page, 'import-confirm');
      expect(await backend.database.selectFrom('inventory').selectAll().execute()).toEqual([]);
      await page.getByLabel('Remember these columns as').fill('Garland');
      await importButton.click();
      await expect(page.getByText(/^Imported on/)).toBeVisible(IMPORT_WAIT);
      await expectAccessible(page, 'import-result');
    });

    await test.step('accounts, with the page left during the import', async () => {
      await uploadFile(page, 'Accounts', 'customers.csv', ACCOUNTS_CSV);
      await matchColumns(page, { 'Account number': 'Cust', Name: 'Customer', 'Contact email': 'E-mail' });
      await page.getByRole('button', { name: 'Continue with 1 row' }).click(IMPORT_WAIT);
      await clickButton(page, 'Import 1 row');
      await expect(page.getByText('Ready to import')).toBeHidden();
      await captureScreens(page, 'admin-importing');
      await page.goto('/admin/imports');
      await expect(page.getByRole('cell', { name: 'Imported', exact: true })).toHaveCount(5, IMPORT_WAIT);
      await expect(page.getByRole('table', { name: 'Mappings' })).toContainText('Store code is always GAR');
      await captureScreens(page, 'admin-history');
    });

    await test.step('a technician orders', async () => {
      const phone = await openPage({ viewport: { width: 390, height: 844 } });
      await phone.goto(`/parts/${await backend.getProductId('CAP-455R')}`);
      await phone
        .getByRole('button', { name: /^Sign in/ })
        .first()
        .click();
      await submitSignIn(phone, backend, 'sam@example.com');
      await phone.getByRole('radio', { name: 'Lakeside Air' }).click();
      await clickButton(phone, 'Continue');
      await clickButton(phone, 'Add to order');
      await clickButton(phone, 'View cart');
      await phone.getByRole('textbox', { name: 'Your name' }).fill('Sam Carter');
      await clickButton(phone, 'Submit order');
      await expect
        .poll(() => backend.database.selectFrom('orderLines').select(['qty', 'unitPriceCents']).execute())
        .toEqual([{ qty: 1, unitPriceCents: 1850 }]);
    });
  });
});

test('an import refuses a wrong file, and asks for the PDFs that its rows name', async ({
  managerPage: page,
  backend,
}) => {
  test.slow();
  const pdf = Buffer.from('%PDF-1.4\nWiring');
  await page.goto('/admin/imports');
  await uploadFile(page, 'Documents', 'manuals.csv', pdf);
  await expect(page.getByRole('alert')).toHaveText(
    'The file type is pdf. Save it as CSV, TSV or unprotected xlsx.',
  );

  const buffer = Buffer.from(
    'title,type,model_nos,file_path\nQuokka wiring,wiring,NAC14030A,manuals\\wiring.pdf\nQuokka specs,spec,NAC14030A,specs.pdf\n',
  );
  await page.getByLabel('File', { exact: true }).setInputFiles({ name: 'manuals.csv', mimeType: '', buffer });
  await clickButton(page, 'Upload and continue');
  const fileChooser = page.waitForEvent('filechooser', IMPORT_WAIT);
  await page.getByRole('button', { name: 'Add files' }).click(IMPORT_WAIT);
  await (
    await fileChooser
  ).setFiles([
    { name: 'Wiring.pdf', mimeType: '', buffer: pdf },
    { name: 'specs.pdf', mimeType: '', buffer },
  ]);
  await expect(page.getByRole('heading', { name: '1 file to add' })).toBeVisible(IMPORT_WAIT);
  await expect(page.getByRole('alert')).toHaveText('specs.pdf: The file is not a PDF, or it is damaged.');
  await expectAccessible(page, 'import-attachments');
  await confirmImport(page, '1 row');
  expect(await backend.guestApi.get('/documents?q=Quokka')).toMatchObject({
    items: [{ title: 'Quokka wiring' }],
  });
});
