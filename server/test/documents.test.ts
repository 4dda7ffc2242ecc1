import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createTestDocument } from './support/catalogFixtures';
import { createTestProduct } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const filesDirectory = await mkdtemp(join(tmpdir(), '.coilside-files-'));
afterAll(() => rm(filesDirectory, { recursive: true }));
const server = await setUpTestServer({ environment: { FILES_DIRECTORY: filesDirectory } });
const { guest } = server;

const condenser = await createTestProduct(server, { kind: 'model', partNo: 'NAC14030A', brand: 'Northaire' });
const furnace = await createTestProduct(server, { kind: 'model', partNo: 'GF-80-060' });
const wiring = await createTestDocument(server, [condenser], {
  title: 'Single-phase diagram',
  type: 'wiring',
});
const guide = await createTestDocument(server, [condenser, furnace], {
  title: 'Owner guide',
  type: 'consumer',
});
const ratings = await createTestDocument(server, [furnace], { title: 'Ratings at 80% AFUE' });
const withdrawn = await createTestDocument(server, [furnace], { withdrawn: true });

test('returns a document with its models and file URL', async () => {
  await guest.get(`/documents/${guide.id}`).expect(200, {
    id: guide.id,
    title: 'Owner guide',
    type: 'consumer',
    modelIds: [furnace.id, condenser.id],
    modelNos: ['GF-80-060', 'NAC14030A'],
    url: `/api/files/${guide.fileName}`,
    sizeKb: 180,
  });
});

test('returns 404 for a withdrawn document', async () => {
  await guest.get(`/documents/${withdrawn.id}`).expect(404);
});

test('pages by title', async () => {
  const { body: firstPage } = await guest.get('/documents?limit=2').expect(200);
  const { body: secondPage } = await guest
    .get(`/documents?limit=2&cursor=${firstPage.nextCursor}`)
    .expect(200);
  expect(firstPage.items).toMatchObject([{ id: guide.id }, { id: ratings.id }]);
  expect(secondPage).toEqual({ items: [expect.objectContaining({ id: wiring.id })] });
});

test.each([
  [{ type: 'wiring' }, [wiring]],
  [{ modelId: furnace.id }, [guide, ratings]],
  [{ modelId: furnace.id, type: 'spec' }, [ratings]],
  [{ q: '' }, [guide, ratings, wiring]],
  [{ q: 'nac-140' }, [guide, wiring]],
  [{ q: '14030' }, [guide, wiring]],
  [{ q: 'gf 80 060' }, [guide, ratings]],
  [{ q: 'NAC14030A1B' }, [guide, wiring]],
  [{ q: 'wiring nac14030a' }, [wiring]],
  [{ q: 'OWNER' }, [guide]],
  [{ q: 'wiring diagrams' }, [wiring]],
  [{ q: 'northaire wiring' }, [wiring]],
  [{ q: "owner's manual" }, [guide]],
  [{ q: "owner's guide" }, [guide]],
  [{ q: 'wirng schematic' }, [wiring]],
  [{ q: 'nac wiring' }, [wiring]],
  [{ q: 'need the NAC14030A wiring diagram today' }, [wiring]],
  [{ q: 'NACI4O3OA' }, [guide, wiring]],
  [{ q: 'XYZ98765 wiring diagram' }, []],
  [{ q: '%' }, [ratings]],
  [{ q: '_\\' }, []],
])('filters by %j', async (query, expectedDocuments) => {
  const { body } = await guest.get('/documents').query(query).expect(200);
  expect(body.items.map(({ id }) => id)).toEqual(expectedDocuments.map(({ id }) => id));
});

test('finds installation instructions as "install manual"', async () => {
  const { id } = await createTestDocument(server, [furnace], {
    title: 'Installation instructions',
    type: 'install',
  });
  const { body } = await guest.get('/documents').query({ q: 'install manual' }).expect(200);
  expect(body.items).toMatchObject([{ id }]);
});

test('serves a file as immutable and sandboxed, and in ranges', async () => {
  await writeFile(join(filesDirectory, wiring.fileName), '%PDF-1.7 content');
  const { headers } = await guest.get(`/files/${wiring.fileName}`).expect(200);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'public, max-age=31536000, immutable',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "sandbox; default-src 'none'",
  });
  await guest
    .get(`/files/${wiring.fileName}`)
    .set('Range', 'bytes=0-3')
    .expect(206)
    .expect('Content-Range', 'bytes 0-3/16');
});

test.each([guide.fileName, 'notes.txt', ''])('returns 404 for the file name %j', async (fileName) => {
  await writeFile(join(filesDirectory, 'notes.txt'), 'Not an imported file');
  const { body, text } = await guest.get(`/files/${fileName}`).expect(404);
  expect(body.code).toBe('not_found');
  expect(text).not.toContain(filesDirectory);
});
