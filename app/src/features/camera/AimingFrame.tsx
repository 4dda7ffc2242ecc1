import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Framing } from '../../services/camera/frames';

const CORNER_RADIUS = RADIUS.sheet;
const CORNER_ARM_LENGTH = 20;
const CORNER_ARC = `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;

/** Returns the path of each corner of a centered frame, clockwise and without the leading command letter. */
function buildCornerPaths({ viewSize: { width, height }, frameSize }: Framing): string[] {
  const [left, top] = [(width - frameSize.width) / 2, (height - frameSize.height) / 2];
  const [right, bottom] = [width - left, height - top];
  const [radius, arm, inset] = [CORNER_RADIUS, CORNER_ARM_LENGTH, CORNER_RADIUS + CORNER_ARM_LENGTH];
  return [
    `${left} ${top + inset} v${-arm} ${CORNER_ARC} ${radius} ${-radius} h${arm}`,
    `${right - inset} ${top} h${arm} ${CORNER_ARC} ${radius} ${radius} v${arm}`,
    `${right} ${bottom - inset} v${arm} ${CORNER_ARC} ${-radius} ${radius} h${-arm}`,
    `${left + inset} ${bottom} h${-arm} ${CORNER_ARC} ${-radius} ${-radius} v${-arm}`,
  ];
}

/** Dims the camera image around the aiming frame. */
export function AimingFrame({ framing, isActive }: { framing: Framing; isActive: boolean }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = framing.viewSize;
  const corners = buildCornerPaths(framing);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0 H${width} V${height} H0 Z M${corners.join(' L')} Z`}
          fill={colors.scrim}
          fillRule="evenodd"
          opacity={isActive ? 0.75 : 1}
        />
        <Path
          d={`M${corners.join(' M')}`}
          fill="none"
          stroke={isActive ? colors.accent : colors.controlBorder}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
