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

/** Rows of `lookup_counts` per day and kind. Anyone can add the first 300, and only customers and staff the rest. */
const MAX_DAILY_ROW_COUNTS = { trade: 2000, other: 300 };

/**
 * Tells part numbers from serials, which have the same form. A serial names one unit, so it has a warranty record or
 * interests a single customer account. A number stays suspect while the warranty source fails.
 */
async function mayHoldSerial(
  { lookupLimiter, warrantySource }: ServerContext,
  accountId: string | null | undefined,
  numbers: string[],
): Promise<boolean> {
  if (!accountId) return numbers.length > 0;
  const accountCounts = await Promise.all(
    numbers.map((number) => lookupLimiter.countAccounts(number, accountId)),
  );
  if (accountCounts.includes(1)) return true;
  const records = await Promise.all(
    numbers.map((serial) => warrantySource.findRecord({ serial }).catch(() => true)),
  );
  return records.some(Boolean);
}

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
  const isTextAllowed = !(await mayHoldSerial(context, viewer?.accountId, lookup.possibleSerials));

  const { lastDate: date } = await getPeriod(publicContext, { dayCount: 1 });
  const row = { ...lookup, date, storeId: viewer?.user.defaultStoreId ?? null };
  const maxRowCount = MAX_DAILY_ROW_COUNTS[hasTradeAccess(viewer?.user ?? null) ? 'trade' : 'other'];
  if (row.kind === 'search') await deleteUnfinishedSearches(database, date, row.storeId, row.key);
  const isCounted = isTextAllowed && (await incrementLookupCount(database, row, maxRowCount));
  if (!isCounted && row.kind === 'compressor')
    await incrementLookupCount(database, { ...row, ...WITHOUT_TEXT }, Infinity);
}

export async function deleteExpiredLookupCounts(context: ServerContext): Promise<void> {
  const { firstDate } = await getPeriod(context, { dayCount: LOOKUP_RETENTION_DAYS });
  await deleteLookupCountsBefore(context.database, firstDate);
}
