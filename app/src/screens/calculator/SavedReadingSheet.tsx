import type { Reading } from '@coilside/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useState } from 'react';
import { BottomSheet, Button, Card, ListRow } from '../../components';
import { updateReading, useReadingsStore } from '../../state/readings';
import { JobNoteField } from './form/JobNoteField';
import { ReadingSummary } from './history/ReadingSummary';

/** Adds a job note to `reading`, which is already stored. Every way of closing the sheet keeps the note. */
export function SavedReadingSheet({ reading, onClose }: { reading: Reading; onClose(): void }): ReactElement {
  const [jobNote, setJobNote] = useState('');
  const previousNote = useReadingsStore(
    ({ readings }) =>
      readings.find((other) => other.jobNote && isSameDay(other.createdAt, reading.createdAt))?.jobNote,
  );

  function closeSheet(): void {
    if (jobNote) updateReading(reading, { jobNote });
    onClose();
  }

  return (
    <BottomSheet
      visible
      title="Saved to History"
      onClose={closeSheet}
      footer={<Button label={jobNote ? 'Save note' : 'Done'} onPress={closeSheet} />}
    >
      <Card>
        <ReadingSummary reading={reading} />
      </Card>
      <JobNoteField value={jobNote} onChangeText={setJobNote} />
      {!!previousNote && (
        <Card divided>
          <ListRow
            icon="history"
            title="Use last note"
            subtitle={previousNote}
            chevron={false}
            onPress={() => setJobNote(previousNote)}
          />
        </Card>
      )}
    </BottomSheet>
  );
}
