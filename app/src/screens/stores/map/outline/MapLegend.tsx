import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Row } from '../../../../components';
import { BORDER_WIDTH, MAP_COLORS, SPACE } from '../../../../constants/theme';
import { createStyleHook } from '../../../../context/ThemeContext';

export const LEGEND_HEIGHT = SPACE.xl;

interface MapLegendProps {
  scaleBar: { miles: number; length: number };
  bottomInset: number;
}

/** The scale bar and the credit for the outline data. */
export function MapLegend({ scaleBar, bottomInset }: MapLegendProps): ReactElement {
  const styles = useStyles();
  const textProps = { variant: 'bodySmall', color: 'textSupporting', allowFontScaling: false } as const;
  return (
    <Row justify="space-between" style={[styles.legend, { bottom: bottomInset }]}>
      <Row gap="xs" style={styles.item}>
        <View style={[styles.scaleBar, { width: scaleBar.length }]} />
        <AppText {...textProps}>{scaleBar.miles.toLocaleString('en-US')} mi</AppText>
      </Row>
      <AppText {...textProps} style={styles.item}>
        Map: U.S. Census Bureau
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(({ scheme, colors }) => ({
  item: { paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, backgroundColor: MAP_COLORS[scheme].land },
  legend: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    height: LEGEND_HEIGHT,
    pointerEvents: 'none',
  },
  scaleBar: {
    height: 6,
    borderWidth: BORDER_WIDTH.regular,
    borderTopWidth: 0,
    borderColor: colors.textSupporting,
  },
}));
