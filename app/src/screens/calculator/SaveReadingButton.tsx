import { buildReadingValues, type Reading } from '@coilside/domain';
import type { Calculation } from '@coilside/domain/refrigerant';
import { memo, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, useStableCallback } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { createReading } from '../../state/readings';
import { SavedReadingSheet } from './SavedReadingSheet';

const MemoizedButton = memo(Button);

/** Saves on the first press, and then offers the job note. */
export function SaveReadingButton({ calculation }: { calculation: Calculation }): ReactElement {
  const { generateId } = useServices();
  const [savedReading, setSavedReading] = useState<Reading | null>(null);

  const saveReading = useStableCallback(() => {
    if (calculation.status !== 'complete' || savedReading) return;
    Keyboard.dismiss();
    setSavedReading(createReading(generateId(), buildReadingValues(calculation)));
  });

  return (
    <>
      <MemoizedButton
        label="Save reading"
        icon="bookmark-border"
        disabled={calculation.status !== 'complete'}
        onPress={saveReading}
      />
      {savedReading && <SavedReadingSheet reading={savedReading} onClose={() => setSavedReading(null)} />}
    </>
  );
}
