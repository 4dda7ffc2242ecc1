import type { ReactElement } from 'react';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { AppText } from '../../display/AppText';
import { Icon, type IconName } from '../../display/Icon';
import { Touchable, type TouchableProps } from '../Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** When set, the chip is a checkbox; otherwise it is a button. */
  selected?: boolean;
  /** The chip opens a list of choices. It is then a button, and `selected` only fills it. */
  hasMenu?: boolean;
}

export function Chip({ label, icon, selected, hasMenu, style, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onSelected' : 'textSupporting';
  const isCheckbox = selected !== undefined && !hasMenu;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? selected : undefined}
      {...touchableProps}
      style={[styles.chip, hasMenu && styles.withMenu, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
      {hasMenu && <Icon name="expand-more" size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CONTROL_HEIGHT.small,
    minWidth: CONTROL_HEIGHT.medium,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withMenu: { gap: SPACE.none, paddingLeft: SPACE.md, paddingRight: 6 },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
