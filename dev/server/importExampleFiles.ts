import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importFile } from '@coilside/server/src/importers/importFile';
import type pg from 'pg';

const EXAMPLES_DIRECTORY = join(import.meta.dirname, '../../docs/examples');

/** Imports the documentation's example files: store 1, products 1 and 2, account 204817 and one staff member. */
export async function importExampleFiles(pool: pg.Pool): Promise<void> {
  for (const kind of ['stores', 'products', 'inventory', 'accounts', 'staff'] as const) {
    // None of these kinds stores a file.
    await importFile({
      pool,
      kind,
      filePath: join(EXAMPLES_DIRECTORY, `${kind}.csv`),
      filesDirectory: tmpdir(),
    });
  }
}
