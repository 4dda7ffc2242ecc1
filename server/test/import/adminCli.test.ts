import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { expect, it } from 'vitest';
import { useAdminCli } from '../support/adminCli';
import { STORES_CSV, useImportFixture } from '../support/importFixture';
import { createTestDatabase } from '../support/testDatabase';

const fixture = useImportFixture();
const { importContent, selectRows, waitUntilBlocked, writeInputFile } = fixture;
const runAdmin = useAdminCli(fixture);
const CLI_PATH = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

it('refuses to work until the database is reachable and migrated', async () => {
  const database = await createTestDatabase('template0');
  try {
    expect(await runAdmin(['status'], database.url)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Pending migrations: 0001'),
    });
    expect(await runAdmin(['migrate'], database.url)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Applied 0001'),
    });
  } finally {
    await database.drop();
  }
  expect(await runAdmin(['status'], database.url)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL.*DATABASE_URL\.$/),
  });
});

it('exits 0 only when it imports, and prints no control characters', async () => {
  await writeInputFile('items.csv', 'Item #,kind,description,Bin\u009b\nA,part,a,1\nB,\u001b[2Jpart,b,2');
  const args = ['import', 'products', 'items.csv', '--map', 'Item #=part_no'];
  const expectedProblem = String.raw`line 3, column kind, value "\u001b[2Jpart": holds a control character`;
  expect(await runAdmin(args)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedProblem),
  });
  const { exitCode, stdout } = await runAdmin([...args, '--skip-invalid']);
  expect(exitCode).toBe(0);
  expect(stdout.split('\n')).toEqual([
    'Imported products: 1 added, 0 changed, 0 unchanged, 1 skipped.',
    String.raw`Ignored columns: "Bin\u009b"`,
    `Skipped ${expectedProblem}`,
  ]);
});

it('prints a template without a database', async () => {
  expect(await runAdmin(['template', 'inventory'], '')).toMatchObject({
    exitCode: 0,
    stdout: 'part_no,store_code,on_hand,bin',
  });
});

it('withdraws a store, and reports counts, stock age and incomplete compressors', async () => {
  await importContent('stores', STORES_CSV);
  await importContent('compressors', 'part_no,brand,model,refrigerant,phase\nSH-100,Acme,SH100,R-22,3');
  await importContent('inventory', 'part_no,store_code,on_hand\nSH-100,GAR,1', {
    asOf: new Date(Date.now() - 3 * 3_600_000),
  });
  expect(await runAdmin(['withdraw', 'store', 'irv'])).toMatchObject({
    stdout: 'The store IRV is withdrawn.',
  });
  await importContent('stores', STORES_CSV);
  const { stdout } = await runAdmin(['status']);
  expect(stdout).toMatch(/^stores +2 +1$/m);
  expect(stdout).toMatch(/^GAR +Garland +1 +3 hours ago$/m);
  expect(stdout).toMatch(/^voltage +1 +SH-100$/m);
  expect(stdout).not.toMatch(/^(phase|IRV)/m);
});

it('revokes staff, and account access in a way that survives an import', async () => {
  const accountsCsv = 'account_no,name,contact_email\nA1,Lakeside,ann@example.com';
  await importContent('stores', STORES_CSV);
  await importContent('staff', 'email,store_code\nsam@example.com,GAR\nkim@example.com,IRV');
  await importContent('accounts', accountsCsv);
  await runAdmin(['staff', 'revoke', 'Sam@example.com']);
  await runAdmin(['access', 'revoke', 'ann@example.com', 'a1']);
  await importContent('accounts', accountsCsv);
  const staff = await runAdmin(['staff', 'list']);
  const access = await runAdmin(['access', 'list', 'lakeside']);
  expect(staff.stdout.match(/\w+@/g)).toEqual(['kim@']);
  expect(access.stdout).toMatch(/^A1 +Lakeside +ann@example.com +revoked$/m);
});

