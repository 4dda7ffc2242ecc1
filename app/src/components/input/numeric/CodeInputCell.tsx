import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../../context/ThemeContext';
import { AppText } from '../../display/AppText';
import { useFieldStyle } from '../useFieldStyle';

interface CodeInputCellProps {
  digit: string | undefined;
  isFocused: boolean;
  error: string | undefined;
}

export function CodeInputCell({ digit, isFocused, error }: CodeInputCellProps): ReactElement {
  const styles = useStyles();
  const fieldStyle = useFieldStyle({ isFocused, error });
  return (
    <View style={[fieldStyle, styles.cell]}>
      {digit ? (
        <AppText variant="figure" tabular>
          {digit}
        </AppText>
      ) : (
        isFocused && <View style={styles.caret} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center' },
  caret: { width: 2, height: 24, backgroundColor: colors.accent },
}));
