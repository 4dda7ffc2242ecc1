import { problemSchema } from '@coilside/domain';
import { mapValues, pick, pickBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { ROUTES } from '../src/routes';
import { createTestManager } from './support/adminFixtures';
import { createApiCatalog, formatRouteName, sendRouteRequest } from './support/apiScenario';
import { createTestProduct, createTestStore, createTestUser, setTestStock } from './support/fixtures';
import { createOrderScenario } from './support/orderScenario';
import { BLANK_PHOTO, FAKE_TEXT_RECOGNIZER } from './support/photoFixtures';
import { buildBrokenArbitrary, buildSchemaArbitrary } from './support/schemaArbitrary';
import { setUpTestServer } from './support/testServer';

const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60),
  // A route that takes only an id gets the same known id in half of its runs.
  plugins: [fc.ignoreEqualValues()],
};

const server = await setUpTestServer({ services: { textRecognizer: FAKE_TEXT_RECOGNIZER } });
const catalog = await createApiCatalog(server);

/** Returns the values for the routes that need a backordered line with a proposed substitute. */
async function createWaitingOrder({ product, postOrder }, user) {
  const [waitingProduct, otherStore] = await Promise.all([
    createTestProduct(server),
    createTestStore(server),
  ]);
  await setTestStock(server, waitingProduct, otherStore, 1);
  const lines = [{ productId: waitingProduct.id, qty: 1 }];
  const { id } = (await postOrder({ lines, allowBackorder: true }, { user })).body;
  const { body } = await user.client
    .put(`/staff/orders/${id}/lines/${waitingProduct.id}/substitute`)
    .send({ productId: product.id });
  return {
    id: [id],
    version: [body.version],
    storeId: [otherStore.id],
    productId: [waitingProduct.id, product.id],
    substituteId: [body.lines[0].substitute.id],
    qty: [1],
    pickedQty: [0, 1],
    expectedDate: ['2999-01-01'],
  };
}

/** Creates a user who is customer, staff and manager, and the values with which requests get past a lookup. */
async function createScenario({ path }) {
  const { store, account, product, customer, postOrder } = await createOrderScenario(server);
  const user = await createTestManager(server, { account, staffStore: store });
  const orders = await Promise.all(
    [true, false].map(async (submit) => (await postOrder({ submit }, { user })).body),
  );
  const applicant = await createTestUser(server, { defaultStoreId: store.id });
  await applicant.client.put('/me/account').send({ customerAccountNo: account.accountNo });
  await server.guest.post('/auth/request-code').send({ email: applicant.email });
  const resources = {
    products: [catalog.model, catalog.compressor, product],
    documents: [catalog.document],
    promotions: [catalog.promotion],
    orders,
    questions: [
      (await user.client.post(`/questions?storeId=${store.id}`).type('jpeg').send(BLANK_PHOTO)).body,
    ],
    'account-requests': (await user.client.get('/staff/account-requests')).body.items,
  };
  const knownValues = {
    id: resources[/([\w-]+)\/:id/.exec(path)?.[1]]?.map(({ id }) => id),
    storeId: [store.id],
    defaultStoreId: [store.id],
    productId: [product.id, catalog.compressor.id],
    productIds: [`${product.id},${catalog.compressor.id}`],
    equipmentId: [catalog.model.id],
    modelId: [catalog.model.id],
    userId: [customer.id],
    accountNo: [account.accountNo],
    email: [applicant.email],
    phone: ['214-555-0142'],
    serial: [catalog.serial],
    refrigerant: ['R-410A', 'R-22'],
    voltage: ['208-230', '460'],
    phase: [1, 3],
    confirmedRefrigerant: ['R-22'],
    confirmedVoltage: ['460'],
    confirmedPhase: [3],
    to: ['submitted', 'on_the_way', 'preparing', 'cancelled'],
    version: [1, 2, 3],
    expectedUnitPriceCents: [1000],
    ...(/orders\/:id\/(lines|move)/.test(path) && (await createWaitingOrder({ product, postOrder }, user))),
    ...(path === '/auth/verify' && { code: server.sentMail.at(-1).text.match(/\d{6}/g) }),
  };
  return { client: user.client, knownValues };
}

/** Converts generated values to what HTTP can carry. */
function encodeRequest({ params = {}, query = {}, headers = {}, body = undefined }) {
  const encodeText = (value) =>
    (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
  const entries = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, encodeText(item)]),
  );
  const searchParams = new URLSearchParams(entries);
  // A long poll would wait for up to 25 s.
  if (searchParams.has('after')) searchParams.set('waitSeconds', '0');
  return {
    params: mapValues(params, (value) => encodeText(value).replace(/^\.*$/, '-')),
    query: searchParams.toString(),
    headers: mapValues(headers, (value) => encodeText(value).replace(/[^ -~\u00a0-\u00ff]/g, '')),
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  };
}

test.each(ROUTES.map((route) => [formatRouteName(route), route]))(
  '%s answers valid and broken requests with its response schema or a 4xx problem',
  async (_routeName, route) => {
    const { client, knownValues } = await createScenario(route);
    const arbitraries = mapValues(
      pickBy(pick(route, ['params', 'query', 'headers', 'body']), Boolean),
      (schema) => {
        const jsonSchema = z.toJSONSchema(schema, { io: 'input' });
        return fc.oneof(
          { arbitrary: buildSchemaArbitrary(jsonSchema, knownValues), weight: 2 },
          { arbitrary: buildBrokenArbitrary(jsonSchema, knownValues), weight: 1 },
        );
      },
    );
    if (route.binaryBody?.contentTypes.includes('image/jpeg')) {
      const truncatedPhoto = fc.nat(BLANK_PHOTO.length).map((length) => BLANK_PHOTO.subarray(0, length));
      arbitraries.body = fc.oneof(fc.constant(BLANK_PHOTO), truncatedPhoto);
    }
    let successCount = 0;
    const property = fc.asyncProperty(fc.record(arbitraries), async (request) => {
      const { ok, status, body } = await sendRouteRequest(client, route, encodeRequest(request));
      expect(status).toBeLessThan(500);
      if (ok) successCount += 1;
      if (ok && route.binaryResponse) return;
      // Parsing drops undeclared members, so equality also rules those out.
      expect(body).toEqual((ok ? route.response : problemSchema)?.parse(body) ?? {});
    });
    await fc.assert(property, Object.keys(arbitraries).length > 0 ? RUN_OPTIONS : { numRuns: 1 });
    // An admin route that names a record needs its id and version, so the tests in admin/ cover its success.
    const needsRecord = route.access === 'manager' && Object.keys(arbitraries).length > 0;
    if (!needsRecord) expect(successCount).toBeGreaterThan(0);
  },
);
