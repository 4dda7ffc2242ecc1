import { refreshCompressorIndex } from '../../src/models/compressorIndex';
import { createTestProduct } from './fixtures';

/** Creates a single-phase R-410A air-conditioning compressor whose part number is its model. */
export async function createTestCompressor(server, model, capacityBtuh, { rating = {}, ...overrides } = {}) {
  const { database } = server;
  const product = await createTestProduct(server, { kind: 'compressor', partNo: model, brand: 'Copeland' });
  const productId = product.id;
  await database
    .insertInto('compressors')
    .values({ productId, model, voltage: '208-230', phase: 1, ...overrides })
    .execute();
  await database
    .insertInto('compressorRatings')
    .values({ productId, refrigerant: 'R-410A', application: 'ac', capacityBtuh, ...rating })
    .execute();
  await refreshCompressorIndex(database, [productId]);
  return product;
}
