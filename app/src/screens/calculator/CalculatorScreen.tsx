import { formatElevation } from '@coilside/domain';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Chip, type Option, Row, SegmentedControl, Stack } from '../../components';
import { SPACE } from '../../constants/theme';
import { RefrigerantSelect } from '../../features/refrigerants/RefrigerantSelect';
import { UnitsControl } from '../../features/refrigerants/UnitsControl';
import { CalculatorLayout } from './CalculatorLayout';
import { ElevationSheet } from './elevation/ElevationSheet';
import { useElevation } from './elevation/useElevation';
import { MeasurementFields } from './form/MeasurementFields';
import { SaveReadingButton } from './SaveReadingButton';
import {
  type CalculatorMode,
  type LookupDirection,
  type MeteringDevice,
  useCalculator,
} from './useCalculator';

const MODE_OPTIONS: Option<CalculatorMode>[] = [
  { value: 'pt', label: 'P/T' },
  { value: 'superheat', label: 'Superheat' },
  { value: 'subcooling', label: 'Subcooling' },
];

const DIRECTION_OPTIONS: Option<LookupDirection>[] = [
  { value: 'pressureToTemperature', label: 'P→T' },
  { value: 'temperatureToPressure', label: 'T→P' },
];

const METERING_OPTIONS: Option<MeteringDevice>[] = [
  { value: 'unspecified', label: 'No target' },
  { value: 'fixedOrifice', label: 'Fixed orifice' },
  { value: 'txv', label: 'TXV' },
];

/** The screen renders on every keystroke. The assertion restores the type parameter that `memo` drops. */
const MemoizedSegmentedControl = memo(SegmentedControl) as typeof SegmentedControl;

export function CalculatorScreen(): ReactElement {
  const elevation = useElevation();
  const [isEditingElevation, setIsEditingElevation] = useState(false);
  const calculator = useCalculator(elevation.elevationFt);
  const { mode, direction, meteringDevice, fields, entries, calculation } = calculator;
  const { setMode, setDirection, setMeteringDevice, setRefrigerant, setEntries } = calculator;
  const { input } = calculation;
  const elevationText = formatElevation(elevation.elevationFt, input.units);
  const elevationControl = useMemo(
    () => (
      <Chip
        icon="landscape"
        label={elevationText}
        aria-label={`Elevation: ${elevationText}`}
        onPress={() => setIsEditingElevation(true)}
        style={styles.elevation}
      />
    ),
    [elevationText],
  );
  return (
    <CalculatorLayout
      calculation={calculation}
      hasTarget={fields.includes('wetBulbTemp') || input.targetSubcooling !== undefined}
      elevationControl={elevationControl}
      modeControl={
        <MemoizedSegmentedControl
          label="Calculation"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      }
      optionControls={
        <Row wrap>
          <RefrigerantSelect
            label="Refrigerant"
            size="small"
            value={input.refrigerant}
            onChange={setRefrigerant}
            style={styles.refrigerant}
          />
          <Stack style={styles.units}>
            <UnitsControl />
          </Stack>
        </Row>
      }
    >
      {mode === 'pt' && (
        <MemoizedSegmentedControl
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={setDirection}
        />
      )}
      {mode === 'superheat' && (
        <MemoizedSegmentedControl
          label="Metering device"
          options={METERING_OPTIONS}
          value={meteringDevice}
          onChange={setMeteringDevice}
        />
      )}
      {mode === 'superheat' && meteringDevice === 'txv' && (
        <Banner
          title="Charge by subcooling"
          message="Use the target on the unit's plate."
          onPress={() => setMode('subcooling')}
        />
      )}
      <MeasurementFields input={input} fields={fields} entries={entries} onChange={setEntries} />
      <SaveReadingButton calculation={calculation} />
      {(isEditingElevation || elevation.needsConfirmation) && (
        <ElevationSheet
          key={elevation.store?.id}
          elevation={elevation}
          units={input.units}
          onClose={() => setIsEditingElevation(false)}
        />
      )}
    </CalculatorLayout>
  );
}

const styles = StyleSheet.create({
  elevation: { paddingHorizontal: SPACE.md },
  refrigerant: { flexGrow: 1, minWidth: 120 },
  units: { flexGrow: 2, flexBasis: 156 },
});
