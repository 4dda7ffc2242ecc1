import { describe, expect, test } from 'vitest';
import { ROUTES } from '../src/routes';
import { createApiCatalog, formatRouteName, sendRouteRequest } from './support/apiScenario';
import { createTestAccount, createTestStore, createTestUser, setTestStock } from './support/fixtures';
import { createOrderScenario, readNotifications } from './support/orderScenario';
import { BLANK_PHOTO, FAKE_TEXT_RECOGNIZER } from './support/photoFixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer({ services: { textRecognizer: FAKE_TEXT_RECOGNIZER } });
const { model, compressor, document, promotion, serial } = await createApiCatalog(server);

/** The columns of each `statuses` below. */
const USER_KINDS = ['guest', 'pending', 'revoked', 'technician', 'otherTechnician', 'staff', 'otherStaff'];
const TRADE_KINDS = ['technician', 'otherTechnician', 'staff', 'otherStaff'];

const allowAnyone = (status = 200) => USER_KINDS.map(() => status);
const allowSignedIn = (status = 200) => allowAnyone(status).with(0, 401);
const allowTrade = () => [401, 403, 403, 200, 200, 200, 200];
const allowOwner = (status = 200) => [401, 404, 404, status, 404, 404, 404];
const allowParties = () => allowOwner().with(5, 200);
const allowStaff = (status = 200, otherStoreStatus = status) => [
  401,
  403,
  403,
  403,
  403,
  status,
  otherStoreStatus,
];

