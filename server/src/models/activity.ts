import type { OrderActivity } from '@coilside/domain/admin';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** A range of days in `timeZone`, at one store or at all of them. */
export interface Period {
  firstDate: string;
  lastDate: string;
  timeZone: string;
  storeId?: string;
}

/** A median, because one order that staff forget to close would dominate an average. */
export async function selectOrderActivity(
  database: Database,
  { firstDate, lastDate, timeZone, storeId }: Period,
): Promise<{ days: (OrderActivity & { date: string })[]; totals: OrderActivity }> {
  const startTime = sql`${firstDate}::timestamp AT TIME ZONE ${timeZone}`;
  const endTime = sql`(${lastDate}::date + 1)::timestamp AT TIME ZONE ${timeZone}`;
  const isAtStore = storeId ? sql`store_id = ${storeId}` : sql`true`;
  const { rows } = await sql<OrderActivity & { date: string }>`
    SELECT date, sum(order_count)::integer AS order_count,
      percentile_cont(0.5) WITHIN GROUP (ORDER BY wait_minutes) AS curb_wait_minutes
    FROM (
      SELECT (submitted_at AT TIME ZONE ${timeZone})::date, 1, NULL::float FROM orders
      WHERE submitted_at >= ${startTime} AND submitted_at < ${endTime} AND previous_order_id IS NULL AND ${isAtStore}
      UNION ALL
      SELECT (picked_up_at AT TIME ZONE ${timeZone})::date, 0, extract(epoch FROM picked_up_at - arrived_at) / 60
      FROM orders
      WHERE picked_up_at >= ${startTime} AND picked_up_at < ${endTime} AND picked_up_at >= arrived_at AND ${isAtStore}
      UNION ALL
      SELECT generate_series(${firstDate}::timestamp, ${lastDate}::timestamp, '1 day')::date, 0, NULL
    ) events (date, order_count, wait_minutes)
    GROUP BY ROLLUP (date) ORDER BY date NULLS FIRST
  `.execute(database);
  const [totals, ...days] = rows;
  return {
    days,
    totals: { orderCount: totals?.orderCount ?? 0, curbWaitMinutes: totals?.curbWaitMinutes ?? null },
  };
}
