import type { Table } from './openTable';
import { getCellText, type Row } from './types';

interface CellReader {
  /** Returns the cells of the row on `line`, which must not be lower than in the previous call. */
  readCells(line: number): Promise<string[]>;
  close(): Promise<void>;
}

/** Reads `table` again from its start, and no further than the lines that are asked for. */
export function createCellReader(table: Table): CellReader {
  const batches = table.readRows()[Symbol.asyncIterator]();
  let rows: Row[] = [];
  return {
    async readCells(line) {
      while ((rows.at(-1)?.line ?? 0) < line) {
        const batch = await batches.next();
        if (batch.done) break;
        rows = batch.value;
      }
      return Array.from(rows.find((row) => row.line === line)?.cells ?? [], (cell = '') => getCellText(cell));
    },
    close: async () => void (await batches.return?.()),
  };
}
