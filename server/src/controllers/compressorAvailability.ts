import type { CompressorAvailability } from '@coilside/domain';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { selectCompressorPrices, selectCompressorStock } from '../models/compressorAvailability';
import { countStockImports } from '../models/imports';
import type { Viewer } from './viewer';

const STOCK_CACHE_MS = 60_000;

interface StockRead {
  readAt: Date;
  importCount: number;
  stock: Promise<CompressorAvailability['stock']>;
}

const stockReads = new WeakMap<Database, StockRead>();

/** Stock is the same for every viewer, so a server process reuses it for `STOCK_CACHE_MS`, or until an import. */
async function getStockRead({ database, clock }: ServerContext): Promise<StockRead> {
  const importCount = await countStockImports(database);
  const now = clock.getTime();
  const cachedRead = stockReads.get(database);
  if (cachedRead?.importCount === importCount && now.getTime() - cachedRead.readAt.getTime() < STOCK_CACHE_MS)
    return cachedRead;

  const read = { readAt: now, importCount, stock: selectCompressorStock(database) };
  stockReads.set(database, read);
  read.stock.catch(() => stockReads.delete(database));
  return read;
}

export async function getCompressorAvailability(
  context: ServerContext,
  { viewer }: { viewer: Viewer },
): Promise<CompressorAvailability> {
  const { readAt, stock } = await getStockRead(context);
  return {
    readAt: readAt.toISOString(),
    stock: await stock,
    ...(await selectCompressorPrices(context.database, viewer)),
  };
}
