import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { deleteExpiredImports } from '../../src/jobs/deleteExpiredImports';
import { createTestManager, listAuditSummaries, postFile } from '../support/adminFixtures';
import { searchCatalog } from '../support/catalogFixtures';
import { createTestProduct } from '../support/fixtures';
import { useImportFixture } from '../support/importFixture';
import { startScopedServer } from '../support/testServer';

const fixture = useImportFixture();

async function createScenario() {
  const server = await startScopedServer(fixture.databaseUrl, {
    environment: { FILES_DIRECTORY: fixture.filesDirectory },
  });
  const manager = await createTestManager(server);
  const product = await createTestProduct(server, { partNo: 'WHP-6', description: 'Liquid-tight whip' });
  const getBody = async (path, query = {}) => (await manager.client.get(path).query(query).expect(200)).body;
  return { server, manager, client: manager.client, product, getBody };
}

test('finds, aliases and discontinues a product, and audits only what changed', async () => {
  const { server, manager, client, product, getBody } = await createScenario();
  await createTestProduct(server, { partNo: 'AAA-1' });
  const firstPage = await getBody('/admin/products', { limit: 1 });
  expect(firstPage.items).toMatchObject([{ partNo: 'AAA-1', listPriceCents: 1000 }]);
  expect((await getBody('/admin/products', { cursor: firstPage.nextCursor })).items).toMatchObject([
    { partNo: 'WHP-6' },
  ]);

  const path = `/admin/products/${product.id}`;
  await client.put(`${path}/aliases`).send({ alias: 'KX-9/Q', type: 'competitor' }).expect(204);
  expect((await getBody('/admin/products', { q: 'kx9q' })).items).toMatchObject([{ id: product.id }]);
  for (const alias of ['KX-9/Q', 'KX-9/Q'])
    await client.delete(`${path}/aliases`).query({ alias }).expect(204);
  for (const discontinued of [true, true])
    await client.put(`${path}/discontinued`).send({ discontinued }).expect(204);
  expect(await getBody(`/products/${product.id}`)).toMatchObject({ aliases: [], discontinued: true });
  expect(await listAuditSummaries(manager)).toEqual([
    'Added alias KX-9/Q to WHP-6',
    'Removed alias KX-9/Q from WHP-6',
    'Discontinued product WHP-6',
  ]);
});

test('a repeated synonym is stored once, and a stale edit gets the current one', async () => {
  const { server, manager, client } = await createScenario();
  const input = { phrase: 'zorbo', alternatives: ['whip'], isTwoWay: false };
  const { body: synonym } = await client.post('/admin/synonyms').send(input).expect(201);
  expect((await client.post('/admin/synonyms').send(input)).body).toEqual(synonym);
  expect((await searchCatalog(server.guest, 'zorbo')).items).toHaveLength(1);
  const path = `/admin/synonyms/${synonym.id}`;
  const { body: edited } = await client
    .put(path)
    .send({ ...synonym, isTwoWay: true })
    .expect(200);
  expect((await client.put(path).send(synonym).expect(409)).body.current).toEqual(edited);
  await client.delete(path).expect(204);
  expect(await listAuditSummaries(manager)).toEqual([
    'Added synonym "zorbo" finds "whip"',
    'Changed synonym "zorbo" finds "whip" to "zorbo" finds "whip" both ways',
    'Removed synonym "zorbo" finds "whip" both ways',
  ]);
});

test('the file of incomplete compressors imports once it is filled in, and loses nothing', async () => {
  const { client, getBody } = await createScenario();
  await fixture.importContent(
    'compressors',
    `part_no,brand,model,refrigerant,application,capacity_btuh,evaporating_temp_f,voltage,phase,lra
Q-1,Quill,QL-100,R-404A,low,4000,-25,,1,50
Q-1,Quill,QL-100,R-404A,medium,11000,25,,1,50
Q-2,Quill,QX-300,R-410A,ac,30000,45,208-230,1,80`,
  );
  expect((await getBody('/admin/incomplete-compressors')).items).toMatchObject([
    { partNo: 'Q-1', missingColumns: ['voltage'] },
  ]);
  const selectRatings = () =>
    fixture.selectRows(
      'SELECT lra, compressor_ratings.* FROM compressor_ratings JOIN compressors USING (product_id) ORDER BY capacity_btuh',
    );
  const ratings = await selectRatings();
  const { text } = await client.get('/admin/incomplete-compressors/file').expect(200);
  await fixture.importContent('compressors', text.replaceAll(',,1,', ',208-230,1,'));
  expect((await getBody('/admin/incomplete-compressors')).items).toEqual([]);
  expect(await selectRatings()).toEqual(ratings);
});

