import { kitSchema } from '@coilside/domain';
import { expect, it } from 'vitest';
import { createTestProduct, createTestStore, setTestStock } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

it('offers the three cheapest parts of a kit option, those in stock first', async () => {
  const store = await createTestStore(server);
  const compressor = await createTestProduct(server, { kind: 'compressor' });
  const parts = await Promise.all(
    [600, 500, 400, 300, 200, 100].map((listPriceCents) =>
      createTestProduct(server, { category: 'acid_test', partNo: `AT-${listPriceCents}`, listPriceCents }),
    ),
  );
  const stockParts = (count) =>
    Promise.all(parts.slice(0, count).map((part) => setTestStock(server, part, store, 1)));
  const listOfferedPartNos = async () => {
    const { body } = await server.guest.get('/crossref/kit').query({ productId: compressor.id }).expect(200);
    const slot = kitSchema.parse(body).slots.find(({ category }) => category === 'acid_test');
    return slot?.options[0]?.products.map((product) => product.partNo);
  };

  expect(await listOfferedPartNos()).toEqual(['AT-100', 'AT-200', 'AT-300']);
  await stockParts(1);
  expect(await listOfferedPartNos()).toEqual(['AT-600', 'AT-100', 'AT-200']);
  await stockParts(4);
  expect(await listOfferedPartNos()).toEqual(['AT-300', 'AT-400', 'AT-500']);
});

it('offers a discontinued part only while a store has it, and a new part at once', async () => {
  const compressor = await createTestProduct(server, { kind: 'compressor' });
  const listFlushPartNos = async () => {
    const { body } = await server.guest.get('/crossref/kit').query({ productId: compressor.id }).expect(200);
    return body.slots
      .find(({ category }) => category === 'flush')
      .options[0].products.map((product) => product.partNo);
  };
  const oldPart = await createTestProduct(server, { category: 'flush', partNo: 'OLD', discontinued: true });
  expect(await listFlushPartNos()).toEqual([]);
  await setTestStock(server, oldPart, await createTestStore(server), 1);
  expect(await listFlushPartNos()).toEqual(['OLD']);
  await createTestProduct(server, { category: 'flush', partNo: 'NEW' });
  expect(await listFlushPartNos()).toEqual(['OLD', 'NEW']);
});
