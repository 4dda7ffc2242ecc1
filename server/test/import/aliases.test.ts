import { beforeEach, expect, test } from 'vitest';
import { useImportFixture } from '../support/importFixture';

const { importContent, selectRows } = useImportFixture();
const selectAliases = () =>
  selectRows(
    'SELECT part_no, alias, type FROM product_aliases JOIN products ON id = product_id ORDER BY 1, alias_key',
  );

beforeEach(async () => {
  await importContent('products', 'part_no,description\n1001,Igniter\n1002,Control board\n');
  await importContent(
    'aliases',
    'part_no,alias,type\n1001,41-408,Mfg\n1001,36000291452,UPC\n1002,HK42FZ011,OEM\n1002,41-408,\n',
  );
});

test('stores aliases, restores the leading zero of a barcode, and indexes them before it commits', async () => {
  expect(await selectAliases()).toEqual([
    ['1001', '036000291452', 'barcode'],
    ['1001', '41-408', 'manufacturer'],
    ['1002', '41-408', null],
    ['1002', 'HK42FZ011', 'oem'],
  ]);
  expect(await selectRows("SELECT DISTINCT type FROM search_keys WHERE key = 'HK42FZ011'")).toEqual([
    ['oem'],
  ]);
});

test('keeps the type without that column, and removes an alias in any spelling', async () => {
  const summary = await importContent('aliases', 'part_no,alias,remove\n1002,HK42FZ011,\n1002,41408,yes\n');
  expect(summary).toMatchObject({ unchangedCount: 1, removedCount: 1 });
  expect((await selectAliases()).slice(2)).toEqual([['1002', 'HK42FZ011', 'oem']]);
});

test("replaces only the listed products' aliases", async () => {
  await importContent('aliases', 'part_no,alias\n1001,IG1121\n', { replace: true });
  expect((await selectAliases()).map(([, alias]) => alias)).toEqual(['IG1121', '41-408', 'HK42FZ011']);
});

test('names an unknown part and an unknown type', async () => {
  await expect(importContent('aliases', 'part_no,alias,type\n9,A1,\n1001,A2,vendor\n')).rejects.toMatchObject(
    {
      problems: [
        { line: 2, column: 'part_no' },
        { line: 3, column: 'type' },
      ],
    },
  );
});
