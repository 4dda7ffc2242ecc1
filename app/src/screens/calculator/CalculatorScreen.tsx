import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Option, Row, SegmentedControl, Stack } from '../../components';
import { RefrigerantSelect } from '../../features/refrigerants/RefrigerantSelect';
import { UnitsControl } from '../../features/refrigerants/UnitsControl';
import { CalculatorLayout } from './CalculatorLayout';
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

/** The screen renders on every keystroke. The assertion restores the type parameter that `memo` drops. */
const MemoizedSegmentedControl = memo(SegmentedControl) as typeof SegmentedControl;

export function CalculatorScreen(): ReactElement {
  const { mode, direction, entries, calculation, setMode, setDirection, setRefrigerant, setEntries } =
    useCalculator();
  return (
    <CalculatorLayout
      calculation={calculation}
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
            value={calculation.input.refrigerant}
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
      <MeasurementFields input={calculation.input} entries={entries} onChange={setEntries} />
      <SaveReadingButton calculation={calculation} />
    </CalculatorLayout>
  );
}

const styles = StyleSheet.create({
  refrigerant: { flexGrow: 1, minWidth: 120 },
  units: { flexGrow: 2, flexBasis: 156 },
});
