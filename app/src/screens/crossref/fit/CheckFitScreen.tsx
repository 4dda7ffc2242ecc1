import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  AppText,
  Button,
  Chip,
  Row,
  Screen,
  Stack,
  useBreakpoint,
  useScrollTargets,
} from '../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { useLookup } from '../../../features/crossref/lookup/useLookup';
import { useLookupParams } from '../../../features/crossref/lookup/useLookupParams';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/routes';
import { FitDrawing } from './FitDrawing';
import { FitProgress } from './FitProgress';
import { countMeasurements, type Measurement, MEASUREMENTS } from './measurements';
import { MeasurementSheet } from './MeasurementSheet';
import { MeasurementTile } from './MeasurementTile';

/** Chooses the presets when the old compressor's capacity is not known: 2.5 ton. */
const DEFAULT_CAPACITY_BTUH = 30_000;
const PRESETS_TARGET = 'presets';

/** Takes optional measurements of the old compressor. Each one is saved at once and regrades the matches. */
export function CheckFitScreen({ navigation, route }: RootScreenProps<'CheckFit'>): ReactElement {
  const styles = useStyles();
  const { params, setParams } = useLookupParams(route.params);
  const lookup = useLookup(params);
  const { hasLargeText } = useBreakpoint();
  const { screenProps, registerTarget, scrollToTarget } = useScrollTargets();
  const [measurement, setMeasurement] = useState(MEASUREMENTS[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Kept from the first response, so that the presets stay in place while the matches are regraded.
  const [source, setSource] = useState(lookup.response?.sourceCompressor);
  if (!source && lookup.response?.sourceCompressor) setSource(lookup.response.sourceCompressor);

  const capacityBtuh = source?.capacityBtuh ?? DEFAULT_CAPACITY_BTUH;
  const { name, label, hint, unit, formatValue } = measurement;
  const value = params[name];
  const presets = measurement.listPresets(capacityBtuh);
  const hasMeasurements = countMeasurements(params) > 0;
  const showResults = (): void => navigation.popTo('CrossRefResults', params);

  function selectMeasurement(newMeasurement: Measurement): void {
    setMeasurement(newMeasurement);
    setIsSheetVisible(newMeasurement.listPresets(capacityBtuh).length === 0 && !params[newMeasurement.name]);
    scrollToTarget(PRESETS_TARGET);
  }

  function changeValue(newValue: string | undefined): void {
    setIsSheetVisible(false);
    setParams({ ...params, [name]: newValue });
  }

  return (
    <Screen
      {...screenProps}
      width="form"
      gap="md"
      header={
        <ScreenHeader
          title="Check the fit"
          actions={hasMeasurements ? [] : [{ label: 'Skip', onPress: showResults }]}
        />
      }
      footer={
        <>
          <FitProgress lookup={lookup} hasMeasurements={hasMeasurements} />
          <ActionBar>
            <Button label="Show replacements" onPress={showResults} />
          </ActionBar>
        </>
      }
    >
      <AppText color="textSupporting">Measure the old compressor. All optional.</AppText>
      <Row align="stretch">
        {!hasLargeText && <FitDrawing selectedName={name} />}
        <Stack flex>
          {MEASUREMENTS.map((tileMeasurement) => (
            <MeasurementTile
              key={tileMeasurement.name}
              measurement={tileMeasurement}
              value={params[tileMeasurement.name]}
              isSelected={tileMeasurement === measurement}
              onPress={() => selectMeasurement(tileMeasurement)}
            />
          ))}
        </Stack>
      </Row>
      <View ref={registerTarget(PRESETS_TARGET)} role="group" aria-label={label} style={styles.presets}>
        <Row wrap gap="xs" justify="space-between">
          <AppText headingLevel={2} variant="heading">
            {label}
          </AppText>
          <AppText variant="bodySmall">{hint}</AppText>
        </Row>
        <Row wrap>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={formatValue(preset).replace(` ${unit}`, '')}
              selected={preset === value}
              onPress={() => changeValue(preset === value ? undefined : preset)}
              style={styles.chip}
            />
          ))}
          <Chip
            label={presets.length > 0 ? 'Other' : 'Enter a value'}
            aria-haspopup="dialog"
            onPress={() => setIsSheetVisible(true)}
            style={styles.chip}
          />
          {!!value && !presets.includes(value) && (
            <Chip icon="close" label="Remove" onPress={() => changeValue(undefined)} style={styles.chip} />
          )}
        </Row>
      </View>
      {isSheetVisible && (
        <MeasurementSheet
          measurement={measurement}
          value={value}
          onChange={changeValue}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  presets: { gap: SPACE.sm, paddingTop: SPACE.xs },
  chip: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT.medium,
    paddingHorizontal: SPACE.sm,
    borderColor: colors.controlBorder,
  },
}));
