import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SearchButton, Stack, useBreakpoint } from '../../components';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { PromotionBanner } from '../promotions/PromotionBanner';
import { CrossRefHero } from './CrossRefHero';
import { HomeLayout } from './HomeLayout';
import { ToolGrid } from './ToolGrid';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet } = useBreakpoint();
  return (
    <HomeLayout>
      <SearchButton
        placeholder="Model, part or serial number"
        onPress={() => openTab(navigation, 'Parts', { focus: 'search' })}
        onScan={() => navigation.navigate('Scan')}
      />
      <PromotionBanner />
      <Stack gap={isTablet ? 'md' : 'sm'} style={!isTablet && styles.tools}>
        <CrossRefHero />
        <ToolGrid />
      </Stack>
    </HomeLayout>
  );
}

// On a phone the tools grow into the free height, which enlarges their touch targets.
const styles = StyleSheet.create({ tools: { flexGrow: 1 } });
