import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';

interface OptionButtonProps {
  label: ReactNode;
  /** Smaller text after `label`, such as "3 ph". */
  suffix?: string;
  description?: string;
  /** `medium` suits long labels and long lists. */
  size?: 'medium' | 'large';
  onPress: () => void;
  /** Shown between `label` and `description`. */
  children?: ReactNode;
}

/** One answer to a question. It has no selected state: a press answers at once. */
export function OptionButton({
  label,
  suffix,
  description,
  size = 'large',
  onPress,
  children,
}: OptionButtonProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  const isLarge = size === 'large' && !hasLargeText;
  return (
    <Card padding={isLarge ? 'lg' : 'md'} onPress={onPress} style={styles.card}>
      <Stack flex gap="xs">
        <Row wrap gap="none" align="baseline">
          <AppText variant={isLarge ? 'figure' : 'heading'} style={styles.label}>
            {label}
          </AppText>
          {!!suffix && (
            <AppText variant="heading" weight="bold" color="textSupporting">
              {suffix}
            </AppText>
          )}
        </Row>
        {children}
        {!!description && <AppText variant="bodySmall">{joinIdentifiers(description)}</AppText>}
      </Stack>
      {!hasLargeText && (
        <View style={styles.arrow}>
          <Icon name="arrow-forward" color="onSelected" />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderColor: colors.controlBorder },
  label: { marginRight: SPACE.sm },
  arrow: {
    width: CONTROL_HEIGHT.small,
    height: CONTROL_HEIGHT.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inner,
    backgroundColor: colors.selected,
  },
}));
