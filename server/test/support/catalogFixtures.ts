import { randomBytes } from 'node:crypto';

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
