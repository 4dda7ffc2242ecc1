import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { Icon } from '../display/Icon';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface SwitchProps extends Pick<ListRowProps, 'icon' | 'leading' | 'disabled' | 'style' | 'children'> {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A `ListRow` that is one switch as a whole; the platform switch is smaller than the minimum touch target. */
export function Switch({ label, description, value, onChange, ...rowProps }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      chevron={false}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb}>{value && <Icon name="check" size={16} color="selected" />}</View>
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { width: 52, padding: SPACE.xs, borderRadius: RADIUS.full, backgroundColor: colors.controlBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.selected },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.onSelected,
  },
}));
