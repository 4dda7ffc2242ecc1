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
}

export function Chip({ label, icon, selected, style, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onSelected' : 'textSupporting';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...touchableProps}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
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
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
