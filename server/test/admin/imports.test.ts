import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { IMPORT_KIND_LABELS } from '@coilside/domain/admin';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import pg from 'pg';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { IMPORT_LOCK_KEY_SQL } from '../../src/database/importLock';
import { deleteExpiredImports } from '../../src/jobs/deleteExpiredImports';
import { enqueueImportJob } from '../../src/models/imports';
import { useAdminCli } from '../support/adminCli';
import { createTestManager, listAuditSummaries, postFile } from '../support/adminFixtures';
import { createTestProduct, createTestStore, setTestStock } from '../support/fixtures';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

vi.setConfig({ testTimeout: 180_000 });

const PRODUCTS_CSV = 'part_no,description\nCAP-1,Capacitor\n';

const fixture = {};
let server, manager, testDatabase;
const startServer = () =>
  startTestServer(fixture.databaseUrl, { environment: { FILES_DIRECTORY: fixture.filesDirectory } });

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  const inputDirectory = await mkdtemp(join(tmpdir(), 'coilside-uploads-'));
  Object.assign(fixture, {
    databaseUrl: testDatabase.url,
    inputDirectory,
    filesDirectory: join(inputDirectory, 'files'),
  });
  await mkdir(fixture.filesDirectory);
  server = await startServer();
  manager = await createTestManager(server);
});
afterEach(async () => {
  await server.stop();
  await Promise.all([testDatabase.drop(), rm(fixture.inputDirectory, { recursive: true })]);
});
const runAdmin = useAdminCli(fixture);

const uploadTable = (kind, content, query = {}) =>
  postFile(manager, '/admin/imports', { kind, fileName: `${kind}.csv`, ...query }, content);
const confirmImport = ({ id, version }, body = {}) =>
  manager.client.post(`/admin/imports/${id}/confirm`).send({ version, ...body });
const listPartNos = async () =>
  (await server.database.selectFrom('products').select('partNo').execute()).map(({ partNo }) => partNo);

function waitForImport({ id }, expected) {
  return vi.waitFor(
    async () => {
      const { body } = await manager.client.get(`/admin/imports/${id}`);
      expect(body).toMatchObject(expected);
      return body;
    },
    { timeout: 90_000, interval: 200 },
  );
}

async function createCheckedImport(...uploadArguments) {
  return waitForImport((await uploadTable(...uploadArguments).expect(201)).body, { state: 'checked' });
}

