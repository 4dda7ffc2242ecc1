import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { BORDER_WIDTH, RADIUS, SPACE, type SpaceName } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { Touchable } from '../input/Touchable';
import { memoizeStyle } from '../memoizeStyle';
import { Divider } from './Divider';

export interface CardProps extends ViewProps {
  /** Draws a divider between direct children, and makes `padding` and `gap` default to `none`. */
  divided?: boolean;
  padding?: SpaceName;
  gap?: SpaceName;
  /** Emphasizes the border. */
  selected?: boolean;
  /** Makes the whole card one target, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({
  divided,
  padding = divided ? 'none' : 'md',
  gap = divided ? 'none' : 'sm',
  selected,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    selected && styles.selected,
    getSpacingStyle(SPACE[padding], SPACE[gap]),
    style,
  ];
  const content = divided
    ? Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={`divider-${index}`} />, row],
      )
    : children;
  if (onPress)
    return (
      <Touchable {...viewProps} onPress={onPress} style={cardStyle}>
        {content}
      </Touchable>
    );
  return (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const getSpacingStyle = memoizeStyle((padding: number, gap: number) => ({ padding, gap }));

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected },
}));
