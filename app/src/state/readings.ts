import { MAX_JOB_NOTE_LENGTH, type Reading, readingSchema, type ReadingValues } from '@coilside/domain';
import { orderBy } from 'es-toolkit';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';

/** `readings` are newest first. They survive sign-out. */
export const useReadingsStore = createPersistedStore<{ readings: Reading[] }>({
  name: 'readings',
  label: 'your readings',
  version: 1,
  initialState: { readings: [] },
  fieldSchemas: { readings: createRecordListSchema(readingSchema) },
});

/** Inserts `reading` by its `createdAt`, or replaces the reading with its `id`. */
function upsertReading(reading: Reading): void {
  // A longer note would fail `readingSchema`, and the next launch would drop the whole reading.
  const validReading = { ...reading, jobNote: reading.jobNote.trim().slice(0, MAX_JOB_NOTE_LENGTH) };
  useReadingsStore.setState(({ readings }) => ({
    readings: orderBy(
      [validReading, ...readings.filter(({ id }) => id !== reading.id)],
      ['createdAt'],
      ['desc'],
    ),
  }));
}

export function createReading(id: string, values: ReadingValues): Reading {
  const createdAt = new Date().toISOString();
  const reading = { ...values, id, jobNote: '', createdAt, updatedAt: createdAt };
  upsertReading(reading);
  return reading;
}

export function updateReading(
  reading: Reading,
  changes: Partial<ReadingValues & Pick<Reading, 'jobNote'>>,
): void {
  upsertReading({ ...reading, ...changes, updatedAt: new Date().toISOString() });
}

export function deleteReading(readingId: string): void {
  useReadingsStore.setState(({ readings }) => ({ readings: readings.filter(({ id }) => id !== readingId) }));
}
