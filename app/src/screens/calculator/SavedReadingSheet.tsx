import type { Reading } from '@coilside/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useState } from 'react';
import { Banner, BottomSheet, Button, Card, ListRow } from '../../components';
import { updateReading, useReadingsStore } from '../../state/readings';
import { JobNoteField } from './form/JobNoteField';
import { ReadingSummary } from './history/ReadingSummary';
import { ShareReadingButton } from './history/ShareReadingButton';

interface SavedReadingSheetProps {
  reading: Reading;
  /** False if the device could not store `reading`. */
  wasStored: boolean;
  onClose(): void;
}

/** Adds a job note to `reading`. Each keystroke is stored, so a restart keeps the note. */
export function SavedReadingSheet({ reading, wasStored, onClose }: SavedReadingSheetProps): ReactElement {
  const [jobNote, setJobNote] = useState('');
  const [isStored, setIsStored] = useState(wasStored);
  const previousNote = useReadingsStore(
    ({ readings }) =>
      readings.find(
        (other) => other.id !== reading.id && other.jobNote && isSameDay(other.createdAt, reading.createdAt),
      )?.jobNote,
  );

  function saveNote(text: string): void {
    setJobNote(text);
    void updateReading(reading, { jobNote: text }).then(setIsStored);
  }

  return (
    <BottomSheet
      visible
      title={isStored ? 'Saved to History' : 'Not saved'}
      onClose={onClose}
      footer={
        isStored ? (
          <Button label={jobNote ? 'Save note' : 'Done'} onPress={onClose} />
        ) : (
          <Button label="Try again" onPress={() => saveNote(jobNote)} />
        )
      }
    >
      {!isStored && (
        <Banner
          tone="danger"
          message="This reading lasts only until the app closes. Free up space, then try again."
        />
      )}
      <Card>
        <ReadingSummary
          reading={reading}
          actions={<ShareReadingButton reading={{ ...reading, jobNote }} />}
        />
      </Card>
      <JobNoteField value={jobNote} onChangeText={saveNote} />
      {!!previousNote && (
        <Card divided>
          <ListRow
            icon="history"
            title="Use last note"
            subtitle={previousNote}
            chevron={false}
            onPress={() => saveNote(previousNote)}
          />
        </Card>
      )}
    </BottomSheet>
  );
}
