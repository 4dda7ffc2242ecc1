import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { getSpaceKeyProps } from './getSpaceKeyProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed feedback, which is reduced opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, pressed feedback, a focus ring and keyboard activation. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(role !== 'button' && !pressableProps.disabled && getSpaceKeyProps(onPress))}
      {...pressableProps}
      style={({ pressed }) => [styles.focusRing, style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Styles the browser's :focus-visible outline. The negative offset keeps it inside parents that clip.
  focusRing: { outlineColor: colors.textHeading, outlineOffset: -1 },
  pressed: { opacity: 0.65 },
}));