it('keeps a staff member revoked through an unchanged file, until restored', async () => {
  const staffCsv = 'email,store_code\nsam@example.com,GAR';
  await importContent('stores', STORES_CSV);
  await importContent('staff', staffCsv);
  await runAdmin(['staff', 'revoke', 'sam@example.com']);
  expect(await importContent('staff', staffCsv)).toMatchObject({
    addedCount: 0,
    warnings: [{ code: 'staff_revoked' }],
  });
  expect(await selectRows('TABLE staff_members')).toEqual([]);
  await runAdmin(['staff', 'restore', 'sam@example.com']);
  expect(await importContent('staff', staffCsv)).toMatchObject({ unchangedCount: 1, warnings: [] });
});

it('closes an account to its members, through later imports too', async () => {
  const accountsCsv = 'account_no,name,contact_email,closed\nA1,Lakeside,ann@example.com,';
  const countMembers = async () => (await selectRows('TABLE account_access')).length;
  await fixture.pool.query("INSERT INTO users (email, created_at) VALUES ('ann@example.com', now())");
  await importContent('accounts', accountsCsv);
  expect(await runAdmin(['withdraw', 'account', 'a1'])).toMatchObject({
    stdout: 'The account A1 is closed.',
  });
  await importContent('accounts', accountsCsv);
  expect(await countMembers()).toBe(0);
  expect((await runAdmin(['access', 'list'])).stdout).toContain('account closed');
  await runAdmin(['restore', 'account', 'a1']);
  expect(await countMembers()).toBe(1);
  await importContent('accounts', `${accountsCsv}\nA1,Lakeside,bob@example.com,yes`);
  expect(await countMembers()).toBe(0);
});

it('warns of missing documents, and copies those that 1.0.0 stored in its own clone', async () => {
  const newClone = join(fixture.rootDirectory, 'new');
  const documentsCsv = 'title,type,model_nos,file_path\nWiring,wiring,M1,wiring.pdf';
  await mkdir(newClone);
  await writeInputFile('wiring.pdf', '%PDF-1.4\n%%EOF\n');
  await importContent('products', 'part_no,kind,description\nM1,model,x');
  await importContent('documents', documentsCsv, {
    filesDirectory: join(fixture.rootDirectory, 'old/files'),
  });
  expect((await runAdmin(['status'])).stderr).toContain('lacks 1 file');

  const env = { HOME: fixture.rootDirectory, FILES_DIRECTORY: '' };
  const { stderr } = await execa('tsx', [CLI_PATH, 'migrate'], {
    cwd: newClone,
    env,
    preferLocal: true,
    localDir: import.meta.dirname,
  });
  expect(stderr).not.toContain('lacks');
  expect(await readdir(join(fixture.rootDirectory, '.local/share/coilside/files'))).toEqual([
    expect.stringMatching(/\.pdf$/),
  ]);
});

it('changes nothing when killed after it has written rows, and holds up the next import until then', async () => {
  await importContent('stores', STORES_CSV);
  await importContent('products', 'part_no,kind,description\nA,part,a\nB,part,b');
  await importContent('inventory', 'part_no,store_code,on_hand\nA,GAR,1');
  await writeInputFile('stock.csv', 'part_no,store_code,on_hand\nA,GAR,2\nB,GAR,3');
  const stockQuery = 'SELECT * FROM inventory, stock_snapshots';
  const stockBefore = await selectRows(stockQuery);

  // The count time is the last write, so this lock stops the import with its stock rows written.
  const lockClient = await fixture.pool.connect();
  await lockClient.query('BEGIN; SELECT FROM stock_snapshots FOR UPDATE');
  const adminProcess = execa(
    process.execPath,
    ['--import', 'tsx', CLI_PATH, 'import', 'inventory', 'stock.csv'],
    { reject: false },
  );
  let nextImport;
  try {
    await waitUntilBlocked('transactionid');
    expect(await selectRows(stockQuery)).toEqual(stockBefore);
    nextImport = importContent('stores', STORES_CSV);
    await waitUntilBlocked('advisory');
  } finally {
    adminProcess.kill('SIGKILL');
    await adminProcess;
    lockClient.release(true);
  }
  expect(await nextImport).toMatchObject({ unchangedCount: 2 });
  expect(await selectRows(stockQuery)).toEqual(stockBefore);
});
