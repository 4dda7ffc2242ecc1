import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, HeroCard, Icon, ProductIllustration, Row, Stack, useBreakpoint } from '../../components';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeProvider';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const TITLE = 'Compressor Cross-Ref';
const SUBTITLE = 'What fits and who has it';
/** In a shorter safe area the hero is a single row, which leaves room for the other tools. */
const MIN_FULL_HERO_SAFE_HEIGHT = 760;

export function CrossRefHero(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isTablet, isDesktop } = useBreakpoint();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const cardProps = { 'aria-label': TITLE, onPress: () => navigation.navigate('CrossRef') };

  if (windowHeight - insets.top - insets.bottom < MIN_FULL_HERO_SAFE_HEIGHT && !isDesktop) {
    return (
      <HeroCard {...cardProps} padding="sm" gap="md" style={styles.card}>
        <ProductIllustration name="compressor" />
        <Stack flex gap="none">
          <AppText variant="heading">{TITLE}</AppText>
          <AppText variant="bodySmall">{SUBTITLE}</AppText>
        </Stack>
        <Icon name="arrow-forward" color="accentText" />
      </HeroCard>
    );
  }
  return (
    <HeroCard {...cardProps} padding={isTablet ? 'xl' : 'md'} style={styles.card}>
      <Stack flex gap="md" style={styles.text}>
        <Stack gap="xxs">
          <AppText variant={isTablet ? 'figure' : 'title'}>
            {isTablet ? TITLE : TITLE.replace(' ', '\n')}
          </AppText>
          <AppText variant={isTablet ? 'body' : 'bodySmall'} color="textSecondary">
            {SUBTITLE}
          </AppText>
        </Stack>
        <Row gap="xs">
          <AppText variant="bodyStrong" color="accentText">
            Find a replacement
          </AppText>
          <Icon name="arrow-forward" size={18} color="accentText" />
        </Row>
      </Stack>
      <View style={styles.illustration}>
        <ProductIllustration name="compressor" size={108} />
      </View>
    </HeroCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  text: { paddingLeft: SPACING.xs },
  illustration: { padding: SPACING.sm, borderRadius: RADIUS.full, backgroundColor: colors.heroInset },
}));
