import type { ReactElement } from 'react';
import { TONES } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { describeStock, type StockDisplayProps } from './describeStock';

/** The inline form of `StockBadge`. */
export function StockText(props: StockDisplayProps): ReactElement {
  const { label, tone, reservedNote, staleNote } = describeStock(props, useCurrentMinute());
  return (
    <AppText variant="bodySmall" color="textSupporting">
      <AppText weight="bold" color={TONES[tone].foreground}>
        {label}
      </AppText>
      {!!reservedNote && `, ${reservedNote}`}
      {!!staleNote && <AppText color="warning"> · {staleNote}</AppText>}
    </AppText>
  );
}
