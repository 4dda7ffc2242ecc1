import type { Command } from 'commander';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type pg from 'pg';
import type { ImportKind } from '../importers/kinds';
import { runAdminTask } from './adminContext';
import { printLine, printTable } from './terminal';

const EXAMPLE_COUNT = 5;

/** The table of each kind, and the field that marks one of its rows as withdrawn. */
const COUNTED_TABLES: Record<ImportKind, [table: string, flagField?: string]> = {
  stores: ['stores', 'withdrawn'],
  products: ['products', 'discontinued'],
  compressors: ['compressors'],
  components: ['model_components'],
  crossrefs: ['cross_references'],
  inventory: ['inventory'],
  accounts: ['accounts'],
  prices: ['account_prices'],
  staff: ['staff_members'],
  documents: ['documents', 'withdrawn'],
  promotions: ['promotions', 'withdrawn'],
};

async function printRowCounts(pool: pg.Pool): Promise<void> {
  const tableRows = [];
  for (const [kind, [table, flagField = 'false']] of Object.entries(COUNTED_TABLES)) {
    const { rows } = await pool.query<{ total: number; withdrawn: number }>(
      `SELECT count(*)::integer AS total, count(*) FILTER (WHERE ${flagField})::integer AS withdrawn FROM ${table}`,
    );
    tableRows.push(...rows.map(({ total, withdrawn }) => [kind, total, withdrawn || null]));
  }
  printTable(['Kind', 'Rows', 'Withdrawn'], tableRows);
}

async function printStockAges(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{
    code: string;
    name: string;
    stocked: number;
    snapshot: string | null;
    partial: string | null;
  }>(`
    SELECT code, name, coalesce(stocked, 0)::integer AS stocked, counted_at AS snapshot, partial
    FROM stores LEFT JOIN stock_snapshots ON store_id = id LEFT JOIN (
      SELECT store_id AS id, count(*) FILTER (WHERE on_hand > 0) AS stocked, max(counted_at) AS partial
      FROM inventory GROUP BY store_id
    ) stock USING (id)
    WHERE NOT withdrawn ORDER BY code`);
  const formatAge = (time: string | null): string =>
    time ? formatDistanceToNowStrict(time, { addSuffix: true }) : 'never';
  printTable(
    ['Store', 'Name', 'Stocked rows', 'Full count', 'Partial count'],
    rows.map((row) => [
      row.code,
      row.name,
      row.stocked,
      formatAge(row.snapshot),
      row.partial && formatAge(row.partial),
    ]),
  );
}

async function printIncompleteCompressors(pool: pg.Pool, listsAll: boolean): Promise<void> {
  const { rows } = await pool.query<{ name: string; partNos: string[] }>(`
    SELECT missing.name, array_agg(part_no ORDER BY part_no) AS "partNos"
    FROM products LEFT JOIN compressors ON product_id = products.id, LATERAL (
      SELECT count(*) AS ratings, count(capacity_btuh) AS capacities, count(application) AS applications
      FROM compressor_ratings WHERE product_id = products.id
    ) counts, LATERAL (
      VALUES ('refrigerant', ratings = 0), ('voltage', voltage IS NULL), ('phase', phase IS NULL),
        ('capacity_btuh', capacities = 0), ('application', applications = 0)
    ) missing (name, is_missing)
    WHERE kind = 'compressor' AND NOT discontinued AND is_missing GROUP BY 1 ORDER BY 1`);
  if (rows.length === 0) return printLine('No compressor lacks a value that a match needs.');
  printLine('Compressors that lack a value that a match needs, unless the model number gives it:');
  printTable(
    ['Value', 'Compressors', listsAll ? 'Part numbers' : 'Examples (--all lists every one)'],
    rows.map(({ name, partNos }) => [
      name,
      partNos.length,
      partNos.slice(0, listsAll ? undefined : EXAMPLE_COUNT).join(', '),
    ]),
  );
}

export function addStatusCommand(program: Command): void {
  program
    .command('status')
    .description('report row counts, the age of stock counts and incomplete compressors')
    .option('--all', 'list every incomplete compressor')
    .action(({ all = false }: { all?: boolean }) =>
      runAdminTask(async ({ pool }) => {
        await printRowCounts(pool);
        printLine();
        await printStockAges(pool);
        printLine();
        await printIncompleteCompressors(pool, all);
      }),
    );
}
