import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { AppText } from '../../display/AppText';
import { Icon } from '../../display/Icon';
import { OptionSheet } from '../../overlay/OptionSheet';
import { FieldMessage } from '../FieldMessage';
import { Touchable } from '../Touchable';
import { useFieldStyle } from '../useFieldStyle';
import type { ChoiceProps, OptionValue } from './options';

interface SelectProps<Value extends OptionValue> extends ChoiceProps<Value> {
  placeholder?: string;
  searchable?: boolean;
  /** `small` is 48 high and shows the value without `label`. */
  size?: 'small' | 'medium';
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function Select<Value extends OptionValue>({
  placeholder = 'Choose',
  size = 'medium',
  error,
  style,
  ...sheetProps
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const fieldStyle = useFieldStyle({ isFocused: isOpen, error });
  const { label, options, value } = sheetProps;
  const selectedOption = options.find((option) => option.value === value);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={style}>
      <Touchable
        aria-label={`${label}: ${selectedOption?.label ?? placeholder}`}
        aria-haspopup="dialog"
        aria-expanded={isOpen}
        onPress={openSheet}
        style={[fieldStyle, styles.trigger, { minHeight: CONTROL_HEIGHT[size] }]}
      >
        <View style={styles.text}>
          {size === 'medium' && <AppText variant="bodySmall">{label}</AppText>}
          {selectedOption ? (
            <AppText variant={size === 'small' ? 'heading' : 'bodyStrong'}>{selectedOption.label}</AppText>
          ) : (
            <AppText color="textSecondary">{placeholder}</AppText>
          )}
        </View>
        <Icon name="expand-more" />
      </Touchable>
      <FieldMessage error={error} />
      <OptionSheet {...sheetProps} visible={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
