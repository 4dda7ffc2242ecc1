import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

/** A vertically centered row with a gap of 8 by default. */
export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack align="center" {...stackProps} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