const RESTRICTED_DATA = {
  price: { pattern: /Cents"/, allowedKinds: TRADE_KINDS },
  accountPrice: { pattern: /:77731\b/, allowedKinds: ['technician', 'staff'] },
  stock: { pattern: /"(stock|inventory|onHand|reserved|availableCount)"/, allowedKinds: TRADE_KINDS },
  warranty: { pattern: /"coverages"/, allowedKinds: TRADE_KINDS },
  order: { pattern: /OWNER-ORDER/, allowedKinds: ['technician', 'staff'] },
  revokedOrder: { pattern: /REVOKED-ORDER/, allowedKinds: ['staff'] },
  question: { pattern: /OWNER-QUESTION/, allowedKinds: ['technician', 'staff'] },
  draft: { pattern: /OWNER-DRAFT/, allowedKinds: ['technician'] },
};

/** The technician and the revoked user each have an order on one account, with a notification about it. */
async function createScenario() {
  const { store, account, product, customer, staff, postOrder, buildLines } =
    await createOrderScenario(server);
  const { accountNo } = account;
  const prices = [product, compressor].map(({ id }) => ({
    accountId: account.id,
    productId: id,
    priceCents: 77_731,
  }));
  const [pending, revoked, otherTechnician, otherStaff] = await Promise.all([
    createTestUser(server, { defaultStoreId: store.id }),
    createTestUser(server, { account }),
    createTestUser(server, { account: await createTestAccount(server) }),
    createTestUser(server, { staffStore: await createTestStore(server) }),
    server.database.insertInto('accountPrices').values(prices).execute(),
    setTestStock(server, compressor, store, 3),
  ]);
  async function createShortOrder(user, poName) {
    const { body } = await postOrder({ poName }, { user }).expect(201);
    const path = `/staff/orders/${body.id}/lines/${product.id}/short`;
    return (await staff.client.put(path).send({ note: poName }).expect(200)).body;
  }
  /** Returns the request parts for the backordered line of a new order, for which staff propose `product`. */
  async function createWaitingLine(user, poName) {
    const lines = [{ productId: model.id, qty: 1 }];
    const { id } = (await postOrder({ poName, lines, allowBackorder: true }, { user }).expect(201)).body;
    const request = staff.client.put(`/staff/orders/${id}/lines/${model.id}/substitute`);
    const { body } = await request.send({ productId: product.id }).expect(200);
    const answer = { substituteId: body.lines[0].substitute.id, decision: 'accept' };
    const move = { storeId: otherStaff.staffStoreId, version: body.version, allowBackorder: true };
    return { params: { id, productId: model.id }, answer, move };
  }
  const waitingLine = await createWaitingLine(customer, 'OWNER-ORDER');
  const revokedLine = await createWaitingLine(revoked, 'REVOKED-ORDER');
  const order = await createShortOrder(customer, 'OWNER-ORDER');
  const revokedOrder = await createShortOrder(revoked, 'REVOKED-ORDER');
  const { body: draft } = await postOrder({ poName: 'OWNER-DRAFT', submit: false }).expect(201);
  await staff.client.post('/staff/account-revocations').send({ userId: revoked.id, accountNo }).expect(204);
  await pending.client.put('/me/account').send({ customerAccountNo: accountNo }).expect(200);
  const { body: requests } = await staff.client.get('/staff/account-requests');
  const questionRequest = customer.client
    .post('/questions')
    .query({ storeId: store.id, model: 'OWNER-QUESTION' });
  const { body: question } = await questionRequest.type('jpeg').send(BLANK_PHOTO).expect(201);
  const guest = { client: server.guest };
  return {
    users: { guest, pending, revoked, technician: customer, otherTechnician, staff, otherStaff },
    accountRequest: requests.items.find((request) => request.userId === pending.id),
    storeId: store.id,
    lineParams: { id: order.id, productId: product.id },
    buildOrder: (...lineArguments) => ({
      storeId: store.id,
      submit: true,
      lines: buildLines(...lineArguments),
    }),
    ...{ accountNo, order, revokedOrder, draft, waitingLine, revokedLine, question },
  };
}

/** `expectedData` names the restricted data that some user must receive, which shows that its pattern works. */
const defineCase = (statuses, expectedData = [], buildRequest = (_scenario, _kind) => ({})) => ({
  statuses,
  expectedData,
  buildRequest,
});
const defineCatalogCase = (statuses, request) =>
  defineCase(statuses, ['price', 'accountPrice', 'stock'], ({ storeId }) => ({
    ...request,
    query: { storeId, ...request.query },
  }));
const defineOrderCase = (statuses, body = undefined) =>
  defineCase(statuses, ['order'], ({ lineParams }) => ({ params: lineParams, body }));
const defineRevokedCase = (statuses, body = undefined) =>
  defineCase(statuses, [], ({ revokedOrder }) => ({ params: revokedOrder, body }));

const defineWaitingCase = (statuses, buildBody = (_waitingLine, _productId) => undefined) =>
  defineCase(statuses, ['order'], ({ waitingLine, lineParams }) => ({
    params: waitingLine.params,
    body: buildBody(waitingLine, lineParams.productId),
  }));
const defineCustomerCases = (bodyName) => [
  defineWaitingCase(allowOwner(), (waitingLine) => waitingLine[bodyName]),
  defineCase(allowOwner(404), [], ({ revokedLine }) => ({
    params: revokedLine.params,
    body: revokedLine[bodyName],
  })),
];

const defineQuestionCase = (statuses, expectedData = [], request = {}) =>
  defineCase(statuses, expectedData, ({ question }) => ({ params: question, ...request }));

const CASES_BY_ROUTE = {
  'GET /health': [defineCase(allowAnyone())],
  'GET /stores': [defineCase(allowAnyone())],
  'GET /distributor': [defineCase(allowAnyone())],
  'GET /documents': [defineCase(allowAnyone())],
  'GET /documents/:id': [defineCase(allowAnyone(), [], () => ({ params: document }))],
  'GET /promotions': [defineCase(allowAnyone())],
  'GET /promotions/:id': [defineCase(allowAnyone(), [], () => ({ params: promotion }))],
  'GET /promotions/:id/products': [defineCase(allowAnyone(), [], () => ({ params: promotion }))],
  'GET /search': [defineCatalogCase(allowAnyone(), { query: { q: model.partNo } })],
  'POST /lookups': [defineCase(allowAnyone(204), [], () => ({ body: { kind: 'search', q: 'zorbo' } }))],
  'GET /search/facets': [defineCase(allowAnyone(), [], () => ({ query: { q: model.partNo } }))],
  'GET /products/:id': [defineCatalogCase(allowAnyone(), { params: model })],
  'GET /products/:id/substitutes': [defineCase(allowAnyone(), [], () => ({ params: model }))],
  'GET /scan': [defineCase(allowAnyone(), ['accountPrice'], () => ({ query: { code: compressor.partNo } }))],
  'GET /crossref': [defineCatalogCase(allowAnyone(), { query: { model: compressor.partNo } })],
  'GET /crossref/snapshot': [defineCase(allowAnyone())],
  'GET /crossref/kit': [defineCatalogCase(allowAnyone(), { query: { productId: compressor.id } })],
  'GET /crossref/availability': [defineCase(allowTrade(), ['price', 'accountPrice', 'stock'])],
  'GET /availability': [defineCatalogCase(allowTrade(), { query: { productIds: compressor.id } })],
  'GET /inventory': [defineCase(allowTrade(), ['stock'], () => ({ query: { productId: compressor.id } }))],
  'GET /warranty': [defineCase(allowTrade(), ['warranty', 'accountPrice'], () => ({ query: { serial } }))],

  'POST /auth/request-code': [
    defineCase(allowAnyone(204), [], (_scenario, kind) => ({ body: { email: `${kind}@example.com` } })),
  ],
  'POST /auth/verify': [
    defineCase(allowAnyone(400), [], ({ users }) => ({ body: { email: users.staff.email, code: '000000' } })),
  ],
  'POST /auth/sign-out': [defineCase(allowSignedIn(204))],
  'GET /me': [defineCase(allowSignedIn())],
  'PATCH /me': [
    defineCase(allowSignedIn(), [], () => ({ body: { units: 'metric' } })),
    ...[
      { role: 'staff' },
      { staffStoreId: '1' },
      { accountStatus: 'approved' },
      { customerAccountNo: 'A1' },
    ].map((body) => defineCase(allowSignedIn(400), [], () => ({ body }))),
  ],
  'DELETE /me': [defineCase(allowSignedIn(204))],
  'GET /me/accounts': [defineCase(allowSignedIn())],
  'PUT /me/account': [
    defineCase(allowSignedIn(), [], ({ accountNo }) => ({ body: { customerAccountNo: accountNo } })),
  ],
  'GET /notifications': [defineCase(allowSignedIn(), ['order', 'revokedOrder'])],
  'GET /notifications/poll': [
    defineCase(allowSignedIn(), ['order', 'revokedOrder'], () => ({ query: { after: 0, waitSeconds: 0 } })),
  ],
  'POST /notifications/read': [defineCase(allowSignedIn(204), [], () => ({ body: { throughId: '1' } }))],

  'POST /orders': [
    defineCase([401, 403, 403, 201, 201, 403, 403], ['accountPrice'], ({ buildOrder }) => ({
      headers: { 'Idempotency-Key': 'shared-by-all-users' },
      body: buildOrder(1),
    })),
    defineCase([401, 403, 403, 409, 409, 403, 403], ['stock'], ({ buildOrder }) => ({
      body: buildOrder(999),
    })),
    defineCase([401, 403, 403, 409, 409, 403, 403], ['accountPrice'], ({ buildOrder }) => ({
      body: buildOrder(1, { expectedUnitPriceCents: 1 }),
    })),
  ],
  'GET /orders': [defineCase(allowSignedIn(), ['order', 'draft'])],
  'GET /orders/:id': [defineOrderCase(allowOwner()), defineRevokedCase(allowOwner(404))],
  'PATCH /orders/:id': [
    defineOrderCase(allowOwner(), { version: 2, note: 'Edited' }),
    defineOrderCase(allowOwner(409), { version: 99 }),
    defineRevokedCase(allowOwner(404), { version: 99 }),
  ],
  'POST /orders/:id/transition': [
    defineOrderCase([401, 404, 404, 200, 404, 409, 404], { to: 'cancelled' }),
    defineOrderCase([401, 404, 404, 409, 404, 200, 404], { to: 'preparing' }),
    defineRevokedCase([401, 404, 404, 404, 404, 409, 404], { to: 'cancelled' }),
    defineCase(allowOwner(409), ['draft'], ({ draft }) => ({ params: draft, body: { to: 'ready' } })),
  ],
  'POST /orders/:id/arrival': [
    defineOrderCase(allowOwner(), { status: 'on_the_way' }),
    defineOrderCase(allowOwner(409), { status: 'arrived' }),
    defineRevokedCase(allowOwner(404), { status: 'arrived' }),
  ],
  'POST /orders/:id/move': defineCustomerCases('move'),
  'POST /orders/:id/lines/:productId/substitute/answer': defineCustomerCases('answer'),

  'POST /nameplates/read': [defineCase(allowSignedIn(), [], () => ({ body: BLANK_PHOTO }))],
  'POST /questions': [
    defineCase([401, 403, 403, 201, 201, 403, 403], [], ({ storeId }) => ({
      query: { storeId, model: 'ZP31' },
    })),
  ],
  'GET /questions': [defineCase(allowSignedIn(), ['question'])],
  'GET /questions/:id': [defineQuestionCase(allowParties(), ['question'])],
  'GET /questions/:id/photo': [defineQuestionCase(allowParties())],
  'DELETE /questions/:id': [defineQuestionCase(allowOwner(204))],
  'GET /staff/questions': [defineCase(allowStaff(), ['question'])],
  'GET /staff/questions/:id/grade': [
    defineQuestionCase(allowStaff(200, 404), ['accountPrice', 'stock'], {
      query: { productId: compressor.id },
    }),
  ],
  'PUT /staff/questions/:id/reply': [
    defineQuestionCase(allowStaff(200, 404), ['question', 'accountPrice'], {
      body: { productId: compressor.id, version: 1 },
    }),
  ],

  'GET /staff/orders/search': [defineCase(allowStaff(), ['order', 'revokedOrder'])],
  'GET /staff/orders': [
    defineCase(allowStaff(), ['order', 'revokedOrder']),
    defineCase(allowStaff(200, 403), ['order'], ({ storeId }) => ({ query: { storeId } })),
  ],
  'GET /staff/orders/:id': [
    defineOrderCase(allowStaff(200, 404)),
    defineCase(allowStaff(404), [], ({ draft }) => ({ params: draft })),
  ],
  'POST /staff/orders/:id/cancel': [defineOrderCase(allowStaff(200, 404), { reason: 'Damaged' })],
  'PUT /staff/orders/:id/lines/:productId/short': [
    defineOrderCase(allowStaff(200, 404), { note: 'None left' }),
  ],
  'DELETE /staff/orders/:id/lines/:productId/short': [defineOrderCase(allowStaff(200, 404))],
  'PUT /staff/orders/:id/erp-number': [defineOrderCase(allowStaff(200, 404), { erpNumber: 'SO-1' })],
  'POST /staff/orders/:id/lines': [
    defineOrderCase(allowStaff(200, 404), { productId: compressor.id, qty: 1, version: 2 }),
    defineOrderCase(allowStaff(409, 404), { productId: compressor.id, qty: 1, version: 99 }),
  ],
  'PUT /staff/orders/:id/lines/:productId/pick': [defineOrderCase(allowStaff(200, 404), { pickedQty: 0 })],
  'DELETE /staff/orders/:id/lines/:productId/pick': [defineOrderCase(allowStaff(200, 404))],
  'PUT /staff/orders/:id/lines/:productId/expected-date': [
    defineWaitingCase(allowStaff(200, 404), () => ({ expectedDate: '2999-01-01' })),
  ],
  'GET /staff/orders/:id/lines/:productId/substitute-quote': [
    defineCase(allowStaff(200, 404), ['accountPrice', 'stock'], ({ waitingLine, lineParams }) => ({
      params: waitingLine.params,
      query: { productId: lineParams.productId },
    })),
  ],
  'PUT /staff/orders/:id/lines/:productId/substitute': [
    defineWaitingCase(allowStaff(200, 404), (_waitingLine, productId) => ({ productId, note: 'Same size' })),
  ],
  'DELETE /staff/orders/:id/lines/:productId/substitute': [defineWaitingCase(allowStaff(200, 404))],
  'POST /staff/orders/:id/lines/:productId/substitute/answer': [
    defineWaitingCase(allowStaff(200, 404), ({ answer }) => answer),
  ],
  'GET /staff/shortages': [defineCase(allowStaff())],
  'DELETE /staff/shortages/:productId': [
    defineCase(allowStaff(204), [], ({ lineParams }) => ({ params: lineParams })),
  ],
  'GET /staff/account-requests': [defineCase(allowStaff())],
  'POST /staff/account-requests/:id/decision': [
    defineCase(allowStaff(204, 404), [], ({ accountRequest }) => ({
      params: accountRequest,
      body: { decision: 'approve' },
    })),
  ],
  'GET /staff/account-members': [defineCase(allowStaff())],
  'POST /staff/account-revocations': [
    defineCase(allowStaff(204), [], ({ users }, kind) => {
      const { id, customerAccountNo } = kind === 'otherStaff' ? users.otherTechnician : users.technician;
      return { body: { userId: id, accountNo: customerAccountNo } };
    }),
  ],
};

/** admin/access.test.ts covers the others. */
const APP_ROUTES = ROUTES.filter(({ access }) => access !== 'manager');
const readOnlyScenario = await createScenario();

test('has cases for exactly the routes of the route table', () => {
  expect(Object.keys(CASES_BY_ROUTE).sort()).toEqual(APP_ROUTES.map(formatRouteName).sort());
});

describe.each(APP_ROUTES.map((route) => [formatRouteName(route), route]))('%s', (routeName, route) => {
  test.each(CASES_BY_ROUTE[routeName] ?? [])(
    'returns $statuses and no restricted data to the wrong user',
    async ({ statuses, expectedData, buildRequest }) => {
      const isReadOnly = route.method === 'get' || statuses.every((status) => status >= 400);
      const scenario = isReadOnly ? readOnlyScenario : await createScenario();
      // Refusals go first, so that none is the effect of another user's successful request.
      const attempts = USER_KINDS.map((kind, index) => [kind, statuses[index]]).sort((a, b) => b[1] - a[1]);
      const receivedData = [];
      for (const [kind, expectedStatus] of attempts) {
        const response = await sendRouteRequest(
          scenario.users[kind].client,
          route,
          buildRequest(scenario, kind),
        );
        expect(response.status, `${kind}: ${response.text}`).toBe(expectedStatus);
        expect(response.headers['cache-control']).toBe('no-store');
        for (const [name, { pattern, allowedKinds }] of Object.entries(RESTRICTED_DATA)) {
          if (!pattern.test(response.text)) continue;
          expect(allowedKinds, `${name} in ${response.text}`).toContain(kind);
          receivedData.push(name);
        }
      }
      expect(receivedData).toEqual(expect.arrayContaining(expectedData));
    },
  );
});

test.each(['revoked', 'moved'])('takes orders and their notifications from %s staff', async (change) => {
  const { users, order } = await createScenario();
  const { database } = server;
  const query =
    change === 'revoked'
      ? database.deleteFrom('staffMembers')
      : database.updateTable('staffMembers').set({ storeId: users.otherStaff.staffStoreId });
  expect(await readNotifications(users.staff)).toHaveLength(8);
  await query.where('email', '=', users.staff.email).execute();
  await users.staff.client.get(`/staff/orders/${order.id}`).expect(change === 'revoked' ? 403 : 404);
  expect(await readNotifications(users.staff)).toEqual([]);
});

describe('an account request', () => {
  const requestAccount = (user, customerAccountNo) =>
    user.client.put('/me/account').send({ customerAccountNo });

  test('notifies all staff when the default store has none, and does not name the user', async () => {
    const staff = await createTestUser(server, { staffStore: await createTestStore(server) });
    const user = await createTestUser(server, {
      name: 'Tyler',
      defaultStoreId: (await createTestStore(server)).id,
    });
    await requestAccount(user, '204817').expect(200);
    expect(await readNotifications(staff)).toMatchObject([
      { body: 'A technician asks to use account 204817.' },
    ]);
  });

  test('is refused the sixth time in an hour, while an approved account can still be selected', async () => {
    const { store, account, staff } = await createOrderScenario(server);
    const user = await createTestUser(server, { account, defaultStoreId: store.id });
    for (const accountNo of ['1', '2', '3', '4', '5', '5']) await requestAccount(user, accountNo).expect(200);
    await requestAccount(user, '6').expect(429);
    await requestAccount(user, account.accountNo).expect(200);
    expect(await readNotifications(staff)).toHaveLength(5);
  });
});
