import { expect, it } from 'vitest';
import { createWorkbook, STORES_CSV, useImportFixture } from '../support/importFixture';

const { importContent, selectRows } = useImportFixture();
const HEADER = 'account_no,name,contact_email,discount_percent';
const ACCOUNTS_CSV = `${HEADER}\na1,Lakeside,Ann@Example.com,12.5%\nA1,Lakeside,bob@example.com,\nA2,Summit,cy@example.com,`;
const selectContacts = async () => (await selectRows('SELECT email FROM account_contacts ORDER BY 1')).flat();

it('removes the unlisted contacts of only the accounts in the file', async () => {
  await importContent('accounts', ACCOUNTS_CSV);
  expect(await importContent('accounts', `${HEADER}\nA1,Lakeside,ann@example.com,12.5`)).toMatchObject({
    unchangedCount: 1,
    removedCount: 1,
  });
  expect(await selectContacts()).toEqual(['ann@example.com', 'cy@example.com']);
});

it('keeps contacts and discounts when their columns are absent', async () => {
  await importContent('accounts', ACCOUNTS_CSV);
  await importContent('accounts', 'account_no,name\nA1,Lakeside Air');
  expect(await selectContacts()).toHaveLength(3);
  expect(await selectRows("SELECT name, discount_percent FROM accounts WHERE account_no = 'A1'")).toEqual([
    ['Lakeside Air', '12.500'],
  ]);
});

it('leaves an account alone when one of its rows is skipped', async () => {
  await importContent('accounts', ACCOUNTS_CSV);
  await importContent('accounts', ACCOUNTS_CSV.replace('12.5%', '125'), { skipInvalid: true });
  expect(await selectContacts()).toHaveLength(3);
  expect(await selectRows("SELECT discount_percent FROM accounts WHERE account_no = 'A1'")).toEqual([
    ['12.500'],
  ]);
});

it('reads a discount in a percent format as the percentage that it shows', async () => {
  const rows = [HEADER.split(','), [1001, 'Lakeside', null, 0.07]];
  await importContent(
    'accounts',
    await createWorkbook({ Accounts: rows }, (sheet) => (sheet.getCell('D2').numFmt = '0%')),
  );
  expect(await selectRows('SELECT account_no, discount_percent FROM accounts')).toEqual([['1001', '7.000']]);
});

it('adds, changes and removes account prices', async () => {
  await importContent('accounts', ACCOUNTS_CSV);
  await importContent('products', 'part_no,kind,description\nP1,part,x\nP2,part,y');
  await importContent('prices', 'account_no,part_no,price\na1,P1,$10\nA1,P2,20\nA2,P1,30');
  await importContent('prices', 'account_no,part_no,price,remove\nA1,P1,10.99,\nA1,P2,20,yes');
  expect(await selectRows('SELECT price_cents FROM account_prices ORDER BY 1')).toEqual([[1099], [3000]]);
});

it('keeps a contact that only a skipped row names', async () => {
  await importContent('accounts', ACCOUNTS_CSV);
  const content = ACCOUNTS_CSV.replace('bob@example.com', 'bob@example.com; dee@example.com');
  expect(await importContent('accounts', content, { skipInvalid: true })).toMatchObject({
    skippedCount: 1,
    removedCount: 0,
  });
});

it.each([
  ['removes those of an account that the file dropped', 'A1,007,1\nA2,P2,3', {}, [1, 3]],
  ['keeps those of other accounts in a partial file', 'A1,007,1\nA2,P2,3', { partial: true }, [1, 3, 4]],
  ['keeps those of other accounts when the file lacks most', 'A1,007,1', {}, [1, 3, 4]],
  ['removes those of most accounts with force', 'A1,007,1', { force: true }, [1]],
  ['keeps what a skipped row means', 'A1,7,9\nA1,NEW,9\nA2,P2,3\nA3,P2,4', { skipInvalid: true }, [1, 3, 4]],
])('replaces prices, and %s', async (_, rows, options, expectedDollars) => {
  const header = 'account_no,part_no,price';
  await importContent('accounts', `${ACCOUNTS_CSV}\nA3,Polar,,`);
  await importContent('products', 'part_no,description\n007,x\nP2,y');
  await importContent('prices', `${header}\nA1,007,1\nA1,P2,2\nA2,P2,3\nA3,P2,4`);
  await importContent('prices', `${header}\n${rows}`, { replace: true, ...options });
  expect((await selectRows('SELECT price_cents / 100 FROM account_prices ORDER BY 1')).flat()).toEqual(
    expectedDollars,
  );
});

it('moves a staff member, and refuses one at two stores', async () => {
  await importContent('stores', STORES_CSV);
  await importContent('staff', 'email,store_code\nSam@Example.com,GAR');
  await importContent('staff', 'email,store_code\nsam@example.com,IRV');
  expect(await selectRows('SELECT email, code FROM staff_members JOIN stores ON id = store_id')).toEqual([
    ['sam@example.com', 'IRV'],
  ]);
  await expect(
    importContent('staff', 'email,store_code\nsam@example.com,GAR\nSAM@example.com,IRV'),
  ).rejects.toThrow('value "IRV": conflicts with line 2');
});

it('tells the planner about new accounts before it joins their contacts, also after a dry run', async () => {
  const content = ['account_no,name', ...Array.from({ length: 600 }, (_, index) => `N${index},Company`)].join(
    '\n',
  );
  const readRowEstimate = async () =>
    (await selectRows("SELECT reltuples FROM pg_class WHERE relname = 'accounts'"))[0][0];
  await selectRows('ALTER TABLE accounts SET (autovacuum_enabled = false)');
  await importContent('accounts', content, { dryRun: true });
  await selectRows('ANALYZE accounts');
  expect(await readRowEstimate()).toBeLessThan(600);
  await importContent('accounts', content, { dryRun: true });
  expect(await readRowEstimate()).toBeGreaterThanOrEqual(600);
});
