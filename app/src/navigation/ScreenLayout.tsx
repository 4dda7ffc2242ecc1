import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState, Screen, ScreenContext, Stack, TabBar, useBreakpoint } from '../components';
import { ScreenHeader } from '../screens/shared';
import type { TabName } from './routes';
import { openTab, useAppNavigation } from './useAppNavigation';
import { useTabItems } from './useTabItems';

function RenderErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      <ErrorState
        title="This screen stopped working"
        message="Your cart and saved work are safe. Try again, or go back."
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  );
}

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
  const screenState = useMemo(() => ({ isFocused, hasTabBar }), [isFocused, hasTabBar]);
  return (
    <Stack flex gap="none">
      <ScreenContext value={screenState}>
        <ErrorBoundary FallbackComponent={RenderErrorFallback}>{children}</ErrorBoundary>
      </ScreenContext>
      {hasTabBar && footerTab && <FooterTabBar activeTab={footerTab} />}
    </Stack>
  );
}
