import { formatDistance } from '@coilside/domain';
import type { Pickup } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { AppText, Icon, Row, Touchable, useCurrentMinute } from '../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { useAuth } from '../../../context/useAuth';
import { describePickup } from '../../../features/crossref/describePickup';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface PickupStripProps {
  /** Null when no store has the match; undefined when its stock is not known. */
  pickup: Pickup | null | undefined;
  isSaved: boolean;
}

function PickupDetails({ pickup, isSaved }: PickupStripProps): ReactElement {
  const { label, color, reservedNote, staleNote } = describePickup(
    pickup ?? null,
    isSaved,
    useCurrentMinute(),
  );
  if (pickup === undefined) {
    return (
      <AppText variant="bodySmall" color="textSupporting">
        Stock needs a connection
      </AppText>
    );
  }

  return (
    <>
      <AppText variant="bodySmall" color="textSupporting">
        <AppText weight="bold" color={color}>
          {pickup ? label : `${label} at every store`}
        </AppText>
        {!!reservedNote && ` · ${reservedNote}`}
        {!!pickup?.store.distanceMiles && ` · ${formatDistance(pickup.store.distanceMiles)}`}
        {pickup?.store.curbsideEnabled === false && ' · No curbside'}
      </AppText>
      {pickup && (
        <AppText variant="bodySmall" color={pickup.opening.isOpen ? 'textSupporting' : 'warning'}>
          {pickup.opening.label}
        </AppText>
      )}
      {!!staleNote && (
        <AppText variant="bodySmall" weight="bold" color="warning">
          {staleNote}
        </AppText>
      )}
    </>
  );
}

/** The last line of `BestMatchCard`: the nearest store with unreserved stock. */
export function PickupStrip(props: PickupStripProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.strip}>
      <Icon name="storefront" size={20} color="textSupporting" />
      <Row flex wrap gap="none" justify="space-between" style={styles.details}>
        <PickupDetails {...props} />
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
