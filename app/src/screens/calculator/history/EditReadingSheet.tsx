import { buildReadingValues, type Reading, restoreCalculationInput, TARGET_FIELDS } from '@coilside/domain';
import { evaluateCalculation } from '@coilside/domain/refrigerant';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { BottomSheet, Button, ConfirmDialog, useToast } from '../../../components';
import { RefrigerantSelect } from '../../../features/refrigerants/RefrigerantSelect';
import { setNoteDraft, updateReading, useReadingsStore } from '../../../state/readings';
import { ElevationField } from '../elevation/ElevationField';
import { createEntries, getEntryValues } from '../form/entries';
import { JobNoteField } from '../form/JobNoteField';
import { MeasurementFields } from '../form/MeasurementFields';
import { CompactResultCard } from '../result/ResultCard';

/** Edits `reading` in the units in which it was saved. */
export function EditReadingSheet({ reading, onClose }: { reading: Reading; onClose(): void }): ReactElement {
  const { showToast } = useToast();
  const savedInput = restoreCalculationInput(reading);
  const savedEntries = createEntries(savedInput);
  const { units, elevationFt: savedElevationFt = 0 } = reading;
  const [elevationFt, setElevationFt] = useState<number | null>(savedElevationFt);
  const [refrigerant, setRefrigerant] = useState(reading.refrigerant);
  const [entries, setEntries] = useState(savedEntries);
  const { jobNote } = useReadingsStore(({ noteDraft }) =>
    noteDraft?.readingId === reading.id ? noteDraft : reading,
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const values = getEntryValues(entries, units);
  const input = { ...savedInput, ...values, refrigerant, elevationFt: elevationFt ?? savedElevationFt };
  const hasTarget = TARGET_FIELDS.some((field) => reading[field] !== undefined);
  const calculation = evaluateCalculation(input);
  const hasChanges = !isEqual(
    [jobNote, refrigerant, elevationFt, values],
    [reading.jobNote, reading.refrigerant, savedElevationFt, getEntryValues(savedEntries, units)],
  );

  async function saveChanges(): Promise<void> {
    if (calculation.status !== 'complete') return;
    if (!(await updateReading(reading, { ...buildReadingValues(calculation), jobNote }))) return;
    showToast({ message: 'Reading updated' });
    onClose();
  }

  return (
    <BottomSheet
      visible
      title="Edit reading"
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      header={<CompactResultCard calculation={calculation} />}
    >
      <RefrigerantSelect label="Refrigerant" value={refrigerant} onChange={setRefrigerant} />
      <MeasurementFields input={input} hasTarget={hasTarget} entries={entries} onChange={setEntries} />
      <ElevationField initialElevationFt={savedElevationFt} units={units} onChange={setElevationFt} />
      <JobNoteField
        value={jobNote}
        onChangeText={(text) => setNoteDraft({ readingId: reading.id, jobNote: text })}
      />
      {/* With the result pinned above, a pinned button would leave no room for a field over the keyboard. */}
      <Button
        label="Save changes"
        disabled={calculation.status !== 'complete' || elevationFt === null}
        onPress={() => void saveChanges()}
      />
      <ConfirmDialog
        destructive
        visible={isConfirmingDiscard}
        title="Discard your changes?"
        message="The reading stays as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
