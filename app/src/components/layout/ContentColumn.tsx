import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH } from '../../constants/theme';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Stack, type StackProps } from './Stack';

export const ContentWidthContext = createContext<number>(MAX_WIDTH.content);

/** The centered column that aligns a screen's header, body and footer. */
export function ContentColumn({
  padded = true,
  style,
  ...stackProps
}: StackProps & { padded?: boolean }): ReactElement {
  const contentWidth = useContext(ContentWidthContext);
  const { left, right } = useSafeAreaInsets();
  const { gutter } = useBreakpoint();
  const sideInset = Math.max(left, right);
  return (
    <Stack
      {...stackProps}
      style={[
        styles.column,
        {
          maxWidth: contentWidth + 2 * (gutter + sideInset),
          paddingHorizontal: sideInset + (padded ? gutter : 0),
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ column: { width: '100%', alignSelf: 'center' } });
