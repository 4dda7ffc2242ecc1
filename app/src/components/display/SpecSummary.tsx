import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { Card } from '../layout/Card';
import { AppText } from './AppText';

interface SpecSummaryProps {
  /** Two to four short values. */
  items: readonly { value: string; label: string }[];
  align?: 'left' | 'center';
}

/** A strip of key figures, on the page or on a hero surface. An item that does not fit moves to the next line whole. */
export function SpecSummary({ items, align = 'left' }: SpecSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <Card padding="none">
      <View style={[styles.strip, styles[align]]}>
        {items.map(({ value, label }, index) => (
          <View key={index} accessible style={[styles.item, align === 'center' && styles.centeredItem]}>
            <AppText variant="bodyStrong" align={align}>
              {value}
            </AppText>
            <AppText variant="bodySmall" align={align}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The negative margin lets the card clip the divider of each line's first item.
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm, marginLeft: -BORDER_WIDTH.focused },
  left: { paddingVertical: 6.5 },
  center: { paddingVertical: 10 },
  centeredItem: { paddingHorizontal: SPACE.xs },
  item: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderLeftWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
}));
