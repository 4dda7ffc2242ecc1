import { normalizePartNumber } from '@coilside/domain';
import { CellError, type ImportProblem } from '../errors';
import { rejectLines } from '../staging/invalidRows';
import { hasField, recordChanges } from '../staging/mergeRows';
import { createCodeMatcher } from '../staging/references';
import type { ImportRun } from '../types';

interface Supersession {
  /** Null for a stored product that the file does not name. */
  line: number | null;
  partNo: string;
  successor: string;
}

/** Returns the part numbers from which `successors` leads back to the same part number. */
function findCycleMembers(successors: Map<string, string>): Set<string> {
  const visitedPartNos = new Set<string>();
  const cycleMembers = new Set<string>();
  for (const start of successors.keys()) {
    const path: string[] = [];
    let current: string | undefined = start;
    for (; current !== undefined && !visitedPartNos.has(current); current = successors.get(current)) {
      visitedPartNos.add(current);
      path.push(current);
    }
    const cycleIndex = current === undefined ? -1 : path.indexOf(current);
    if (cycleIndex >= 0) path.slice(cycleIndex).forEach((partNo) => cycleMembers.add(partNo));
  }
  return cycleMembers;
}

async function matchSuccessors({
  client,
}: ImportRun): Promise<{ supersessions: Supersession[]; problems: ImportProblem[] }> {
  const { rows } = await client.query<Supersession>(`
    SELECT line, part_no AS "partNo", superseded_by AS successor FROM staged_rows WHERE superseded_by IS NOT NULL
    UNION ALL
    SELECT NULL, stored.part_no, successors.part_no
    FROM products stored JOIN products successors ON successors.id = stored.superseded_by_id
    WHERE NOT EXISTS (SELECT FROM staged_rows WHERE part_no = stored.part_no)`);
  const candidates = await client.query<{ code: string }>(`
    WITH successor_keys AS (SELECT DISTINCT normalize_key(superseded_by) FROM staged_rows WHERE superseded_by IS NOT NULL)
    SELECT part_no AS code FROM products WHERE part_key IN (TABLE successor_keys)
    UNION SELECT part_no FROM staged_rows WHERE normalize_key(part_no) IN (TABLE successor_keys)`);
  const matchPartNo = createCodeMatcher(() => candidates.rows.map((row) => row.code), 'product');
  const invalidRows = await client.query<{ key: string; line: number }>(`
    SELECT normalize_key(part_no) AS key, line FROM invalid_rows
    WHERE normalize_key(part_no) IN (SELECT normalize_key(superseded_by) FROM staged_rows)`);
  const invalidLinesByKey = new Map(invalidRows.rows.map(({ key, line }) => [key, line]));
  const problems: ImportProblem[] = [];
  const addProblem = ({ line, successor }: Supersession, message: string): void => {
    if (line !== null) problems.push({ line, column: 'superseded_by', value: successor, message });
  };
  const supersessions = rows.flatMap((row) => {
    try {
      return row.line === null ? row : { ...row, successor: matchPartNo(row.successor) };
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const invalidLine = invalidLinesByKey.get(normalizePartNumber(row.successor));
      addProblem(
        row,
        invalidLine ? `is the product on line ${invalidLine}, which is invalid` : error.message,
      );
      return [];
    }
  });
  const cycleMembers = findCycleMembers(new Map(supersessions.map((row) => [row.partNo, row.successor])));
  for (const row of supersessions) {
    if (cycleMembers.has(row.partNo)) addProblem(row, `makes a cycle that leads back to ${row.partNo}`);
  }
  return { supersessions, problems };
}

/** Replaces each staged `superseded_by` with the exact part number of a stored or staged product. */
export async function resolveSuccessors(run: ImportRun): Promise<void> {
  if (!hasField(run, 'superseded_by')) return;
  const { supersessions, problems } = await matchSuccessors(run);
  if (problems.length > 0) {
    await rejectLines(run.client, problems);
    // A skipped row may be the successor of another.
    if (run.options.skipInvalid) await resolveSuccessors(run);
    return;
  }
  await run.client.query(
    `UPDATE staged_rows SET superseded_by = successor FROM unnest($1::integer[], $2::text[]) AS resolved (line, successor)
    WHERE resolved.line = staged_rows.line AND superseded_by <> successor`,
    [supersessions.map((row) => row.line), supersessions.map((row) => row.successor)],
  );
}

/** Links the products to their successors, once both have an id. */
export async function writeSuccessors(run: ImportRun): Promise<void> {
  if (!hasField(run, 'superseded_by')) return;
  await recordChanges(
    run,
    'changed',
    `UPDATE products SET superseded_by_id = successors.id
    FROM staged_rows LEFT JOIN products successors ON successors.part_no = superseded_by
    WHERE products.part_no = staged_rows.part_no AND products.superseded_by_id IS DISTINCT FROM successors.id
    RETURNING line`,
  );
}
