import { expect, it } from 'vitest';
import { useAdminCli } from '../support/adminCli';
import { createWorkbook, useImportFixture } from '../support/importFixture';

const fixture = useImportFixture();
const runAdmin = useAdminCli(fixture);
const { importContent, selectRows, writeInputFile } = fixture;
const EXPORT_CSV = 'Item list\n\nItem #,Text,Make\nZP31,Scroll,?\n';
const MAPPING_ARGS = ['--map', 'Item #=part_no', '--map', 'Item #=spec:Model', '--map', 'Text=description'];

it('makes a new product a part, and keeps the kind of a stored one', async () => {
  await importContent('products', 'part_no,kind,description\nM1,model,Unit\nP1,,Drier');
  await importContent('products', 'part_no,kind,description\nM1,,Unit');
  await importContent('products', 'part_no,description\nM1,Unit\nP2,Valve');
  expect(await selectRows('SELECT kind FROM products ORDER BY part_no')).toEqual([
    ['model'],
    ['part'],
    ['part'],
  ]);
});

it('updates stored products from a file of prices, and adds none', async () => {
  await importContent('products', 'part_no,kind,description\nM1,model,Unit\nTOTAL-5,part,Valve');
  const content = 'part_no,list_price\nm1,900\nTOTAL-5,5\nNEW,1\nTotal,906';
  await expect(importContent('products', content)).rejects.toThrow(
    'line 4, column part_no, value "NEW": is not in the catalog',
  );
  expect(await importContent('products', content, { skipInvalid: true })).toMatchObject({
    changedCount: 2,
    skippedCount: 1,
    warnings: [{ line: 5 }],
  });
  expect(await selectRows('SELECT kind, description, list_price_cents FROM products ORDER BY 1')).toEqual([
    ['model', 'Unit', 90_000],
    ['part', 'Valve', 500],
  ]);
  await expect(importContent('products', 'part_no,Price\nM1,5')).rejects.toMatchObject({
    code: 'columns_missing',
  });
});

it("stores the maker's number beside the distributor's own", async () => {
  await importContent('products', 'part_no,description,Mfg Part #\nSKU-1,Pilot burner,Q3400A1024');
  await importContent('products', 'part_no,list_price\nSKU-1,40');
  expect(await selectRows('SELECT mfg_part_no FROM products')).toEqual([['Q3400A1024']]);
});

it('prefers the worksheet that can add products to one that can only update them', async () => {
  const content = await createWorkbook({
    Brands: [
      ['part_no', 'brand', 'upc'],
      ['A', 'Mars'],
    ],
    Items: [
      ['part_no', 'description'],
      ['A', 'Drier'],
    ],
  });
  expect(await importContent('products', content)).toMatchObject({ addedCount: 1 });
});

it('fills two columns from one header and others with constants, and repeats that from a saved mapping', async () => {
  await writeInputFile('items.csv', EXPORT_CSV);
  const args = ['import', 'products', 'items.csv'];
  const saveArgs = [
    ...args,
    ...MAPPING_ARGS,
    '--set',
    'brand=Copeland',
    '--set',
    'spec:Oil=POE',
    '--save-mapping',
    'ERP',
  ];
  await runAdmin([...saveArgs, '--dry-run']);
  expect(await runAdmin([...args, '--mapping', 'erp'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('"mappings list"'),
  });
  expect(await runAdmin(saveArgs)).toMatchObject({ exitCode: 0 });

  await writeInputFile('items.csv', EXPORT_CSV.replace('ZP31', 'HRH031'));
  await runAdmin([...args, '--mapping', 'erp', '--set', 'brand=Danfoss']);
  expect(await selectRows('SELECT part_no, brand, specs FROM products ORDER BY id')).toEqual([
    ['ZP31', 'Copeland', { Model: 'ZP31', Oil: 'POE' }],
    ['HRH031', 'Danfoss', { Model: 'HRH031', Oil: 'POE' }],
  ]);
  expect((await runAdmin(['mappings', 'list'])).stdout).toMatch(
    /^products +erp .*--map "Item #=spec:Model".* --set "brand=Copeland"/m,
  );
  await runAdmin(['mappings', 'delete', 'products', 'erp']);
  expect((await runAdmin(['mappings', 'list'])).stdout).not.toContain('erp');
});

it("replaces the file's column with a constant, and refuses an invalid one", async () => {
  const content = 'part_no,kind,description\nA,STOCK,Unit';
  expect(await importContent('products', content, { constants: { kind: 'model' } })).toMatchObject({
    ignoredColumns: ['kind'],
  });
  expect(await selectRows('SELECT kind FROM products')).toEqual([['model']]);
  await expect(
    importContent('products', content, { constants: { kind: 'tool' }, skipInvalid: true }),
  ).rejects.toMatchObject({ code: 'constant_invalid' });
  await expect(importContent('products', content, { constants: { color: 'red' } })).rejects.toMatchObject({
    code: 'column_unknown',
  });
});

it('previews a file with a title and no known header', async () => {
  await writeInputFile('items.csv', EXPORT_CSV);
  expect((await runAdmin(['preview', 'products', 'items.csv'])).stdout).toMatch(
    /"Item #" +\(ignored\) +"ZP31"\n.*missing: part_no, description/s,
  );
  expect((await runAdmin(['preview', 'products', 'items.csv', ...MAPPING_ARGS])).stdout).toMatch(
    /"Item #" +part_no, spec:Model +"ZP31"/,
  );
});

it('refuses an option that the kind would ignore', async () => {
  await writeInputFile('items.csv', 'part_no,description\nA,Unit');
  expect(await runAdmin(['import', 'products', 'items.csv', '--as-of', 'now'])).toMatchObject({
    exitCode: 1,
    stderr: 'Nothing was imported. --as-of applies only to inventory.',
  });
});

it('does not take a row for the header because one of its values is the name of a column', async () => {
  await writeInputFile('items.csv', 'SKU,Text,Status\nA,Valve,Active\nB,Drier,Discontinued\n');
  expect((await runAdmin(['preview', 'products', 'items.csv'])).stdout).toMatch(
    /"SKU" +\(ignored\) +"A", "B"/,
  );
});

it('maps one of two headers that differ only in punctuation', async () => {
  const content = 'account_no,name,Disc $,Disc %\n1,Ridge,40,5';
  await importContent('accounts', content, { columnMap: { 'Disc %': 'discount_percent' } });
  expect(await selectRows('SELECT discount_percent::integer FROM accounts')).toEqual([[5]]);
});
