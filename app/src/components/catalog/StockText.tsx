import type { ReactElement } from 'react';
import { TONES } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { describeStock, type StockDisplayProps } from './describeStock';

interface StockTextProps extends StockDisplayProps {
  /** Where else to get the part, such as "4 at Plano". */
  otherStock?: string;
}

/** The inline form of `StockBadge`. */
export function StockText({ otherStock, ...props }: StockTextProps): ReactElement {
  const { label, tone, reservedNote, staleNote } = describeStock(props, useCurrentMinute());
  return (
    <AppText variant="bodySmall" color="textSupporting">
      <AppText weight="bold" color={TONES[tone].foreground}>
        {otherStock ? label.replace('Out of stock', 'Out') : label}
      </AppText>
      {!!reservedNote && `, ${reservedNote}`}
      {!!otherStock && ` · ${otherStock.replaceAll(' ', '\u00A0')}`}
      {!!staleNote && <AppText color="warning"> · {staleNote}</AppText>}
    </AppText>
  );
}
