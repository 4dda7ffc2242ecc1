import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';

export const Divider = memo(function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
});

const useStyles = createStyleHook(({ colors }) => ({
  divider: { height: BORDER_WIDTH.thin, backgroundColor: colors.divider },
}));
