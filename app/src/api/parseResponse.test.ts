import {
  createListSchema,
  crossRefResponseSchema,
  notificationPollSchema,
  orderSchema,
  scanResultSchema,
  userSchema,
} from '@coilside/domain';
import { z } from 'zod';
import { createUser } from '../../test/fixtures';
import { createOrder } from '../../test/orderFixtures';
import { parseResponse } from './parseResponse';

const order = orderSchema.parse(createOrder());

it('omits only the orders whose state is unknown', () => {
  const items = [{ ...order, state: 'on_hold' }, order, { ...order, state: 'returned', totals: null }];
  expect(parseResponse(createListSchema(orderSchema), { items })).toEqual({
    status: 'partial',
    body: { items: [order] },
  });
});

it('omits a match whose grade is unknown', () => {
  const matchSchema = crossRefResponseSchema.shape.matches.element.pick({ compatibility: true });
  const matches = [{ compatibility: 'unsafe' }, { compatibility: 'direct' }];
  expect(parseResponse(z.object({ matches: z.array(matchSchema) }), { matches })).toEqual({
    status: 'partial',
    body: { matches: [{ compatibility: 'direct' }] },
  });
});

it('keeps an order whose line has an unknown kind and whose history has an unknown event', () => {
  const event = {
    type: 'invoiced',
    actor: 'staff',
    actorName: null,
    details: [],
    createdAt: order.createdAt,
  };
  const lines = order.lines.map((line) => ({ ...line, kind: 'tool' }));
  expect(parseResponse(orderSchema, { ...order, lines, history: [...order.history, event] }).body).toEqual(
    order,
  );
});

it('keeps a notification whose target is unknown, and advances the cursor', () => {
  const notification = { id: '9', title: 'Claim paid', body: '', read: false, createdAt: order.createdAt };
  const response = { items: [{ ...notification, target: { kind: 'claim', id: '3' } }], cursor: '9' };
  expect(parseResponse(notificationPollSchema, response)).toEqual({
    status: 'complete',
    body: { items: [{ ...notification, target: null }], cursor: '9' },
  });
});

it('gives an unknown role and account status the least access', () => {
  expect(
    parseResponse(userSchema, createUser({ role: 'driver', accountStatus: 'on_hold' })).body,
  ).toMatchObject({
    role: 'tech',
    accountStatus: 'none',
  });
});

it.each([
  ["an order's state", orderSchema, { ...order, state: 'on_hold' }],
  ["a scan result's kind", scanResultSchema, { kind: 'invoice' }],
  ['a nullable enum', z.object({ hold: z.enum(['credit']).nullable() }), { hold: 'recall' }],
  [
    "an enum in an order's line",
    z.object({ lines: z.array(z.object({ status: z.enum(['open']) })) }),
    { lines: [{ status: 'lost' }] },
  ],
])('needs an update for an unknown value of %s', (_field, schema, response) => {
  expect(parseResponse(schema, response).status).toBe('outdated');
});

it('reports a missing enum value as invalid', () => {
  expect(parseResponse(orderSchema, { ...order, state: undefined }).status).toBe('invalid');
});
