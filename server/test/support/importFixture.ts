import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ExcelJS from 'exceljs';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { describeError } from '../../src/cli/runAdminCommand';
import { createPool } from '../../src/database/connection';
import { importFile } from '../../src/importers/importFile';
import { describeLocalFile } from '../../src/importers/localFile';
import { createTestDatabase } from './testDatabase';

export const STORES_CSV = `store_code,name,street,city,state,zip,lat,lng,phone,time_zone,curbside_enabled,hours_mon,hours_sun
GAR,Garland,100 Main St,Garland,TX,75040,32.9126,-96.6389,972-555-0100,America/Chicago,yes,07:00-17:00,09:00-12:00
IRV,Irving,2 Elm St,Irving,TX,75061,32.814,-96.9489,972-555-0101,America/Chicago,no,07:00-17:00,
`;

export async function createWorkbook(rowsBySheetName, editSheet = undefined) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) workbook.addWorksheet(name).addRows(rows);
  editSheet?.(workbook.worksheets[0]);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** Gives each test of the calling file an empty database and an empty `inputDirectory`. */
export function useImportFixture() {
  let database;
  const fixture = {
    async writeInputFile(fileName, content) {
      const filePath = join(fixture.inputDirectory, fileName);
      await writeFile(filePath, content);
      return filePath;
    },
    /** Rejects with the wording of the command line. */
    async importContent(kind, content, options = {}) {
      const filePath = await fixture.writeInputFile(kind, content);
      return importFile({
        pool: fixture.pool,
        filesDirectory: fixture.filesDirectory,
        kind,
        ...describeLocalFile(filePath),
        ...options,
      }).catch((error) => {
        throw Object.assign(error, { message: describeError(error) });
      });
    },
    /** Returns each result row as an array of values. */
    async selectRows(text) {
      return (await fixture.pool.query({ text, rowMode: 'array' })).rows;
    },
    waitUntilBlocked(lockType) {
      const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = '${lockType}'`;
      return vi.waitUntil(async () => (await fixture.selectRows(query)).length > 0, { timeout: 40_000 });
    },
  };
  beforeAll(async () => {
    database = await createTestDatabase();
    const rootDirectory = await mkdtemp(join(tmpdir(), 'coilside-import-'));
    Object.assign(fixture, {
      databaseUrl: database.url,
      pool: createPool(database.url, () => undefined),
      rootDirectory,
      inputDirectory: join(rootDirectory, 'input'),
      filesDirectory: join(rootDirectory, 'files'),
    });
  });
  beforeEach(async () => {
    await fixture.pool.query(
      'TRUNCATE stores, products, inventory, accounts, documents, promotions, import_mappings CASCADE',
    );
    await rm(fixture.rootDirectory, { recursive: true });
    await mkdir(fixture.inputDirectory, { recursive: true });
  });
  afterAll(async () => {
    await fixture.pool.end();
    await Promise.all([database.drop(), rm(fixture.rootDirectory, { recursive: true })]);
  });
  return fixture;
}
