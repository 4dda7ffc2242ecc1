import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { FONT_FAMILY, RADIUS } from '../../../constants/theme';
import { createStyleHook, useTheme } from '../../../context/ThemeContext';
import { type MeasurementName, MEASUREMENTS } from './measurements';

const MARKER_POSITIONS: Record<MeasurementName, [x: number, y: number]> = {
  suctionIn: [19, 172],
  dischargeIn: [19, 68],
  lra: [70, 185],
  capacitorMfd: [94, 135],
  mountIn: [62, 360],
  clearanceIn: [126, 178],
};

/** What each measurement refers to. It turns orange while that measurement is selected. */
const MEASURED_PATHS: Record<MeasurementName, string> = {
  suctionIn: 'M38 141H12v13h26z',
  dischargeIn: 'M38 89H14v9h24z',
  lra: 'M50 168h40a2 2 0 0 1 2 2v30a2 2 0 0 1-2 2H50a2 2 0 0 1-2-2v-30a2 2 0 0 1 2-2z',
  capacitorMfd: 'M81 118h26a4 4 0 0 1 4 4v26a4 4 0 0 1-4 4H81a4 4 0 0 1-4-4v-26a4 4 0 0 1 4-4z',
  mountIn: 'M28 353v14M28 360h68M96 353v14M119 261h14M126 261v68M119 329h14',
  clearanceIn: 'M126 36v192M122 42l4-6M130 42l-4-6M122 222l4 6M130 222l-4 6',
};

const CABINET_PATH = `M8 32h126M8 231h126M14 32${'l7-8m7 8'.repeat(9)}`;
const SHELL_PATH =
  'M38 92c0-42 64-42 64 0v122H38zM35 92h70v7H35zM38 214l-13 9h90l-13-9zM28 223h13v7H28zM99 223h13v7H99z';
const BASE_PATH =
  'M28 249h68a12 12 0 0 1 12 12v68a12 12 0 0 1-12 12H28a12 12 0 0 1-12-12v-68a12 12 0 0 1 12-12z';
const BOLT_POSITIONS = [28, 96].flatMap((cx) => [261, 329].map((cy) => ({ cx, cy })));

/** A compressor from the side and from above, with a letter at each place to measure. */
export function FitDrawing({ selectedName }: { selectedName: MeasurementName }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const getStroke = (name: MeasurementName): string =>
    name === selectedName ? colors.accent : colors.textHeading;

  return (
    <View aria-hidden style={styles.panel}>
      <Svg width="100%" height="100%" viewBox="0 10 142 372" style={styles.drawing}>
        <Path d={CABINET_PATH} fill="none" stroke={colors.controlBorder} strokeWidth={1.5} />
        <G
          fill={colors.illustrationFill}
          stroke={colors.textHeading}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={SHELL_PATH} />
          <Path d={BASE_PATH} />
          <Circle cx={62} cy={295} r={32} />
          {BOLT_POSITIONS.map((position, index) => (
            <Circle key={index} {...position} r={5} stroke={getStroke('mountIn')} />
          ))}
          {MEASUREMENTS.map(({ name }) => (
            <Path key={name} d={MEASURED_PATHS[name]} stroke={getStroke(name)} />
          ))}
        </G>
        {MEASUREMENTS.map(({ name, letter }) => {
          const [x, y] = MARKER_POSITIONS[name];
          const isSelected = name === selectedName;
          return (
            <G key={name}>
              <Circle
                cx={x}
                cy={y}
                r={12.5}
                fill={isSelected ? colors.accent : colors.surface}
                stroke={isSelected ? colors.accent : colors.controlBorder}
                strokeWidth={1.5}
              />
              <Text
                x={x}
                y={y + 5.5}
                textAnchor="middle"
                fontFamily={FONT_FAMILY.extraBold}
                fontSize={16}
                fill={isSelected ? colors.onAccent : colors.textHeading}
              >
                {letter}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { width: '44%', borderRadius: RADIUS.card, backgroundColor: colors.surfaceInset },
  // The tiles beside the panel decide its height.
  drawing: { position: 'absolute' },
}));
