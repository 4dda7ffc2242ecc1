import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SearchButton, Stack, useBreakpoint } from '../../components';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { CrossRefHero } from './CrossRefHero';
import { HomeLayout } from './HomeLayout';
import { PromotionBanner } from './PromotionBanner';
import { ToolGrid } from './ToolGrid';

const MAX_TABLET_TOOLS_HEIGHT = 600;

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet } = useBreakpoint();
  const { fontScale } = useWindowDimensions();
  return (
    <HomeLayout>
      <SearchButton
        placeholder="Model, part or serial number"
        onPress={() => openTab(navigation, 'Parts', { focus: 'search' })}
        onScan={() => navigation.navigate('Scan')}
      />
      <PromotionBanner />
      <Stack
        gap={isTablet ? 'md' : 'sm'}
        style={[styles.tools, isTablet && { maxHeight: MAX_TABLET_TOOLS_HEIGHT * fontScale }]}
      >
        <CrossRefHero />
        <ToolGrid />
      </Stack>
    </HomeLayout>
  );
}

// The tools grow into the free height, which enlarges their touch targets.
const styles = StyleSheet.create({ tools: { flexGrow: 1 } });
