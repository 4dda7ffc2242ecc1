import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { execa } from 'execa';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runAdminCommand } from '../../src/cli/runAdminCommand';
import { STORES_CSV, useImportFixture } from '../support/importFixture';
import { createTestDatabase } from '../support/testDatabase';

const fixture = useImportFixture();
const { importContent, selectRows, writeInputFile } = fixture;
const CLI_PATH = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

beforeEach(() => {
  vi.stubEnv('DATABASE_URL', fixture.databaseUrl);
  vi.stubEnv('INIT_CWD', fixture.inputDirectory);
  vi.stubEnv('FILES_DIRECTORY', fixture.filesDirectory);
});

afterEach(() => vi.unstubAllEnvs());

async function runAdmin(args, databaseUrl = fixture.databaseUrl) {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  const spies = ['log', 'error'].map((method) => vi.spyOn(console, method).mockImplementation(noop));
  const exitCode = await runAdminCommand(args);
  const [stdout, stderr] = spies.map((spy) => spy.mock.calls.join('\n'));
  for (const spy of spies) spy.mockRestore();
  return { exitCode, stdout, stderr };
}

function waitUntilBlocked(lockType) {
  const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = '${lockType}'`;
  return vi.waitUntil(async () => (await selectRows(query)).length > 0, { timeout: 40_000 });
}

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
