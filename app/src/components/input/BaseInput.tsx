import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILY } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../context/ThemeContext';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed, borderless `TextInput`. Its parent draws the border and the focus state. */
export function BaseInput({ style, ...inputProps }: BaseInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const valueStyle = inputProps.autoCapitalize === 'characters' && styles.uppercase;
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.heroAccent}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, style, inputProps.value === '' ? styles.placeholder : valueStyle]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.textHeading,
    fontFamily: FONT_FAMILY.bold,
    // Safari on iOS zooms the page when a focused input has a font size below 16.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...Platform.select({ web: { caretColor: colors.accent } }),
  },
  placeholder: { fontFamily: FONT_FAMILY.medium },
  // Browsers apply `autoCapitalize` to on-screen keyboards only.
  uppercase: Platform.select({ web: { textTransform: 'uppercase' }, default: {} }),
}));
