import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { TabList, type TabListProps } from './TabList';

export function TabBar<Key extends string>(props: TabListProps<Key>): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles.bar,
        { paddingBottom: Math.max(bottom, SPACE.sm), paddingHorizontal: Math.max(left, right, SPACE.xs) },
      ]}
    >
      <TabList {...props} orientation="horizontal" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.border, backgroundColor: colors.surface },
}));
