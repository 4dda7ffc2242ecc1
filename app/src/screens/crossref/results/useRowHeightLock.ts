import type { LocatedMatch } from '@coilside/domain/lookup';
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useArePricesHidden } from '../../../context/PricesHiddenContext';
import type { MatchRow } from './mergeRows';

interface RowHeightLock {
  /** The height that the row had with its first data. Undefined until newer data arrives. */
  minHeight: number | undefined;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface Measurement {
  /** The row is measured again when this changes. */
  layoutKey: string;
  match: LocatedMatch;
  height?: number;
}

/**
 * Keeps a row's height when the server's answer replaces the device's, so that the rows below it do not move. Less
 * content leaves a gap. One more line, such as "2 reserved", takes the space of the ratings (see `MatchDetails`).
 */
export function useRowHeightLock({ match, status }: MatchRow): RowHeightLock {
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = [width, fontScale, useArePricesHidden()].join();
  const [measurement, setMeasurement] = useState<Measurement>({ layoutKey, match });
  if (measurement.layoutKey !== layoutKey) setMeasurement({ layoutKey, match });

  const hasFirstData = match === measurement.match && status === 'current';
  return {
    minHeight: hasFirstData ? undefined : measurement.height,
    onLayout({ nativeEvent: { layout } }) {
      // A browser reports a height of 0 while another screen covers the list.
      if (hasFirstData && layout.height > 0) setMeasurement({ ...measurement, height: layout.height });
    },
  };
}
