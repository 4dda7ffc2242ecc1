import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImportKind } from '@coilside/server/src/importers/kinds';
import { stringify } from 'csv-stringify/sync';
import { subHours } from 'date-fns/subHours';
import { partition, uniq } from 'es-toolkit';
import { ACCOUNT_ROWS, PRICE_ROWS, STAFF_ROWS } from './accounts';
import { COMPRESSOR_ROWS } from './compressors';
import { LISTED_PAIR_ROWS } from './compressors/listedPairs';
import { RETIRED_MODEL_ROWS } from './compressors/retiredModels';
import { writeDocuments } from './documents';
import { COMPONENT_ROWS } from './equipment';
import { buildInventoryRows } from './inventory';
import { ALIAS_ROWS } from './parts/aliases';
import { PRODUCT_ROWS } from './products';
import { writePromotions } from './promotions';
import type { CsvRow } from './sampleProduct';
import { buildClosureRows, STALE_STOCK_STORE_CODE, STORE_ROWS } from './stores';
import { TEST_LOGINS } from './testLogins';

const STALE_STOCK_AGE_HOURS = 30;

interface ImportFile {
  kind: ImportKind;
  filePath: string;
  asOf?: Date;
}

/** Writes the sample distributor's CSV files, PDFs and images to `directory`. Returns the CSV files in import order. */
export async function writeImportFiles(directory: string, now: Date): Promise<ImportFile[]> {
  async function writeCsv(
    kind: ImportKind,
    rows: CsvRow[],
    name: string = kind,
    asOf?: Date,
  ): Promise<ImportFile> {
    const filePath = join(directory, `${name}.csv`);
    await writeFile(filePath, stringify(rows, { header: true, columns: uniq(rows.flatMap(Object.keys)) }));
    return { kind, filePath, asOf };
  }

  await mkdir(directory, { recursive: true });
  const [promotionRows, documentRows] = await Promise.all([
    writePromotions(directory, now),
    writeDocuments(directory),
  ]);
  const [staleStockRows, stockRows] = partition(
    buildInventoryRows(),
    (row) => row.store_code === STALE_STOCK_STORE_CODE,
  );
  return Promise.all([
    writeCsv('stores', STORE_ROWS),
    writeCsv('closures', buildClosureRows(now)),
    writeCsv('products', PRODUCT_ROWS),
    writeCsv('compressors', COMPRESSOR_ROWS),
    writeCsv('aliases', ALIAS_ROWS),
    writeCsv('ratings', RETIRED_MODEL_ROWS),
    writeCsv('components', COMPONENT_ROWS),
    writeCsv('crossrefs', LISTED_PAIR_ROWS),
    writeCsv('inventory', stockRows, 'inventory', now),
    writeCsv('inventory', staleStockRows, 'stale-inventory', subHours(now, STALE_STOCK_AGE_HOURS)),
    writeCsv('accounts', ACCOUNT_ROWS),
    writeCsv('prices', PRICE_ROWS),
    writeCsv('staff', STAFF_ROWS),
    writeCsv('managers', [{ email: TEST_LOGINS.manager.email }]),
    writeCsv('documents', documentRows),
    writeCsv('promotions', promotionRows),
  ]);
}
