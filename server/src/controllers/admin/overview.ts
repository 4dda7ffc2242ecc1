import { crossRefQuerySchema, isStockStale, type List } from '@coilside/domain';
import {
  type Activity,
  LOOKUP_RETENTION_DAYS,
  type MissedCompressor,
  type MissedSearch,
  type MissQuery,
  type PeriodQuery,
  type StockAge,
} from '@coilside/domain/admin';
import { compact, sortBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { selectOrderActivity } from '../../models/activity';
import { selectStoreCountTimes } from '../../models/dataStatus';
import {
  type CountedLookup,
  type MissedLookup,
  selectLookupTotals,
  selectMissedLookups,
} from '../../models/lookupCounts';
import { evaluateCrossReference, evaluateSearch } from '../lookups/outcomes';
import { getPeriod, shiftPeriod } from '../lookups/period';

/** A list of misses repeats at most this many lookups. */
const MAX_RECHECK_COUNT = 150;

export async function getActivity(context: ServerContext, query: PeriodQuery): Promise<Activity> {
  const { database } = context;
  const period = await getPeriod(context, query);
  const previousPeriod = shiftPeriod(period, -query.dayCount);
  const { days, totals } = await selectOrderActivity(database, period);
  const previousOrders = await selectOrderActivity(database, previousPeriod);
  const hasPreviousLookups = 2 * query.dayCount <= LOOKUP_RETENTION_DAYS;
  const previousLookups = hasPreviousLookups
    ? await selectLookupTotals(database, previousPeriod)
    : { lookupCount: 0, matchedCount: 0 };
  return {
    firstDate: period.firstDate,
    lastDate: period.lastDate,
    days,
    totals: { ...totals, ...(await selectLookupTotals(database, period)) },
    previousTotals: { ...previousOrders.totals, ...previousLookups },
  };
}

/** Lists the oldest count first. A partial file renews only its own rows, so it does not make a stale store fresh. */
export async function listStockAges({ database, clock }: ServerContext): Promise<List<StockAge>> {
  const items = (await selectStoreCountTimes(database)).map(({ code, name, fullCountAt, partialCountAt }) => {
    const updatedAt = fullCountAt ?? partialCountAt;
    const isStale = isStockStale({ updatedAt }, clock.getTime());
    const latestCountAt = compact([fullCountAt, partialCountAt]).sort().at(-1) ?? null;
    return { storeCode: code, storeName: name, countedAt: isStale ? updatedAt : latestCountAt, isStale };
  });
  return { items: sortBy(items, [({ countedAt }) => countedAt ?? '', 'storeName']) };
}

/** `recheck` repeats a lookup and returns null if it finds something now, so that a fixed miss leaves the list. */
async function listMisses<Miss>(
  context: ServerContext,
  kind: CountedLookup['kind'],
  query: MissQuery,
  recheck: (lookup: MissedLookup) => Promise<Miss | null>,
): Promise<List<Miss>> {
  const period = await getPeriod(context, query);
  const items: Miss[] = [];
  for (const lookup of await selectMissedLookups(context.database, kind, period, MAX_RECHECK_COUNT)) {
    const miss = await recheck(lookup);
    if (miss) items.push(miss);
    if (items.length === query.limit) break;
  }
  return { items };
}

export function listMissedSearches(context: ServerContext, query: MissQuery): Promise<List<MissedSearch>> {
  return listMisses(
    context,
    'search',
    query,
    async ({ text, count }) => (await evaluateSearch(context, text)) && { text, count },
  );
}

export function listMissedCompressors(
  context: ServerContext,
  query: MissQuery,
): Promise<List<MissedCompressor>> {
  return listMisses(context, 'compressor', query, async ({ text: model, answers, count }) => {
    const { data: crossRefQuery = { model } } = crossRefQuerySchema.safeParse({ ...answers, model });
    // A counted model needs no repair, and the search for its near misses is half of a lookup's time.
    const lookup = await evaluateCrossReference(context, { ...crossRefQuery, asTyped: true });
    if (!lookup || lookup.outcome === 'matched') return null;
    return { model, answers, count, refrigerant: lookup.refrigerant, outcome: lookup.outcome };
  });
}
