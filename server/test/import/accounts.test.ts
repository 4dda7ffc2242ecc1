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
