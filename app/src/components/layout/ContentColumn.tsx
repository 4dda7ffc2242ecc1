import { createContext, useContext, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH } from '../../constants/theme';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { memoizeStyle } from '../memoizeStyle';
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
        getColumnStyle(contentWidth + 2 * (gutter + sideInset), sideInset + (padded ? gutter : 0)),
        style,
      ]}
    />
  );
}

const getColumnStyle = memoizeStyle((maxWidth: number, paddingHorizontal: number) => ({
  width: '100%',
  alignSelf: 'center',
  maxWidth,
  paddingHorizontal,
}));
