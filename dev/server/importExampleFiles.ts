import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importFile } from '@coilside/server/src/importers/importFile';
import { describeLocalFile } from '@coilside/server/src/importers/localFile';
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
  for (const { kind, filePath } of EXAMPLE_FILES) {
    await importFile({ pool, kind, filesDirectory: tmpdir(), ...describeLocalFile(filePath) });
  }
}
