import { getFocusedRouteNameFromRoute, type StackNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { NavigationRail, Row, Stack, useBreakpoint } from '../components';
import { FlashlightHost } from '../features/camera/FlashlightHost';
import { CartConflictSheet } from '../features/orders/CartConflictSheet';
import { type RootStackParamList, STACK_ROUTES, type TabName } from '../navigation/routes';
import { openTab, useAppNavigation } from '../navigation/useAppNavigation';
import { useOrderRecovery } from '../screens/cart/useOrderRecovery';
import { usePushDelivery } from '../screens/notifications/usePushDelivery';
import { StaffMonitor } from '../screens/staff/StaffMonitor';
import { useOfflineCatalogRefresh } from './useOfflineCatalogRefresh';
import { useSessionRefresh } from './useSessionRefresh';
import { useTabItems } from './useTabItems';

interface RootLayoutProps {
  state: StackNavigationState<RootStackParamList>;
}

/** Returns the tab that a phone's tab bar highlights on the topmost route that has one. */
function findHighlightedTab({ routes }: RootLayoutProps['state']): TabName {
  const tabNames = routes.map((route) =>
    route.name === 'Tabs'
      ? (getFocusedRouteNameFromRoute(route) as TabName | undefined)
      : STACK_ROUTES[route.name].footerTab,
  );
  return tabNames.filter(Boolean).at(-1) ?? 'Home';
}

/** Surrounds the root stack for the app's whole life. App-wide hooks that navigate are called here. */
export function RootLayout({ state, children }: PropsWithChildren<RootLayoutProps>): ReactElement {
  useSessionRefresh();
  useOrderRecovery();
  usePushDelivery();
  useOfflineCatalogRefresh();

  const navigation = useAppNavigation();
  const tabItems = useTabItems();
  const { isDesktop } = useBreakpoint();
  return (
    <Row flex gap="none" align="stretch">
      {isDesktop && (
        <NavigationRail
          items={tabItems}
          activeKey={findHighlightedTab(state)}
          onSelect={(name) => openTab(navigation, name)}
        />
      )}
      <Stack flex>{children}</Stack>
      <StaffMonitor />
      <CartConflictSheet />
      <FlashlightHost />
    </Row>
  );
}
