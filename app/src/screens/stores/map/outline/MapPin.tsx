import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { Touchable } from '../../../../components';
import { CONTROL_HEIGHT, FONT_FAMILY, RADIUS, TYPOGRAPHY } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { PIN_SIZE, type StoreMarker } from './markerLayout';
import { getBoxCenter } from './viewport';

const PIN_PATH = 'M13 32C8 25.5 1.5 20 1.5 12.5a11.5 11.5 0 0 1 23 0C24.5 20 18 25.5 13 32Z';
const TARGET_SIZE = CONTROL_HEIGHT.small;

interface MapPinProps {
  marker: StoreMarker;
  isHighlighted: boolean;
  onPress: () => void;
}

export function MapPin({
  marker: { store, mergedStores, box },
  isHighlighted,
  onPress,
}: MapPinProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = getBoxCenter(box);
  const style = [styles.target, { left: x - TARGET_SIZE / 2, top: y - TARGET_SIZE / 2 }];
  const isCluster = mergedStores.length > 0;
  return (
    <Touchable
      aria-label={`Map pin: ${store.name}${isCluster ? ` and ${mergedStores.length} more` : ''}`}
      onPress={onPress}
      style={style}
    >
      <Svg aria-hidden {...PIN_SIZE}>
        <Path
          d={PIN_PATH}
          fill={isHighlighted ? colors.accent : colors.selected}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
        {isCluster ? (
          <Text
            x={13}
            y={17.5}
            textAnchor="middle"
            fontFamily={FONT_FAMILY.extraBold}
            fontSize={TYPOGRAPHY.bodySmall.fontSize}
            fill={isHighlighted ? colors.onAccent : colors.onSelected}
          >
            {mergedStores.length + 1}
          </Text>
        ) : (
          <Circle cx={13} cy={12.5} r={4.5} fill={colors.onSelected} />
        )}
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
