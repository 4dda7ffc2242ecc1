import { UNIT_SYMBOLS, unitsSchema } from '@coilside/domain';
import { memo, type ReactElement } from 'react';
import { SegmentedControl } from '../../components';
import { updatePreferences, usePreferencesStore } from '../../state/preferences';

const UNITS_OPTIONS = unitsSchema.options.map((units) => ({
  value: units,
  label: `${UNIT_SYMBOLS[units].pressure}, ${UNIT_SYMBOLS[units].temperature}`,
}));

/** Shows and changes the units preference. */
export const UnitsControl = memo(function UnitsControl(): ReactElement {
  const value = usePreferencesStore((state) => state.units);
  return (
    <SegmentedControl
      label="Units"
      options={UNITS_OPTIONS}
      value={value}
      onChange={(units) => updatePreferences({ units })}
    />
  );
});
