import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Stack, Touchable, useBreakpoint } from '../../../components';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import type { Measurement } from './measurements';

interface MeasurementTileProps {
  measurement: Measurement;
  value: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function MeasurementTile({
  measurement,
  value,
  isSelected,
  onPress,
}: MeasurementTileProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  const valueText = value ? measurement.formatValue(value) : 'Add';
  const selectedColor = isSelected ? 'onSelected' : undefined;

  return (
    <Touchable
      aria-label={`${measurement.label}: ${valueText}`}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.tile, !value && styles.empty, isSelected && styles.selected]}
    >
      {!hasLargeText && (
        <View style={[styles.marker, isSelected && styles.selectedMarker]}>
          <AppText
            weight="extraBold"
            color={isSelected ? 'onAccent' : 'textHeading'}
            maxFontSizeMultiplier={1}
          >
            {measurement.letter}
          </AppText>
        </View>
      )}
      <Stack flex gap="none">
        <AppText variant="bodySmall" color={selectedColor}>
          {measurement.label}
        </AppText>
        <AppText variant="heading" color={selectedColor ?? (value ? undefined : 'accentText')}>
          {valueText}
        </AppText>
      </Stack>
      {!isSelected && (
        <Icon name={value ? 'check' : 'add'} size={22} color={value ? 'progressFill' : 'accentText'} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 60,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  empty: { borderStyle: 'dashed', backgroundColor: colors.background },
  selected: { borderStyle: 'solid', borderColor: colors.selected, backgroundColor: colors.selected },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.controlBorder,
  },
  selectedMarker: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