test('an uploaded document reaches the app once, and can be edited and withdrawn', async () => {
  const { server, manager, client, product, getBody } = await createScenario();
  const { fileName } = (await postFile(manager, '/admin/files', { type: 'document' }, '%PDF-1.4\n%%EOF\n'))
    .body;
  const input = {
    title: 'Whip guide',
    type: 'install',
    fileName,
    productIds: [product.id],
    withdrawn: false,
    creationKey: '0A1B2C3D',
  };
  const postDocument = (overrides = {}) => client.post('/admin/documents').send({ ...input, ...overrides });
  await postDocument({ fileName: `${'0'.repeat(64)}.pdf` }).expect(422);
  await postDocument({ productIds: ['999999'] }).expect(422);
  await postDocument().expect(204);
  await postDocument().expect(409);
  expect((await getBody(`/products/${product.id}`)).documents).toMatchObject([{ title: 'Whip guide' }]);
  expect((await getBody('/documents', { q: 'whip manual' })).items).toHaveLength(1);

  const [document] = (await getBody('/admin/documents', { q: 'whp6' })).items;
  const otherProduct = await createTestProduct(server);
  const path = `/admin/documents/${document.id}`;
  await client
    .put(path)
    .send({ ...document, productIds: [otherProduct.id], withdrawn: true })
    .expect(204);
  expect((await client.put(path).send(document).expect(409)).body.current).toMatchObject({
    partNos: [otherProduct.partNo],
  });
  expect((await getBody('/documents')).items).toEqual([]);
  expect((await getBody('/admin/documents', { productId: product.id })).items).toEqual([]);
  expect(await listAuditSummaries(manager)).toEqual([
    'Added document "Whip guide" for 1 product',
    'Changed document "Whip guide": withdrawn from no to yes, added 1 product, removed 1 product',
  ]);
});

test('concurrent alias edits and an import of one compressor all reach the cross-reference', async () => {
  const { client, getBody } = await createScenario();
  const importCompressor = (lra) =>
    fixture.importContent(
      'compressors',
      `part_no,brand,model,refrigerant,lra\nC-1,Copeland,ZP31K5E-PFV,R-410A,${lra}`,
    );
  await importCompressor(79);
  const [[productId]] = await fixture.selectRows('SELECT product_id FROM compressors');
  const aliases = ['P031-3121', 'P031-4455', 'P031-7788', 'P031-9900'];

  await Promise.all([
    importCompressor(80),
    ...aliases.map((alias) =>
      client.put(`/admin/products/${productId}/aliases`).send({ alias, type: 'oem' }).expect(204),
    ),
  ]);
  for (const model of aliases) {
    expect((await getBody('/crossref', { model })).matches).toMatchObject([{ partNo: 'C-1' }]);
  }
});

test('during an import, an edit of another compressor is saved, and an edit of an imported one names the import', async () => {
  const { client, getBody } = await createScenario();
  const header = 'part_no,brand,model,refrigerant,lra';
  await fixture.importContent(
    'compressors',
    `${header}\nC-1,Copeland,ZP31K5E-PFV,R-410A,79\nC-2,Copeland,ZP61KCE-PFV,R-410A,140`,
  );
  const [[importedId], [otherId]] = await fixture.selectRows(
    'SELECT product_id FROM compressors ORDER BY lra',
  );
  const putAlias = (productId, alias) =>
    client.put(`/admin/products/${productId}/aliases`).send({ alias, type: 'oem' });

  await fixture.importContent('compressors', `${header}\nC-1,Copeland,ZP31K5E-PFV,R-410A,80`, {
    async beforeCommit() {
      await putAlias(otherId, 'P061-4455').expect(204);
      expect((await putAlias(importedId, 'P031-3121').expect(409)).body.code).toBe('import_running');
    },
  });
  expect((await getBody('/crossref', { model: 'P061-4455' })).matches).toMatchObject([{ partNo: 'C-2' }]);
  await putAlias(importedId, 'P031-3121').expect(204);
});

test('deletes an upload that no record took within 24 hours, but not while an import may take it', async () => {
  const { server, manager, client, product } = await createScenario();
  const uploadPdf = async (text) =>
    (await postFile(manager, '/admin/files', { type: 'document' }, `%PDF-1.4\n${text}`)).body.fileName;
  const [savedName, abandonedName] = [await uploadPdf('saved'), await uploadPdf('abandoned')];
  const document = { title: 'Guide', type: 'install', productIds: [product.id], withdrawn: false };
  await client
    .post('/admin/documents')
    .send({ ...document, fileName: savedName, creationKey: '0A1B2C3E' })
    .expect(204);
  const runCleanup = (hourCount) =>
    deleteExpiredImports({ ...server.context, clock: { getTime: () => addHours(new Date(), hourCount) } });

  await runCleanup(23);
  await fixture.importContent('managers', 'email\npat@example.com', { beforeCommit: () => runCleanup(25) });
  await server.guest.get(`/files/${abandonedName}`).expect(200);
  await runCleanup(25);
  await server.guest.get(`/files/${abandonedName}`).expect(404);
  await server.guest.get(`/files/${savedName}`).expect(200);
});
