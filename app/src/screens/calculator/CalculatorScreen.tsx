import { CHARGING_MODES, type MeteringDevice } from '@coilside/domain/refrigerant';
import { formatElevation } from '@coilside/domain';
import { memo, type ReactElement, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { Banner, Chip, type Option, Row, SegmentedControl, Stack } from '../../components';
import { SPACE } from '../../constants/theme';
import { RefrigerantSelect } from '../../features/refrigerants/RefrigerantSelect';
import { UnitsControl } from '../../features/refrigerants/UnitsControl';
import { usePreferencesStore } from '../../state/preferences';
import { CalculatorFrame, type CalculatorFrameProps, CalculatorLayout } from './CalculatorLayout';
import { ElevationSheet } from './elevation/ElevationSheet';
import { useElevation } from './elevation/useElevation';
import { MeasurementFields } from './form/MeasurementFields';
import { SaveReadingButton } from './SaveReadingButton';
import { type CalculatorMode, type LookupDirection, useCalculator } from './useCalculator';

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

const CHARGING_HINTS = {
  superheat: 'A fixed orifice has no subcooling target.',
  subcooling: "Use the target on the unit's plate.",
};

/** `Calculator` renders on every keystroke. The assertion restores the type parameter that `memo` drops. */
const MemoizedSegmentedControl = memo(SegmentedControl) as typeof SegmentedControl;

interface CalculatorProps extends CalculatorFrameProps {
  elevationFt: number;
}

function Calculator({ elevationFt, ...frameProps }: CalculatorProps): ReactElement {
  const calculator = useCalculator(elevationFt);
  const { mode, direction, meteringDevice, hasTarget, entries, calculation } = calculator;
  const { setMode, setDirection, setMeteringDevice, setRefrigerant, setEntries } = calculator;
  const { input } = calculation;
  const chargingMode = CHARGING_MODES[meteringDevice];
  return (
    <CalculatorLayout
      calculation={calculation}
      hasTarget={hasTarget}
      {...frameProps}
      modeControl={
        <MemoizedSegmentedControl
          label="Calculation"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      }
      optionControls={
        <>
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
          {mode !== 'pt' && (
            <MemoizedSegmentedControl
              label="Metering device"
              options={METERING_OPTIONS}
              value={meteringDevice}
              onChange={setMeteringDevice}
            />
          )}
          {mode !== 'pt' && chargingMode && !hasTarget && (
            <Banner
              title={`Charge by ${chargingMode}`}
              message={CHARGING_HINTS[chargingMode]}
              onPress={() => setMode(chargingMode)}
            />
          )}
        </>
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
      <MeasurementFields input={input} hasTarget={hasTarget} entries={entries} onChange={setEntries} />
      <SaveReadingButton calculation={calculation} />
    </CalculatorLayout>
  );
}

/** Holds the frame and the elevation above `Calculator`, so that a keystroke renders neither. */
export function CalculatorScreen(): ReactElement {
  const units = usePreferencesStore((state) => state.units);
  const elevation = useElevation();
  const [isEditing, setIsEditing] = useState(false);
  const elevationText = formatElevation(elevation.elevationFt, units);
  const scrollRef = useRef<ScrollView>(null);
  const elevationControl = (
    <Chip
      icon="landscape"
      label={elevationText}
      aria-label={`Elevation: ${elevationText}`}
      onPress={() => setIsEditing(true)}
      style={styles.elevation}
    />
  );
  return (
    <CalculatorFrame elevationControl={elevationControl} scrollRef={scrollRef}>
      <Calculator
        elevationFt={elevation.elevationFt}
        elevationControl={elevationControl}
        scrollRef={scrollRef}
      />
      {(isEditing || elevation.needsConfirmation) && (
        <ElevationSheet
          key={elevation.store?.id}
          elevation={elevation}
          units={units}
          onClose={() => setIsEditing(false)}
        />
      )}
    </CalculatorFrame>
  );
}

const styles = StyleSheet.create({
  elevation: { paddingHorizontal: SPACE.md },
  refrigerant: { flexGrow: 1, minWidth: 120 },
  units: { flexGrow: 2, flexBasis: 156 },
});
