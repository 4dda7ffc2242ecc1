import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Row } from './Row';

interface SplitViewProps {
  list: ReactNode;
  /** Rendered only when `useBreakpoint().isSplit`; below that width, navigate to the detail instead. */
  detail: ReactNode;
}

/** Use inside `<Screen scroll={false} width="wide">`. Each pane supplies its own list or `ScrollArea`. */
export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const { isSplit } = useBreakpoint();
  return (
    <Row flex gap="xl" align="stretch">
      <View style={isSplit ? styles.list : styles.fill}>{list}</View>
      {isSplit && <View style={styles.fill}>{detail}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({ list: { width: 360 }, fill: { flex: 1 } });
