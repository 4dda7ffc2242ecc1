import type { CompressorAvailability } from '@coilside/domain';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { selectCompressorPrices, selectCompressorStock } from '../models/compressorAvailability';
import type { Viewer } from './viewer';

const STOCK_CACHE_MS = 60_000;

interface StockRead {
  readAt: Date;
  stock: Promise<CompressorAvailability['stock']>;
}

const stockReads = new WeakMap<Database, StockRead>();

/** Stock is the same for every viewer, so a server process reads it at most once in `STOCK_CACHE_MS`. */
function getStockRead({ database, clock }: ServerContext): StockRead {
  const now = clock.getTime();
  const cachedRead = stockReads.get(database);
  if (cachedRead && now.getTime() - cachedRead.readAt.getTime() < STOCK_CACHE_MS) return cachedRead;

  const read = { readAt: now, stock: selectCompressorStock(database) };
  stockReads.set(database, read);
  read.stock.catch(() => stockReads.delete(database));
  return read;
}

export async function getCompressorAvailability(
  context: ServerContext,
  { viewer }: { viewer: Viewer },
): Promise<CompressorAvailability> {
  const { readAt, stock } = getStockRead(context);
  return {
    readAt: readAt.toISOString(),
    stock: await stock,
    ...(await selectCompressorPrices(context.database, viewer)),
  };
}
