import { expect, test } from 'vitest';
import { addTestComponents, createTestDocument, supersedeTestProduct } from './support/catalogFixtures';
import {
  createTestAccount,
  createTestProduct,
  createTestStore,
  createTestUser,
  setTestStock,
} from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const garland = await createTestStore(server);
const plano = await createTestStore(server);
const account = await createTestAccount(server, { discountPercent: 20 });
const { client } = await createTestUser(server, { account, defaultStoreId: garland.id });

const model = await createTestProduct(server, { kind: 'model' });
const motor = await createTestProduct(server, { upc: '036000291452', specs: { run_speed: '825 rpm' } });
const oldMotor = await createTestProduct(server, { supersededById: motor.id });
const compressor = await createTestProduct(server, { kind: 'compressor', specs: { Weight: '62 lb' } });
await server.database
  .insertInto('compressors')
  .values({
    productId: compressor.id,
    model: 'ZP31K5E-PFV',
    type: 'scroll',
    voltage: '208-230',
    phase: 1,
    rla: 16.7,
    suctionIn: 0.75,
  })
  .execute();
await server.database
  .insertInto('compressorRatings')
  .values({ productId: compressor.id, refrigerant: 'R-410A', application: 'ac', capacityBtuh: 31_000 })
  .execute();
await addTestComponents(server, model, { 2: motor, 10: oldMotor, 11: compressor });
await setTestStock(server, motor, garland, 6);
await setTestStock(server, motor, plano, 2);

test("returns a part with the account's price and its stock at every store", async () => {
  const { body } = await client.get(`/products/${motor.id}`).expect(200);
  expect(body).toMatchObject({
    id: motor.id,
    upc: '036000291452',
    specs: { run_speed: '825 rpm' },
    priceCents: 800,
    inventory: [
      { storeId: garland.id, onHand: 6 },
      { storeId: plano.id, onHand: 2 },
    ],
    compressorModel: null,
    successor: null,
    components: [],
  });
});

test("lists a model's compressor first, then components by position, with stock at the default store", async () => {
  const { body } = await client.get(`/products/${model.id}`).expect(200);
  expect(body.components).toMatchObject([
    { id: compressor.id, compressorModel: 'ZP31K5E-PFV', stock: { onHand: 0 } },
    {
      id: motor.id,
      position: '2',
      qtyPerUnit: 1,
      priceCents: 800,
      stock: { storeId: garland.id, onHand: 6 },
    },
    { id: oldMotor.id, stock: { onHand: 0 }, successor: { id: motor.id, stock: { onHand: 6 } } },
  ]);
});

test('takes component stock from storeId, and has none for an unknown store', async () => {
  const { body } = await client.get(`/products/${model.id}?storeId=${plano.id}`).expect(200);
  expect(body.components[1].stock).toMatchObject({ storeId: plano.id, onHand: 2 });
  const { text } = await client.get(`/products/${model.id}?storeId=999999`).expect(200);
  expect(text).not.toContain('"stock"');
});

test('sends no price or stock at any depth without trade access', async () => {
  for (const viewer of [server.guest, (await createTestUser(server)).client]) {
    for (const product of [model, oldMotor]) {
      const { text } = await viewer.get(`/products/${product.id}?storeId=${garland.id}`).expect(200);
      expect(text).toContain(motor.partNo);
      expect(text).not.toMatch(/price|stock|inventory|onHand/i);
    }
  }
});

test("describes a compressor's catalog attributes in its specs", async () => {
  const { body } = await server.guest.get(`/products/${compressor.id}`).expect(200);
  expect(body.specs).toMatchObject({
    Capacity: '31,000 Btu/h',
    Refrigerant: 'R-410A',
    RLA: '16.7 A',
    Suction: '3/4 in',
    Weight: '62 lb',
  });
  expect(body.specs).not.toHaveProperty('LRA');
});

test('follows a supersession chain to its end', async () => {
  const oldestMotor = await createTestProduct(server, { supersededById: oldMotor.id });
  const { body } = await client.get(`/products/${oldestMotor.id}`).expect(200);
  expect(body.successor).toMatchObject({ id: motor.id, inventory: [{ onHand: 6 }, { onHand: 2 }] });
});

test('stops at a supersession cycle, and never names a product as its own successor', async () => {
  const first = await createTestProduct(server);
  const second = await createTestProduct(server, { supersededById: first.id });
  await supersedeTestProduct(server, first, second);
  expect((await client.get(`/products/${first.id}`)).body.successor.id).toBe(second.id);
  await supersedeTestProduct(server, first, first);
  expect((await client.get(`/products/${first.id}`)).body.successor).toBeNull();
});

test("lists the product's documents that are not withdrawn", async () => {
  const document = await createTestDocument(server, [model]);
  await createTestDocument(server, [model], { withdrawn: true });
  const { body } = await server.guest.get(`/products/${model.id}`).expect(200);
  expect(body.documents).toEqual([(await server.guest.get(`/documents/${document.id}`)).body]);
});

test.each(['999999', 'abc'])('returns 404 for product %s', async (id) => {
  await server.guest.get(`/products/${id}`).expect(404);
});
