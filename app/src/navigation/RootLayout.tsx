import { getFocusedRouteNameFromRoute, type StackNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { NavigationRail, Row, Stack, useBreakpoint } from '../components';
import { useOrderRecovery } from '../screens/cart/useOrderRecovery';
import { FlashlightHost } from '../screens/flashlight/FlashlightHost';
import { usePushDelivery } from '../screens/notifications/usePushDelivery';
import { StaffMonitor } from '../screens/staff/StaffMonitor';
import type { RootStackParamList, TabName } from './routes';
import { openTab, useAppNavigation } from './useAppNavigation';
import { useSessionRefresh } from './useSessionRefresh';
import { useTabItems } from './useTabItems';

interface RootLayoutProps {
  state: StackNavigationState<RootStackParamList>;
}

/** Surrounds the root stack for the app's whole life. App-wide hooks that navigate are called here. */
export function RootLayout({ state, children }: PropsWithChildren<RootLayoutProps>): ReactElement {
  useSessionRefresh();
  useOrderRecovery();
  usePushDelivery();

  const navigation = useAppNavigation();
  const tabItems = useTabItems();
  const { isDesktop } = useBreakpoint();
  const tabsRoute = state.routes.find(({ name }) => name === 'Tabs');
  const activeTab = ((tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home') as TabName;
  return (
    <Row flex gap="none" align="stretch">
      {isDesktop && (
        <NavigationRail
          items={tabItems}
          activeKey={activeTab}
          onSelect={(name) => openTab(navigation, name)}
        />
      )}
      <Stack flex>{children}</Stack>
      <StaffMonitor />
      <FlashlightHost />
    </Row>
  );
}
