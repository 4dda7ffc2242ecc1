import type { ServerContext } from '@coilside/server/src/context';
import { evaluateCrossReference, evaluateSearch } from '@coilside/server/src/controllers/lookups/outcomes';
import { getPeriod, shiftPeriod } from '@coilside/server/src/controllers/lookups/period';
import { createPool } from '@coilside/server/src/database/connection';
import { selectLookupTotals } from '@coilside/server/src/models/lookupCounts';
import { compact, pick, range } from 'es-toolkit';
import { getSeededFraction } from './sampleProduct';

const DAY_COUNT = 21;
const HISTORY_EMAIL = 'walter@example.com';
/** Real order numbers start at 1001. */
const HISTORY_ORDER_COUNT = 1000;

const COMPRESSOR_LOOKUPS: [model: string, dailyCount: number, refrigerant?: string][] = [
  ['ZR32K3-PFV', 14],
  ['ZP31K5E-PFV', 12],
  ['ZP42K5E-PFV', 10],
  ['ZP25K5E-PFV', 8],
  ['ZP51K5E-TF5', 6],
  ['ZR42K3-PFV', 6],
  ['ZR61KC-TF5', 4, 'R-22'],
  ['H29B33UABCA', 3],
  ['ZP54K5E-TFD', 3],
  ['9RB1-0765-TFC', 1, 'R-404A'],
  ['CF09K6E-PFV', 1.6, 'R-404A'],
  ['YA42K1E-TFD', 1.1],
  ['ZR144KC-TFE', 0.8, 'R-22'],
  ['ZP182KCE-TED', 0.6],
  ['KTQ-240-MX', 0.5],
];

const MISSED_SEARCHES: [q: string, dailyCount: number][] = [
  ['pookie', 2],
  ['TRCFD405', 1.4],
  ['sniffer', 1],
  ['squirrel cage', 0.8],
  ['ICM492', 0.7],
  ['doghouse', 0.6],
  ['gooseneck', 0.5],
];

async function addLookupCounts(context: ServerContext): Promise<void> {
  const { database } = context;
  const today = await getPeriod(context, { dayCount: 1 });
  const stores = await database.selectFrom('stores').select('id').orderBy('id').execute();
  const lookups = await Promise.all([
    ...COMPRESSOR_LOOKUPS.map(async ([model, dailyCount, refrigerant]) => ({
      dailyCount,
      lookup: await evaluateCrossReference(context, { model, refrigerant }),
    })),
    ...MISSED_SEARCHES.map(async ([q, dailyCount]) => ({
      dailyCount,
      lookup: await evaluateSearch(context, q),
    })),
  ]);
  const rows = range(DAY_COUNT).flatMap((dayIndex) =>
    lookups.map(({ dailyCount, lookup }) => {
      const seed = `${dayIndex} ${lookup?.key}`;
      const count = Math.round(dailyCount * (1.6 - dayIndex / 50 - getSeededFraction(`${seed} count`)));
      const store = stores[Math.floor(stores.length * getSeededFraction(`${seed} store`))];
      if (!lookup || !store || count === 0) return null;
      const { lastDate: date } = shiftPeriod(today, -dayIndex);
      return {
        ...pick(lookup, ['kind', 'key', 'text', 'outcome']),
        answers: JSON.stringify(lookup.answers),
        date,
        storeId: store.id,
        count,
      };
    }),
  );
  await database.insertInto('lookupCounts').values(compact(rows)).execute();
}

/** Copies the first picked-up order to the working hours of the days before `$1` in time zone `$2`, for the user `$3`. */
const COPY_ORDERS_SQL = `
  WITH original AS (SELECT * FROM orders WHERE state = 'picked_up' ORDER BY id LIMIT 1),
  draws AS (
    SELECT id, $1::date - 1 - floor(${DAY_COUNT} * (1 - id / ${HISTORY_ORDER_COUNT}::float) ^ 1.1)::integer AS date,
      abs(hashint4(id) % 1000) / 1000.0 AS time_fraction, abs(hashint4(-id) % 1000) / 1000.0 AS wait_fraction
    FROM generate_series(1, ${HISTORY_ORDER_COUNT}::integer) id
  ), copies AS (
    INSERT INTO orders (id, user_id, account_id, store_id, state, state_group, totals, fulfillment, erp_number,
      created_at, submitted_at, arrived_at, picked_up_at, updated_at) OVERRIDING SYSTEM VALUE
    SELECT draws.id, (SELECT id FROM users WHERE email = $3), account_id,
      (SELECT id FROM stores WHERE curbside_enabled ORDER BY hashint8(id * 1000 + draws.id) LIMIT 1),
      state, state_group, totals, fulfillment, 'SO-' || (70000 + draws.id), start_time, start_time, arrival_time, end_time, end_time
    FROM original, draws,
      LATERAL (SELECT (date + time '07:00' + time_fraction * interval '8 hours') AT TIME ZONE $2) submission (start_time),
      LATERAL (SELECT start_time + interval '40 minutes') arrival (arrival_time),
      LATERAL (SELECT arrival_time + (1 + wait_fraction * (9 - extract(isodow FROM date))) * interval '1 minute') pickup (end_time)
    WHERE extract(isodow FROM date) < 6 OR (extract(isodow FROM date) = 6 AND time_fraction < 0.45)
    RETURNING id
  )
  INSERT INTO order_lines SELECT line.* FROM copies, original JOIN order_lines ON order_id = original.id,
    jsonb_populate_record(order_lines, jsonb_build_object('order_id', copies.id)) line`;

async function replaceOrders(context: ServerContext): Promise<void> {
  const { database, clock, settings } = context;
  const { lastDate, timeZone } = await getPeriod(context, { dayCount: 1 });
  await database.deleteFrom('orders').where('id', '<=', String(HISTORY_ORDER_COUNT)).execute();
  await database
    .insertInto('users')
    .values({ email: HISTORY_EMAIL, name: 'Walter Nguyen', createdAt: clock.getTime() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const pool = createPool(settings.DATABASE_URL, console.error);
  await pool.query(COPY_ORDERS_SQL, [lastDate, timeZone, HISTORY_EMAIL]).finally(() => pool.end());
}

/** Fills the admin's Overview and review with three weeks of orders and lookups. Counts of the last week are kept. */
export async function createSampleHistory(context: ServerContext): Promise<void> {
  await replaceOrders(context);
  const { lookupCount } = await selectLookupTotals(
    context.database,
    await getPeriod(context, { dayCount: 7 }),
  );
  if (lookupCount === 0) await addLookupCounts(context);
}
