import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { ScreenContext, Stack, TabBar, useBreakpoint } from '../components';
import type { TabName } from '../navigation/routes';
import { openTab, useAppNavigation } from '../navigation/useAppNavigation';
import { useAppUpdateStore } from '../state/appUpdate';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { UpdateBanner } from './UpdateBanner';
import { useTabItems } from './useTabItems';

function FooterTabBar({ activeTab }: { activeTab: TabName }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TabBar items={useTabItems()} activeKey={activeTab} onSelect={(name) => openTab(navigation, name)} />
  );
}

interface ScreenLayoutProps {
  /** The screen is inside the tab navigator, which draws the tab bar. */
  isTab?: boolean;
  footerTab?: TabName;
}

/** Wraps every screen: it provides `ScreenContext` and confines a render error to that screen. */
export function ScreenLayout({
  isTab = false,
  footerTab,
  children,
}: PropsWithChildren<ScreenLayoutProps>): ReactElement {
  const isFocused = useIsFocused();
  const { isDesktop } = useBreakpoint();
  const hasTabBar = !isDesktop && (isTab || footerTab !== undefined);
  const isUpdateNeeded = useAppUpdateStore((state) => state.isUpdateNeeded);
  const hasBottomBar = hasTabBar || isUpdateNeeded;
  const screenState = useMemo(() => ({ isFocused, hasTabBar: hasBottomBar }), [isFocused, hasBottomBar]);
  return (
    <Stack flex gap="none">
      <ScreenContext value={screenState}>
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      </ScreenContext>
      {isUpdateNeeded && isFocused && <UpdateBanner hasTabBar={hasTabBar} />}
      {hasTabBar && footerTab && <FooterTabBar activeTab={footerTab} />}
    </Stack>
  );
}
