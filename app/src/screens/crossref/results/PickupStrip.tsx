import { formatDistance, type Pickup } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, describeStock, Icon, Row, Touchable, useCurrentMinute } from '../../../components';
import { CONTROL_HEIGHT, SPACE, TONES } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { useAuth } from '../../../context/useAuth';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** The last line of a `ReplacementCard`: the nearest store with unreserved stock. */
export function PickupStrip({
  pickup,
  isCached,
}: {
  pickup: Pickup | null;
  isCached: boolean;
}): ReactElement {
  const styles = useStyles();
  const { label, tone, reservedNote, staleNote } = describeStock(
    { stock: pickup?.stock, storeName: pickup?.store.name ?? 'every store', cached: isCached },
    useCurrentMinute(),
  );
  const color = TONES[tone].foreground;

  return (
    <Row style={styles.strip}>
      <Icon name={tone === 'neutral' ? 'history' : 'storefront'} size={20} color={color} />
      <Row flex wrap gap="none" justify="space-between" style={styles.details}>
        <AppText variant="bodySmall" color="textSupporting">
          <AppText weight="bold" color={color}>
            {label}
          </AppText>
          {!!reservedNote && ` · ${reservedNote}`}
          {!!pickup?.store.distanceMiles && ` · ${formatDistance(pickup.store.distanceMiles)}`}
        </AppText>
        {pickup && (!isCached || !pickup.opening.isOpen) && (
          <AppText variant="bodySmall" color={pickup.opening.isOpen ? 'textSupporting' : 'warning'}>
            {pickup.opening.label}
          </AppText>
        )}
        {!!staleNote && (
          <AppText variant="bodySmall" weight="bold" color="warning">
            {staleNote}
          </AppText>
        )}
      </Row>
      <Icon name="chevron-right" size={20} color="textSupporting" />
    </Row>
  );
}

const ACCESS_LABELS = {
  guest: 'Sign in for price and stock',
  none: 'Add your account for price and stock',
  pending: 'Price and stock once the store confirms you',
};

/** Replaces `PickupStrip` for a viewer who may not see prices and stock. */
export function SignInStrip(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { user } = useAuth();
  const accountStatus = user?.accountStatus === 'pending' ? 'pending' : 'none';

  return (
    <Touchable onPress={() => navigation.navigate('SignIn')}>
      <Row style={[styles.strip, styles.signIn]}>
        <Icon name="lock-outline" size={20} color="accentText" />
        <AppText variant="bodySmall" weight="bold" color="accentText">
          {ACCESS_LABELS[user ? accountStatus : 'guest']}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { padding: SPACE.sm, paddingLeft: SPACE.md, backgroundColor: colors.surfaceInset },
  details: { columnGap: SPACE.md, marginRight: -SPACE.xs },
  signIn: { minHeight: CONTROL_HEIGHT.small },
}));
