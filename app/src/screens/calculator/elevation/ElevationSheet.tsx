import { formatElevation, type Units } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { AppText, BottomSheet, Button } from '../../../components';
import { ElevationField } from './ElevationField';
import type { Elevation } from './useElevation';

interface ElevationSheetProps {
  elevation: Elevation;
  units: Units;
  onClose(): void;
}

/** Dismissing the first question accepts the store's elevation, which is the safer guess. */
export function ElevationSheet({ elevation, units, onClose }: ElevationSheetProps): ReactElement {
  const { store, needsConfirmation, setElevation } = elevation;
  const [enteredFt, setEnteredFt] = useState<number | null>(elevation.elevationFt);

  function applyElevation(elevationFt: number | null): void {
    if (elevationFt === null) return;
    setElevation(elevationFt);
    onClose();
  }

  return (
    <BottomSheet
      visible
      title="Elevation"
      onClose={needsConfirmation ? () => applyElevation(elevation.elevationFt) : onClose}
      footer={
        <Button
          label="Use this elevation"
          disabled={enteredFt === null}
          onPress={() => applyElevation(enteredFt)}
        />
      }
    >
      <AppText>
        {store?.elevationFt != null && `${store.name} is at ${formatElevation(store.elevationFt, units)}. `}
        Gauges read higher in thin air, so results depend on where you work.
      </AppText>
      <ElevationField
        initialElevationFt={elevation.elevationFt}
        units={units}
        onChange={setEnteredFt}
        onSubmit={() => applyElevation(enteredFt)}
      />
      <Button size="small" variant="outline" label="Use sea level" onPress={() => applyElevation(0)} />
      <AppText variant="bodySmall">
        Use sea level if your gauges already correct their pressure for elevation.
      </AppText>
    </BottomSheet>
  );
}