async function listFileNames() {
  const entries = await readdir(fixture.filesDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}

/** Confirms an import that then waits for the import lock. Returns it with the function that releases the lock. */
async function startBlockedImport() {
  const job = await createCheckedImport('products', PRODUCTS_CSV);
  const lockClient = new pg.Client(fixture.databaseUrl);
  await lockClient.connect();
  onTestFinished(() => lockClient.end());
  await lockClient.query(`SELECT pg_advisory_lock(${IMPORT_LOCK_KEY_SQL})`);
  await confirmImport(job).expect(204);
  await waitForImport(job, { state: 'importing', progress: { stage: 'waiting' } });
  return { job, releaseLock: () => lockClient.end() };
}

test('lists every kind, and what each still waits for', async () => {
  const store = await createTestStore(server);
  const { items } = (await manager.client.get('/admin/import-kinds')).body;
  expect(items.map(({ kind }) => kind)).toEqual(Object.keys(IMPORT_KIND_LABELS));
  const inventory = items.find(({ kind }) => kind === 'inventory');
  expect(inventory).toMatchObject({ missingKinds: ['products'], hasRows: false });
  expect(inventory.columns[1]).toMatchObject({ name: 'store_code', choices: [{ value: store.code }] });
});

test('previews, maps, checks and imports a stock file once', async () => {
  const store = await createTestStore(server);
  const product = await createTestProduct(server, { partNo: 'CAP-1' });
  await createTestProduct(server, { partNo: 'CON-1' });
  await setTestStock(server, product, store, 22, new Date(Date.now() - 3_600_000));
  const readStock = async () =>
    (await server.database.selectFrom('inventory').select('onHand').orderBy('productId').execute()).map(
      ({ onHand }) => onHand,
    );
  const content = 'Stock report\nITEM,QTY,Note\nCAP-1,18,\n=CMD(),3,+µ\nCON-1,4,\nBAD\0,1,\n';
  expect((await uploadTable('inventory', content).expect(400)).body.detail).toContain(
    'needs the time of its count',
  );

  const asOf = new Date(Date.now() - 60_000).toISOString();
  const unmapped = await createCheckedImport('inventory', content, { asOf });
  expect(unmapped.refusal).toMatchObject({ code: 'columns_missing' });
  expect(unmapped.preview.headers[1]).toMatchObject({
    header: 'QTY',
    columnNames: [],
    sampleValues: ['18', '3', '4'],
  });
  await confirmImport(unmapped).expect(409);

  const mapping = { columnMap: { ITEM: 'part_no', QTY: 'on_hand' }, constants: { store_code: store.code } };
  await manager.client.post(`/admin/imports/${unmapped.id}/check`).send({ mapping, asOf }).expect(204);
  const job = await waitForImport(unmapped, { state: 'checked' });
  expect(job.summary).toMatchObject({
    rowCount: 4,
    addedCount: 1,
    changedCount: 1,
    skippedCount: 2,
    sampleRows: [
      {
        line: 3,
        result: 'changed',
        values: { part_no: 'CAP-1', store_code: store.code, on_hand: '18' },
        storedValues: { on_hand: '22' },
      },
      { line: 5, result: 'added', values: { part_no: 'CON-1' } },
    ],
  });
  expect(await readStock()).toEqual([22]);
  expect((await confirmImport(unmapped).expect(409)).body.code).toBe('version_conflict');

  const responses = await Promise.all([1, 2].map(() => confirmImport(job, { mappingName: 'Irving' })));
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  await waitForImport(job, { state: 'imported' });
  expect(await readStock()).toEqual([18, 4]);
  expect(await server.database.selectFrom('stockSnapshots').select('countedAt').execute()).toEqual([
    { countedAt: asOf },
  ]);
  expect(await listAuditSummaries(manager)).toEqual([
    'Imported stock from inventory.csv: 1 added, 1 changed, 0 unchanged, 2 skipped',
    'Saved the mapping "irving" for stock',
  ]);
  await expect.poll(listFileNames, { timeout: 20_000 }).toEqual(['skipped.csv']);
  await manager.client.delete(`/admin/imports/${job.id}`).expect(409);

  const { text } = await manager.client.get(`/admin/imports/${job.id}/skipped-rows`).expect(200);
  expect(parse(text, { bom: true }).slice(0, 2)).toEqual([
    ['line', 'column', 'value', 'problem', 'ITEM', 'QTY', 'Note'],
    ['4', 'part_no', "'=CMD()", expect.any(String), "'=CMD()", '3', "'+µ"],
  ]);
  const { body: nextJob } = await uploadTable('inventory', content, { asOf, mappingName: 'IRVING' }).expect(
    201,
  );
  expect(nextJob.settings.mapping).toEqual(mapping);
});

test('takes only the attachments that rows name, and only PDFs for documents', async () => {
  await createTestProduct(server, { partNo: 'M1', kind: 'model' });
  const job = await createCheckedImport(
    'documents',
    'title,type,model_nos,file_path\nWiring,wiring,M1,a/x.pdf\nOwn file,spec,M1,table\n',
  );
  expect(job.missingPaths).toEqual(['a/x.pdf', 'table']);
  const addAttachment = (path, content) =>
    postFile(manager, `/admin/imports/${job.id}/attachments`, { path }, content);
  await addAttachment('../x.pdf', '%PDF-1.4').expect(422);
  await addAttachment('a/x.pdf', '<html>').expect(415);
  await addAttachment('a/x.pdf', '%PDF-1.4').expect(204);
  await confirmImport(job).expect(409);

  await manager.client.post(`/admin/imports/${job.id}/check`).send(job.settings).expect(204);
  await confirmImport(await waitForImport(job, { state: 'checked', missingPaths: ['table'] })).expect(204);
  await waitForImport(job, { state: 'imported' });
  const [{ fileName }] = await server.database.selectFrom('documents').select('fileName').execute();
  expect(String((await server.guest.get(`/files/${fileName}`).expect(200)).body)).toBe('%PDF-1.4');
  await expect.poll(listFileNames, { timeout: 20_000 }).toEqual([fileName, 'skipped.csv']);
});

test('refuses empty, wrong, oversized and interrupted uploads, and keeps nothing of them', async () => {
  expect((await uploadTable('products', '').expect(422)).body.detail).toBe('The file is empty.');
  expect((await uploadTable('products', '%PDF-1.4').expect(415)).body.detail).toMatch(
    /^The file type is pdf/,
  );
  await uploadTable('products', PRODUCTS_CSV, { mappingName: 'unknown' }).expect(404);

  const startUpload = (path, headers = {}) =>
    createRequest(`${server.origin}/api${path}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${manager.token}`, ...headers },
    }).on('error', () => {});
  async function readRefusal(request, bytes) {
    request.write(bytes);
    const problem = await json((await once(request, 'response'))[0]);
    request.destroy();
    return problem;
  }
  const tablePath = '/admin/imports?kind=products&fileName=a.csv';
  expect(
    await readRefusal(startUpload(tablePath, { 'Content-Length': 200 * 2 ** 20 + 1 }), 'a'),
  ).toMatchObject({
    status: 413,
    detail: 'The file is larger than the limit of 200 MB.',
  });
  // This request is chunked, so it declares no length.
  expect(
    await readRefusal(startUpload('/admin/files?type=image'), Buffer.alloc(10 * 2 ** 20 + 1)),
  ).toMatchObject({ status: 413 });

  const interruptedRequest = startUpload(tablePath, { 'Content-Length': 1000 });
  interruptedRequest.write(PRODUCTS_CSV);
  await expect.poll(listFileNames, { timeout: 20_000 }).toEqual(['table']);
  interruptedRequest.destroy();
  await expect.poll(listFileNames, { timeout: 20_000 }).toEqual([]);
  expect((await manager.client.get('/admin/imports')).body.items).toEqual([]);
});

