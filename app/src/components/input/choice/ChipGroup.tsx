import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { Row } from '../../layout/Row';
import { Chip } from './Chip';
import { getArrowKeyProps } from './getArrowKeyProps';
import type { ChoiceProps, OptionValue } from './options';

interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** `fill` stretches the chips across the row. `scroll` extends through the screen's gutters on a phone. */
  layout?: 'wrap' | 'fill' | 'scroll';
}

/** A single choice among chips. For multiple choices, put `Chip`s in a wrapping `Row`. */
export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactElement {
  const { gutter, isTablet } = useBreakpoint();
  const isScrollable = layout === 'scroll' && !isTablet;
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!isScrollable} {...getArrowKeyProps('select')}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[!isScrollable && styles.wrap, layout === 'fill' && styles.fill]}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { maxWidth: '100%' },
  fill: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
});
