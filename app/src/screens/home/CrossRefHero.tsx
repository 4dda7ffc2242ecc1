import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  HeroCard,
  Icon,
  IconButton,
  ProductIllustration,
  Row,
  Stack,
  useBreakpoint,
} from '../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsCompactHome } from './useIsCompactHome';

const TITLE = 'Compressor Cross-Ref';
const TWO_LINE_TITLE = TITLE.replace(' ', '\n');
const SUBTITLE = 'What fits and who has it';

function EntryCard(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isTablet, hasLargeText } = useBreakpoint();
  const isCompact = useIsCompactHome();
  const cardProps = { 'aria-label': TITLE, onPress: () => navigation.navigate('CrossRef') };

  if (hasLargeText) {
    return (
      <HeroCard {...cardProps} padding="sm" style={styles.hero}>
        <AppText variant="heading">{TWO_LINE_TITLE}</AppText>
        <Row justify="space-between">
          <AppText variant="bodySmall">{SUBTITLE}</AppText>
          <View style={styles.cameraSpace} />
        </Row>
      </HeroCard>
    );
  }
  if (isCompact) {
    return (
      <HeroCard {...cardProps} padding="sm" gap="md" style={styles.card}>
        <ProductIllustration name="compressor" />
        <Stack flex gap="none">
          <AppText variant="heading">{TWO_LINE_TITLE}</AppText>
          <AppText variant="bodySmall">{SUBTITLE}</AppText>
        </Stack>
        <View style={styles.cameraSpace} />
      </HeroCard>
    );
  }
  return (
    <HeroCard {...cardProps} padding={isTablet ? 'xl' : 'md'} style={styles.card}>
      <Stack flex gap="md" style={styles.text}>
        <Stack gap="xxs">
          <AppText variant={isTablet ? 'figure' : 'title'}>{isTablet ? TITLE : TWO_LINE_TITLE}</AppText>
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

/** The card is one target, so the camera button is its sibling and lies over it. */
export function CrossRefHero(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { hasLargeText } = useBreakpoint();
  const isCompact = useIsCompactHome();
  return (
    <View style={styles.hero}>
      <EntryCard />
      <IconButton
        icon="photo-camera"
        label="Photograph a nameplate"
        variant="filled"
        color="onAccent"
        size="medium"
        onPress={() => navigation.navigate('NameplateCamera')}
        style={[styles.cameraButton, (hasLargeText || !isCompact) && styles.corner]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  hero: { flexGrow: 1, justifyContent: 'center' },
  cameraButton: {
    position: 'absolute',
    right: SPACE.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  corner: { bottom: SPACE.sm },
  cameraSpace: { width: CONTROL_HEIGHT.medium, height: CONTROL_HEIGHT.small },
  text: { paddingLeft: SPACE.xs },
  illustration: { padding: SPACE.sm, borderRadius: RADIUS.full, backgroundColor: colors.heroInset },
}));
