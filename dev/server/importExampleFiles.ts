import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importFile } from '@coilside/server/src/importers/importFile';
import type pg from 'pg';

/** The documentation's example files: store 1, products 1 and 2, account 204817 and one staff member. */
export const EXAMPLE_FILES = (['stores', 'products', 'inventory', 'accounts', 'staff'] as const).map(
  (kind) => ({
    kind,
    filePath: join(import.meta.dirname, `../../docs/examples/${kind}.csv`),
  }),
);

export async function importExampleFiles(pool: pg.Pool): Promise<void> {
  // None of these kinds stores a file.
  for (const file of EXAMPLE_FILES) await importFile({ pool, filesDirectory: tmpdir(), ...file });
}
