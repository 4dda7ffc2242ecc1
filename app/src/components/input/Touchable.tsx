import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { getSpaceKeyProps } from './getSpaceKeyProps';
import { dispatchTap } from './repeatedTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** For a stepper's or a number field's key, where quick taps in a row all count. Never for a removal. */
  changesNumber?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed feedback, which is reduced opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, pressed feedback, a focus ring, keyboard activation and one press per double tap. */
export function Touchable({
  role = 'button',
  onPress,
  changesNumber,
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onPress={(event) => dispatchTap(event, onPress, changesNumber)}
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
