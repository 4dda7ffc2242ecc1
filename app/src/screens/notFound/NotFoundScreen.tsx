import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { openTab } from '../../navigation/useAppNavigation';

export function NotFoundScreen({ navigation }: RootScreenProps<'NotFound'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Page not found" />}>
      <EmptyState
        icon="link-off"
        tone="neutral"
        title="This link leads nowhere"
        message="It may be mistyped or out of date."
        action={{ label: 'Go to Home', onPress: () => openTab(navigation, 'Home') }}
      />
    </Screen>
  );
}
