import type { RefrigerantName } from '@coilside/domain';
import type { ReactElement } from 'react';
import {
  addEmailBreaks,
  AppText,
  Card,
  type Option,
  Screen,
  Section,
  SegmentedControl,
  Switch,
} from '../../components';
import { useArePricesHidden } from '../../context/PricesHiddenContext';
import { useAuth } from '../../context/useAuth';
import { SignOutRow } from '../../features/account/SignOutRow';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { PromotionOptIn } from '../../features/promotions/PromotionOptIn';
import { RefrigerantSelect } from '../../features/refrigerants/RefrigerantSelect';
import { UnitsControl } from '../../features/refrigerants/UnitsControl';
import { useDefaultRefrigerant } from '../../features/refrigerants/useDefaultRefrigerant';
import { DefaultStoreRow } from '../../features/stores/DefaultStoreRow';
import { chooseRefrigerant } from '../../state/calculator';
import { type Preferences, updatePreferences, usePreferencesStore } from '../../state/preferences';
import { ContactDetailsRow } from './ContactDetailsRow';
import { DeleteAccountRow } from './DeleteAccountRow';

const THEME_OPTIONS: Option<Preferences['theme']>[] = [
  { value: 'system', label: 'Auto', icon: 'brightness-auto' },
  { value: 'light', label: 'Light', icon: 'light-mode' },
  { value: 'dark', label: 'Dark', icon: 'dark-mode' },
];

function changeDefaultRefrigerant(defaultRefrigerant: RefrigerantName): void {
  updatePreferences({ defaultRefrigerant });
  chooseRefrigerant(null);
}

export function SettingsScreen(): ReactElement {
  const { user, hasTradeAccess } = useAuth();
  const arePricesHidden = useArePricesHidden();
  const theme = usePreferencesStore((state) => state.theme);
  const defaultRefrigerant = useDefaultRefrigerant();
  return (
    <Screen header={<ScreenHeader title="Settings" />} width="form">
      <Section title="Default store">
        <Card divided>
          <DefaultStoreRow />
        </Card>
      </Section>
      <Section title="Units and refrigerant">
        <UnitsControl />
        <RefrigerantSelect
          label="Default refrigerant"
          value={defaultRefrigerant}
          onChange={changeDefaultRefrigerant}
        />
      </Section>
      {hasTradeAccess && (
        <Section title="Prices">
          <Card divided>
            <Switch
              icon="visibility-off"
              label="Hide prices"
              description="For when your customer can see the screen"
              value={arePricesHidden}
              onChange={(value) => updatePreferences({ arePricesHidden: value })}
            />
          </Card>
        </Section>
      )}
      <Section title="Notifications">
        <PromotionOptIn />
      </Section>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => updatePreferences({ theme: value })}
        />
      </Section>
      {user && (
        <Section
          key={user.id}
          title="Account"
          trailing={<AppText variant="bodySmall">{addEmailBreaks(user.email)}</AppText>}
        >
          <Card divided>
            <ContactDetailsRow user={user} />
            <SignOutRow />
            <DeleteAccountRow />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
