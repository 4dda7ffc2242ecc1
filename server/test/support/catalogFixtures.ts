import { randomBytes } from 'node:crypto';
import { searchResponseSchema } from '@coilside/domain';
import { createTestProduct } from './fixtures';

export async function addTestComponents({ database }, model, partByPosition) {
  const rows = Object.entries(partByPosition).map(([position, part]) => ({
    modelId: model.id,
    partId: part.id,
    position,
    qtyPerUnit: 1,
  }));
  await database.insertInto('modelComponents').values(rows).execute();
}

export async function supersedeTestProduct({ database }, product, successor) {
  await database
    .updateTable('products')
    .set({ supersededById: successor.id })
    .where('id', '=', product.id)
    .execute();
}

export async function createTestDocument({ database }, models, overrides = {}) {
  const fileName = `${randomBytes(32).toString('hex')}.pdf`;
  const document = await database
    .insertInto('documents')
    .values({ sourcePath: fileName, fileName, title: 'Spec sheet', type: 'spec', sizeKb: 180, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const model of models) {
    await database
      .insertInto('documentModels')
      .values({ modelId: model.id, documentId: document.id })
      .execute();
  }
  return document;
}

/** Creates a product for each `[partNo, description, overrides]`, and returns them by part number. */
export async function createTestCatalog(server, rows) {
  const products = {};
  for (const [partNo, description, overrides] of rows) {
    products[partNo] = await createTestProduct(server, { partNo, description, ...overrides });
  }
  return products;
}

export async function searchCatalog(client, q, { specs = undefined, ...query } = {}) {
  const { body } = await client
    .get('/search')
    .query({ q, specs: JSON.stringify(specs), ...query })
    .expect(200);
  return searchResponseSchema.parse(body);
}
