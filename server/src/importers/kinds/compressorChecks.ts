import type { Phase } from '@coilside/domain';
import { findModelContradiction } from '@coilside/domain/lookup';
import { rejectLines, rejectRows } from '../staging/invalidRows';
import type { ImportRun } from '../types';

interface ElectricalRow {
  lines: number[];
  model: string;
  voltage: string | null;
  phase: Phase | null;
  frequenciesHz: number[] | null;
}

export function rejectEquipmentModels({ client }: ImportRun): Promise<void> {
  return rejectRows(
    client,
    `SELECT line, 'part_no', part_no, 'is an equipment model in the catalog, not a compressor'
    FROM staged_rows JOIN products USING (part_no) WHERE kind = 'model'`,
  );
}

/** Rejects the rows whose voltage or phase is not what their model number encodes. */
export async function rejectModelContradictions({ client }: ImportRun): Promise<void> {
  const { rows } = await client.query<ElectricalRow>(`
    SELECT array_agg(line) AS lines, model, voltage, phase, frequencies_hz AS "frequenciesHz"
    FROM staged_rows GROUP BY model, voltage, phase, frequencies_hz`);
  const problems = rows.flatMap(({ lines, model, frequenciesHz, ...values }) =>
    (['voltage', 'phase'] as const).flatMap((column) => {
      const message = findModelContradiction({ model, frequenciesHz, [column]: values[column] });
      return message ? lines.map((line) => ({ line, column, value: String(values[column]), message })) : [];
    }),
  );
  await rejectLines(client, problems);
}
