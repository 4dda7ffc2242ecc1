import { isLineCalculation } from '@coilside/domain';
import type { Calculation } from '@coilside/domain/refrigerant';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { type ColorName, FONT_FAMILY, SPACE, TYPOGRAPHY } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { calculatePlotGeometry, type PlotLabel, type PlotSize } from './plotGeometry';

const LABEL_COLORS: Record<PlotLabel['role'], ColorName> = {
  axis: 'textSecondary',
  value: 'textHeading',
  legend: 'info',
};

function PlotGraphic({ calculation, size }: { calculation: Calculation; size: PlotSize }): ReactElement {
  const { colors } = useTheme();
  const { frame, curves, markers, labels } = calculatePlotGeometry(calculation, size);
  const [firstMarker] = markers;
  const lastMarker = markers.at(-1);
  const differenceColor =
    calculation.status === 'complete' && calculation.isNegative ? colors.warning : colors.accent;
  return (
    <Svg width={size.width} height={size.height} style={styles.graphic}>
      <Path d={curves[0]?.areaPath} fill={colors.info} fillOpacity={0.13} />
      <Path
        d={`M${frame.left},${frame.bottom}H${frame.right}`}
        stroke={colors.textSecondary}
        strokeOpacity={0.4}
      />
      {curves.map(({ curve, linePath }, index) => (
        <Path
          key={curve}
          d={linePath}
          fill="none"
          stroke={colors.info}
          strokeWidth={index === 0 ? 2.5 : 1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {lastMarker && (
        <Path
          d={`M${frame.left},${lastMarker.y}H${lastMarker.x}`}
          stroke={colors.textSecondary}
          strokeDasharray="3 4"
        />
      )}
      {firstMarker && lastMarker && isLineCalculation(calculation.input.kind) && (
        <Path
          d={`M${firstMarker.x},${firstMarker.y}H${lastMarker.x}`}
          stroke={differenceColor}
          strokeWidth={4}
        />
      )}
      {markers.map(({ kind, x, y }) => (
        <Circle
          key={kind}
          cx={x}
          cy={y}
          r={kind === 'line' ? 6 : 4}
          fill={kind === 'line' ? differenceColor : colors.textHeading}
          stroke={colors.textHeading}
          strokeWidth={2}
        />
      ))}
      {labels.map(({ x, y, text, anchor, role }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={colors[LABEL_COLORS[role]]}
          fontFamily={role === 'value' ? FONT_FAMILY.bold : FONT_FAMILY.medium}
          fontSize={TYPOGRAPHY.bodySmall.fontSize}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}

/** Draws pressure against temperature around `calculation`. It grows into the free height of its parent. */
export const SaturationPlot = memo(function SaturationPlot({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement {
  const [size, setSize] = useState<PlotSize>({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={`Saturation curve of ${calculation.input.refrigerant}`}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.container}
    >
      {size.width > 0 && <PlotGraphic calculation={calculation} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 84, marginTop: SPACE.sm },
  graphic: { position: 'absolute' },
});
