import { hasTradeAccess, type LookupReport } from '@coilside/domain';
import { LOOKUP_RETENTION_DAYS } from '@coilside/domain/admin';
import type { ServerContext } from '../../context';
import {
  deleteLookupCountsBefore,
  deleteUnfinishedSearches,
  incrementLookupCount,
} from '../../models/lookupCounts';
import type { Viewer } from '../viewer';
import { evaluateCrossReference, evaluateSearch, WITHOUT_TEXT } from './outcomes';
import { getPeriod } from './period';

/** Rows of `lookup_counts` per day and kind. Once it has `other` rows, only customers and staff can add more. */
const MAX_DAILY_ROW_COUNTS = { trade: 2000, other: 300 };

/** Counts a lookup with the outcome that the server itself finds. A client's repeat within an hour is not counted. */
export async function countLookup(
  context: ServerContext,
  { viewer, address, body }: { viewer: Viewer | null; address: string; body: LookupReport },
): Promise<void> {
  const client = viewer?.user.id ?? address;
  if (!(await context.lookupLimiter.acceptReport(client))) return;
  // Anyone can send a report, so it stays off the connections that orders need.
  const database = context.databases.publicRead;
  const publicContext = { ...context, database };
  const lookup = await (body.kind === 'search'
    ? evaluateSearch(publicContext, body.q)
    : evaluateCrossReference(publicContext, body.query));
  if (!lookup) return;
  const lookupKey = `${lookup.kind} ${lookup.key || JSON.stringify(body)}`;
  if (!(await context.lookupLimiter.acceptLookup(client, lookupKey))) return;

  const { lastDate: date } = await getPeriod(publicContext, { dayCount: 1 });
  const row = { ...lookup, date, storeId: viewer?.user.defaultStoreId ?? null };
  const maxRowCount = MAX_DAILY_ROW_COUNTS[hasTradeAccess(viewer?.user ?? null) ? 'trade' : 'other'];
  if (row.kind === 'search') await deleteUnfinishedSearches(database, date, row.storeId, row.key);
  const isCounted = await incrementLookupCount(database, row, maxRowCount);
  if (!isCounted && row.kind === 'compressor')
    await incrementLookupCount(database, { ...row, ...WITHOUT_TEXT }, Infinity);
}

export async function deleteExpiredLookupCounts(context: ServerContext): Promise<void> {
  const { firstDate } = await getPeriod(context, { dayCount: LOOKUP_RETENTION_DAYS });
  await deleteLookupCountsBefore(context.database, firstDate);
}