test('the next server finishes an import that a restart interrupted', async () => {
  const { job, releaseLock } = await startBlockedImport();
  await server.stop();
  await releaseLock();
  server = await startServer();
  manager.client = server.createClient(manager.token);
  await waitForImport(job, { state: 'imported', counts: { addedCount: 1 } });
  expect(await listAuditSummaries(manager)).toHaveLength(1);
});

test('takes over from a killed server, but not a fourth time', async () => {
  const job = await createCheckedImport('products', PRODUCTS_CSV);
  async function abandonImport(attemptCount) {
    await server.database
      .updateTable('imports')
      .set({ state: 'importing', attemptCount, heartbeatAt: sql`now() - interval '31 seconds'` })
      .execute();
    await enqueueImportJob(server.database);
  }
  await abandonImport(3);
  await waitForImport(job, { state: 'checked', summary: null, refusal: { code: 'import_interrupted' } });
  expect(await listPartNos()).toEqual([]);
  await abandonImport(1);
  await waitForImport(job, { state: 'imported' });
  expect(await listPartNos()).toEqual(['CAP-1']);
});

test('discarding a running import writes nothing', async () => {
  const { job, releaseLock } = await startBlockedImport();
  await manager.client.delete(`/admin/imports/${job.id}`).expect(204);
  await releaseLock();
  expect(await listFileNames()).toEqual([]);
  // This dry run gets the import lock after the discarded import.
  expect((await createCheckedImport('products', PRODUCTS_CSV)).summary.addedCount).toBe(1);
  expect(await listAuditSummaries(manager)).toEqual([]);
});

test('the history and the audit log include the command line, and uploads and history expire', async () => {
  await writeFile(join(fixture.inputDirectory, 'managers.csv'), 'email\nPat@example.com\n');
  for (const args of [['managers', '--dry-run'], ['managers'], ['managers'], ['stores']]) {
    await runAdmin(['import', ...args, 'managers.csv']);
  }
  const listHistory = async (query = {}) =>
    (await manager.client.get('/admin/imports').query(query)).body.items;
  await createCheckedImport('products', PRODUCTS_CSV);
  expect(await listHistory({ source: 'command_line' })).toMatchObject([
    { kind: 'stores', state: 'refused', actor: null },
    { state: 'imported', counts: { unchangedCount: 1 } },
    { state: 'imported', counts: { addedCount: 1 }, fileName: 'managers.csv' },
  ]);
  await runAdmin(['managers', 'remove', 'pat@example.com']);
  expect(await runAdmin(['managers', 'remove', manager.email])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('is the last manager'),
  });
  expect((await manager.client.get('/admin/audit-entries')).body.items).toMatchObject([
    { actor: null, summary: 'Removed manager pat@example.com' },
    { actor: null, summary: 'Imported managers from managers.csv: 1 added, 0 changed, 0 unchanged' },
  ]);

  for (const [hourCount, expectedImportCount, expectedFileCount] of [
    [23, 4, 2],
    [25, 3, 0],
    [91 * 24, 0, 0],
  ]) {
    await deleteExpiredImports({
      ...server.context,
      clock: { getTime: () => new Date(Date.now() + hourCount * 3_600_000) },
    });
    expect(await listHistory()).toHaveLength(expectedImportCount);
    expect(await listFileNames()).toHaveLength(expectedFileCount);
  }
});
