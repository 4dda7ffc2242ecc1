import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Card } from '../layout/Card';
import { AppText } from './AppText';

interface SpecSummaryProps {
  /** Two to four short values. */
  items: readonly { value: string; label: string }[];
  align?: 'left' | 'center';
}

/** A strip of key figures, on the page or on a hero surface. */
export function SpecSummary({ items, align = 'left' }: SpecSummaryProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  return (
    <Card
      gap={align === 'left' || hasLargeText ? 'md' : 'xs'}
      padding="sm"
      style={[styles.strip, styles[align], hasLargeText && styles.wrap]}
    >
      {items.map(({ value, label }, index) => (
        <Fragment key={index}>
          {index > 0 && !hasLargeText && <View style={styles.divider} />}
          <View
            accessible
            style={[styles.item, (index === 0 || hasLargeText) && align === 'left' && styles.firstItem]}
          >
            <AppText variant="bodyStrong" align={align}>
              {value}
            </AppText>
            <AppText variant="bodySmall" align={align}>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  left: { paddingVertical: 6.5 },
  center: { paddingVertical: 10, paddingHorizontal: SPACE.xs },
  item: { flexGrow: 1, flexShrink: 1 },
  firstItem: { paddingLeft: SPACE.xxs },
  divider: { width: BORDER_WIDTH.thin, backgroundColor: colors.divider },
}));
