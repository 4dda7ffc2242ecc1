import {
  convertQuantity,
  elevationSchema,
  formatElevation,
  MAX_ELEVATION_FT,
  MIN_ELEVATION_FT,
  UNIT_SYMBOLS,
  type Units,
} from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { NumberField, parseNumberText } from '../../../components';

interface ElevationFieldProps {
  initialElevationFt: number;
  units: Units;
  /** Receives null while the text is not a valid elevation. An empty field is sea level. */
  onChange(elevationFt: number | null): void;
  onSubmit?(): void;
}

function parseElevationFt(text: string, units: Units): number | null {
  const value = parseNumberText(text || '0');
  if (value === null) return null;
  return (
    elevationSchema.safeParse(Math.round(convertQuantity('elevation', value, units, 'imperial'))).data ?? null
  );
}

export function ElevationField({
  initialElevationFt,
  units,
  onChange,
  onSubmit,
}: ElevationFieldProps): ReactElement {
  const [text, setText] = useState(() =>
    String(Math.round(convertQuantity('elevation', initialElevationFt, 'imperial', units))),
  );
  const rangeText = `${formatElevation(MIN_ELEVATION_FT, units)} to ${formatElevation(MAX_ELEVATION_FT, units)}`;

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(parseElevationFt(nextText, units));
  }

  return (
    <NumberField
      integer
      signed
      label="Job site elevation"
      unit={UNIT_SYMBOLS[units].elevation}
      placeholder="0"
      value={text}
      error={text !== '-' && parseElevationFt(text, units) === null ? `Enter ${rangeText}` : undefined}
      onChangeText={changeText}
      onSubmitEditing={onSubmit}
    />
  );
}
