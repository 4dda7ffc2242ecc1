import { buildReadingValues, type Reading } from '@coilside/domain';
import type { Calculation } from '@coilside/domain/refrigerant';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, useStableCallback } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { buildReading, saveReading } from '../../state/readings';
import { SavedReadingSheet } from './SavedReadingSheet';

/** Saves on the first press, and then offers the job note. */
export function SaveReadingButton({ calculation }: { calculation: Calculation }): ReactElement {
  const { generateId } = useServices();
  const [saveResult, setSaveResult] = useState<{ reading: Reading; wasStored: boolean } | null>(null);

  const saveCalculation = useStableCallback(() => {
    if (calculation.status !== 'complete' || saveResult) return;
    Keyboard.dismiss();
    const reading = buildReading(generateId(), buildReadingValues(calculation));
    void saveReading(reading).then((wasStored) => setSaveResult({ reading, wasStored }));
  });

  return (
    <>
      <Button
        label="Save reading"
        icon="bookmark-border"
        disabled={calculation.status !== 'complete'}
        onPress={saveCalculation}
      />
      {saveResult && <SavedReadingSheet {...saveResult} onClose={() => setSaveResult(null)} />}
    </>
  );
}
