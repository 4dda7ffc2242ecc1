import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { AppText } from '../../display/AppText';
import { Icon } from '../../display/Icon';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { Row } from '../../layout/Row';
import { Touchable } from '../Touchable';
import { getArrowKeyProps } from './getArrowKeyProps';
import type { ChoiceProps, OptionValue } from './options';

/** Segments have equal widths. With a `count` or enlarged text they take their content widths, and may wrap. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  const { fontScale } = useWindowDimensions();
  const fitsContent = hasLargeText || fontScale > 1 || options.some((option) => option.count !== undefined);
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      wrap={fitsContent}
      {...getArrowKeyProps('select')}
      style={styles.control}
    >
      <View style={[StyleSheet.absoluteFill, styles.track]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSelected' : 'textSupporting';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, fitsContent ? styles.contentWidth : styles.equalWidth]}
          >
            <Row
              collapsable={false}
              justify="center"
              style={[styles.thumb, isSelected && styles.selectedThumb]}
            >
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <AppText variant="bodyStrong" color={color} align="center" maxFontSizeMultiplier={1.3}>
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <View style={[styles.count, isSelected && styles.selectedCount]}>
                  <AppText
                    variant="bodySmall"
                    weight="extraBold"
                    color="textHeading"
                    maxFontSizeMultiplier={1.3}
                  >
                    {option.count}
                  </AppText>
                </View>
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  control: { paddingHorizontal: SPACE.xs },
  // The border is a separate layer, so that each segment spans the control's full height.
  track: {
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    minHeight: CONTROL_HEIGHT.small,
    minWidth: CONTROL_HEIGHT.small,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    outlineOffset: 1,
  },
  contentWidth: { flexGrow: 1 },
  equalWidth: { flex: 1 },
  thumb: { flexGrow: 1, gap: 5, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.inner },
  selectedThumb: { backgroundColor: colors.selected },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingVertical: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceInset,
  },
  selectedCount: { backgroundColor: colors.onSelected },
}));
