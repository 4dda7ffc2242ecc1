import { randomUUID } from 'node:crypto';
import { refreshCompressorIndex } from '../../src/models/compressorIndex';
import { addTestComponents, createTestDocument, supersedeTestProduct } from './catalogFixtures';
import { createTestProduct } from './fixtures';

export const formatRouteName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

export function sendRouteRequest(client, route, { params = {}, query = {}, headers = {}, body = undefined }) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  return client[route.method](path)
    .query(query)
    .set(headers)
    .type(Buffer.isBuffer(body) ? 'jpeg' : 'json')
    .send(body);
}

/** Creates one of everything that the catalog, content and warranty routes return. */
export async function createApiCatalog(server) {
  const { database } = server;
  const model = await createTestProduct(server, { kind: 'model', partNo: 'NAC14030A' });
  const compressor = await createTestProduct(server, { kind: 'compressor', partNo: 'ZP31K5E-PFV-830' });
  const supersededPart = await createTestProduct(server, { description: 'Run capacitor' });
  await supersedeTestProduct(server, supersededPart, await createTestProduct(server));
  await addTestComponents(server, model, { Compressor: compressor, Capacitor: supersededPart });

  const productId = compressor.id;
  await database.insertInto('compressors').values({ productId, model: 'ZP31K5E-PFV' }).execute();
  await database
    .insertInto('compressorRatings')
    .values({ productId, refrigerant: 'R-410A', application: 'ac', capacityBtuh: 31_100 })
    .execute();
  await refreshCompressorIndex(database);

  const promotion = await database
    .insertInto('promotions')
    .values({
      code: randomUUID(),
      title: 'Offer',
      body: 'Save',
      validFrom: '2020-01-01',
      validTo: '2999-01-01',
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const serial = 'AB1234CD';
  server.warrantyRecords.push({ serial, model: model.partNo, registered: true, coverages: [], history: [] });
  return { model, compressor, promotion, serial, document: await createTestDocument(server, [model]) };
}
