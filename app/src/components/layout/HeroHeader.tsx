import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook, ThemeScope } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText } from '../display/AppText';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { AppHeader, type AppHeaderProps } from './AppHeader';
import { ContentColumn } from './ContentColumn';
import { Row } from './Row';
import { ScreenContext } from './ScreenContext';
import { Stack } from './Stack';

interface HeroHeaderProps extends Pick<AppHeaderProps, 'title' | 'onBack' | 'actions'> {
  /** The subject of the screen, such as a model number. */
  headline: ReactNode;
  subtitle?: string;
  illustration?: ReactNode;
  /** Shown under the headline in hero colors, such as a `SpecSummary` or tonal buttons. */
  children?: ReactNode;
}

/** With large text or a short window, the summary scrolls beyond this fraction of the window height. */
const MAX_SUMMARY_HEIGHT_RATIO = 0.33;

/** The navy form of `AppHeader`, for a screen that shows a result. */
export function HeroHeader({
  headline,
  subtitle,
  illustration,
  children,
  ...headerProps
}: HeroHeaderProps): ReactElement {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const { hasLargeText, isNarrow } = useBreakpoint();
  const { isFocused } = useContext(ScreenContext);
  return (
    <View style={styles.header}>
      {isFocused && <StatusBar style="light" />}
      <ThemeScope surface="hero">
        <AppHeader {...headerProps} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          // In a narrow window, the whole header scrolls with the screen's body.
          style={!isNarrow && { maxHeight: windowHeight * MAX_SUMMARY_HEIGHT_RATIO }}
        >
          <ContentColumn style={styles.summary}>
            <Row>
              <Stack flex gap="none">
                <AppText headingLevel={2} variant={hasLargeText ? 'heading' : 'title'} tabular selectable>
                  {headline}
                </AppText>
                {!!subtitle && <AppText variant="bodySmall">{joinIdentifiers(subtitle)}</AppText>}
              </Stack>
              {!!illustration && !hasLargeText && <View style={styles.illustration}>{illustration}</View>}
            </Row>
            {children}
          </ContentColumn>
        </ScrollView>
      </ThemeScope>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    marginBottom: SPACE.xxs,
    paddingBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.hero,
  },
  summary: { gap: 10, paddingBottom: SPACE.xxs },
  illustration: { marginVertical: -SPACE.xxs },
}));
