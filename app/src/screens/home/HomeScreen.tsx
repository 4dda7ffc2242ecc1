import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, SearchButton, Stack, useBreakpoint } from '../../components';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { RecentLookups } from '../shared';
import { CrossRefHero } from './CrossRefHero';
import { HomeFooter } from './HomeFooter';
import { HomeHeader } from './HomeHeader';
import { ToolGrid } from './ToolGrid';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet } = useBreakpoint();
  return (
    <Screen header={<HomeHeader />} footer={<HomeFooter />} gap={isTablet ? 'lg' : 'md'}>
      <SearchButton
        placeholder="Model, part or serial number"
        onPress={() => openTab(navigation, 'Parts', { focus: 'search' })}
        onScan={() => navigation.navigate('Scan')}
      />
      <Stack gap={isTablet ? 'md' : 'sm'} style={!isTablet && styles.tools}>
        <CrossRefHero />
        <ToolGrid />
      </Stack>
      {isTablet && <RecentLookups limit={3} />}
    </Screen>
  );
}

// On a phone the tools grow into the free height, which enlarges their touch targets.
const styles = StyleSheet.create({ tools: { flexGrow: 1 } });
