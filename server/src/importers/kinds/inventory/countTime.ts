import { min } from 'date-fns/min';
import { ImportError } from '../../errors';
import type { ImportRun } from '../../types';

export interface CountTime {
  countedAt: Date;
  /** How long before `countedAt` the quantities may have been read. A pickup in that time stays reserved. */
  marginMinutes: number;
}

const MAX_CLOCK_SKEW_MS = 5 * 60_000;
/** The time that an ERP may take from reading the quantities to closing the file. */
const EXPORT_MARGIN_MINUTES = 10;
/** A file dated in the future counts from its first import, which a schedule may run this long after the export. */
const POSTDATED_FILE_MARGIN_MINUTES = 60;
export const MAX_MARGIN_MINUTES = Math.max(EXPORT_MARGIN_MINUTES, POSTDATED_FILE_MARGIN_MINUTES);

/**
 * Returns when the file was first imported, if its modification time was in the future then. That time holds for
 * every later run: otherwise the same old quantities would count as new each time.
 */
async function findFirstImportTime(run: ImportRun, modifiedAt: Date, now: Date): Promise<Date | undefined> {
  if (modifiedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    run.addWarning({
      code: 'file_time_in_future',
      message: `The file is dated ${modifiedAt.toISOString()}, in the future, so it counts from its first import.`,
    });
    await run.client.query('INSERT INTO postdated_stock_files VALUES ($1, $2) ON CONFLICT DO NOTHING', [
      modifiedAt,
      now,
    ]);
  }
  const { rows } = await run.client.query<{ time: string }>(
    'SELECT first_imported_at AS time FROM postdated_stock_files WHERE modified_at = $1',
    [modifiedAt],
  );
  return rows[0] && new Date(rows[0].time);
}

/** A count time in the future would block every import until then, so the result is never later than now. */
export async function resolveCountTime(run: ImportRun): Promise<CountTime> {
  const { asOf, fileModifiedAt } = run.options;
  const now = new Date();
  if (asOf) {
    if (asOf.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
      throw new ImportError(
        'count_time_in_future',
        `The count time must not be in the future, received ${asOf.toISOString()}.`,
      );
    }
    return { countedAt: min([asOf, now]), marginMinutes: 0 };
  }
  if (!fileModifiedAt)
    throw new ImportError('count_time_missing', 'A stock file needs the time of its count.');
  const firstImportedAt = await findFirstImportTime(run, fileModifiedAt, now);
  return firstImportedAt
    ? { countedAt: firstImportedAt, marginMinutes: POSTDATED_FILE_MARGIN_MINUTES }
    : { countedAt: min([fileModifiedAt, now]), marginMinutes: EXPORT_MARGIN_MINUTES };
}
