import {
  formatCount,
  MAX_JOB_NOTE_LENGTH,
  type Reading,
  readingSchema,
  type ReadingValues,
} from '@coilside/domain';
import { orderBy, unionBy } from 'es-toolkit';
import { z } from 'zod';
import { createRecordListSchema } from './createPersistedStore';
import { createPerUserStore } from './createPerUserStore';

const noteDraftSchema = z.object({ readingId: z.string(), jobNote: z.string() });

interface ReadingsState {
  /** Newest first. */
  readings: Reading[];
  /** The note in an open edit sheet, which a restart reopens. */
  noteDraft: z.infer<typeof noteDraftSchema> | null;
}

/** Of two readings with the same `id`, the one in `preferredReadings` stays. */
function mergeReadings(preferredReadings: Reading[], otherReadings: Reading[]): Reading[] {
  return orderBy(
    unionBy(preferredReadings, otherReadings, ({ id }) => id),
    ['createdAt'],
    ['desc'],
  );
}

export const useReadingsStore = createPerUserStore<ReadingsState>({
  name: 'readings',
  label: 'your readings',
  initialState: { readings: [], noteDraft: null },
  fieldSchemas: { readings: createRecordListSchema(readingSchema), noteDraft: noteDraftSchema },
  mergeStates: (ownState, { readings }) => ({
    ...ownState,
    readings: mergeReadings(ownState.readings, readings),
  }),
  describeState: ({ readings }) => (readings.length > 0 ? formatCount(readings.length, 'reading') : null),
});

export function buildReading(id: string, values: ReadingValues): Reading {
  const createdAt = new Date().toISOString();
  return { ...values, id, jobNote: '', createdAt, updatedAt: createdAt };
}

/** Inserts `reading`, or replaces the one with its `id`. Resolves to false if the device could not store it. */
export function saveReading(reading: Reading): Promise<boolean> {
  // A longer note would fail `readingSchema`, and the next launch would drop the whole reading.
  const validReading = { ...reading, jobNote: reading.jobNote.trim().slice(0, MAX_JOB_NOTE_LENGTH) };
  return useReadingsStore.saveState(({ readings }) => ({
    readings: mergeReadings([validReading], readings),
  }));
}

export function updateReading(
  reading: Reading,
  changes: Partial<ReadingValues & Pick<Reading, 'jobNote'>>,
): Promise<boolean> {
  return saveReading({ ...reading, ...changes, updatedAt: new Date().toISOString() });
}

export function deleteReading(readingId: string): Promise<boolean> {
  return useReadingsStore.saveState(({ readings }) => ({
    readings: readings.filter(({ id }) => id !== readingId),
  }));
}

export function setNoteDraft(noteDraft: ReadingsState['noteDraft']): void {
  void useReadingsStore.saveState(() => ({ noteDraft }));
}
