import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Row } from './Row';
import type { StackProps } from './Stack';

/** A `Row` of controls, which becomes a column in a window that is too narrow for them side by side. */
export function ControlRow({ align = 'center', style, ...rowProps }: StackProps): ReactElement {
  const { isNarrow } = useBreakpoint();
  return (
    <Row {...rowProps} align={isNarrow ? 'stretch' : align} style={[isNarrow && styles.column, style]} />
  );
}

const styles = StyleSheet.create({ column: { flexDirection: 'column' } });
