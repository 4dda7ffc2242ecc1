import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Screen, Stack, StoreSummaryCard, useBreakpoint } from '../../components';
import { RecentLookups } from '../../features/recentLookups/RecentLookups';
import { StoreContactButtons } from '../../features/stores/StoreContactButtons';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import { HomeFooter } from './HomeFooter';
import { HomeHeader } from './HomeHeader';

/** A phone shows only `children`. A tablet adds the recent lookups below them, and a desktop a side column. */
export function HomeLayout({ children }: PropsWithChildren): ReactElement {
  const { isTablet, isDesktop } = useBreakpoint();
  const { myStore } = useNearbyStores();
  const hasSideColumn = isDesktop && myStore !== null;
  return (
    <Screen header={<HomeHeader />} footer={<HomeFooter />} width={hasSideColumn ? 'wide' : 'content'}>
      <Row gap="xl" align="stretch" style={styles.columns}>
        <Stack flex gap={isTablet ? 'lg' : 'sm'}>
          {children}
          {isTablet && !hasSideColumn && <RecentLookups limit={3} />}
        </Stack>
        {hasSideColumn && (
          <Stack gap="lg" style={styles.sideColumn}>
            <StoreSummaryCard store={myStore}>
              <StoreContactButtons store={myStore} callLabel="Call" />
            </StoreSummaryCard>
            <RecentLookups />
          </Stack>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flexGrow: 1 }, sideColumn: { width: 320 } });
