import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Row } from '../layout/Row';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useFieldStyle } from './useFieldStyle';

interface SearchButtonProps {
  placeholder: string;
  onPress: () => void;
  onScan: () => void;
}

/** Looks like an empty `SearchField`, and opens the screen that has the real one. */
export function SearchButton({ placeholder, onPress, onScan }: SearchButtonProps): ReactElement {
  const { hasLargeText, isNarrow } = useBreakpoint();
  return (
    <Row gap="none" style={[useFieldStyle({}), styles.field]}>
      <Touchable aria-label={`Search: ${placeholder}`} onPress={onPress} style={styles.button}>
        {!isNarrow && <Icon name="search" color="textSecondary" />}
        <AppText color="textSecondary">{hasLargeText ? 'Search' : placeholder}</AppText>
      </Touchable>
      <IconButton variant="filled" icon="qr-code-scanner" label="Read a barcode" onPress={onScan} />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: SPACE.xs - BORDER_WIDTH.regular },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT.medium - 2 * BORDER_WIDTH.regular,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
