import type { Units } from '@coilside/domain';
import type { TargetBand } from '@coilside/domain/refrigerant';
import { clamp, round } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY, TYPOGRAPHY } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

export const DIAL_SIZE = { width: 296, height: 158 };
const RADIUS = 106;
const CENTER = { x: DIAL_SIZE.width / 2, y: 140 };
const TRACK_WIDTH = 14;
/** Labels are wider than high, so they lie on an ellipse around the track. */
const LABEL_RADIUS = { x: RADIUS + 27, y: RADIUS + 22 };
/** The scale runs from 0 to at least three steps. */
const SCALE_STEPS: Record<Units, number> = { imperial: 10, metric: 5 };

interface GaugeDialProps {
  label: string;
  result: number | null;
  band: TargetBand | null;
  units: Units;
}

/** `fraction` is 0 at the left end of the half circle and 1 at the right end. */
function getPoint(fraction: number, radius = { x: RADIUS, y: RADIUS }): { x: number; y: number } {
  const angle = Math.PI * clamp(fraction, 0, 1);
  return { x: CENTER.x - radius.x * Math.cos(angle), y: CENTER.y - radius.y * Math.sin(angle) };
}

function buildArcPath(startFraction: number, endFraction: number): string {
  const start = getPoint(startFraction);
  const end = getPoint(endFraction);
  return `M${start.x},${start.y}A${RADIUS},${RADIUS} 0 0 1 ${end.x},${end.y}`;
}

/** A half circle with the target band and a marker at `result`, behind the content of its parent. */
export function GaugeDial({ label, result, band, units }: GaugeDialProps): ReactElement {
  const { colors } = useTheme();
  const step = SCALE_STEPS[units];
  const bandMin = band ? Math.max(0, round(band.value - band.tolerance, 1)) : 0;
  const bandMax = band ? round(band.value + band.tolerance, 1) : 0;
  const scaleMax = step * Math.max(3, Math.ceil(bandMax / step + 0.5));
  const marker = result === null ? null : getPoint(result / scaleMax);
  const isZeroCovered = band !== null && bandMin < scaleMax / 20;
  const labels = [
    ...(isZeroCovered ? [scaleMax] : [0, scaleMax]).map((value) => ({ value, color: colors.textSecondary })),
    ...(band ? [bandMin, bandMax] : []).map((value) => ({ value, color: colors.success })),
  ];
  return (
    <View accessible role="img" aria-label={label} style={styles.dial}>
      <Svg {...DIAL_SIZE} fill="none" strokeWidth={TRACK_WIDTH}>
        <Path d={buildArcPath(0, 1)} stroke={colors.info} strokeOpacity={0.22} strokeLinecap="round" />
        {band && <Path d={buildArcPath(bandMin / scaleMax, bandMax / scaleMax)} stroke={colors.success} />}
        {labels.map(({ value, color }) => (
          <SvgText
            key={value}
            {...getPoint(value / scaleMax, LABEL_RADIUS)}
            dy={5}
            textAnchor="middle"
            fill={color}
            fontFamily={FONT_FAMILY.bold}
            fontSize={TYPOGRAPHY.bodySmall.fontSize}
          >
            {String(value)}
          </SvgText>
        ))}
        {marker && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={10}
            fill={colors.accent}
            stroke={colors.textHeading}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { position: 'absolute', top: 0, alignSelf: 'center' } });
