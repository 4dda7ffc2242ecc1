import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook, ThemeScope } from '../../context/ThemeProvider';
import { AppText } from '../display/AppText';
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

/** The navy form of `AppHeader`, for a screen that shows a result. */
export function HeroHeader({
  headline,
  subtitle,
  illustration,
  children,
  ...headerProps
}: HeroHeaderProps): ReactElement {
  const styles = useStyles();
  const { isFocused } = useContext(ScreenContext);
  return (
    <View style={styles.header}>
      {isFocused && <StatusBar style="light" />}
      <ThemeScope surface="hero">
        <AppHeader {...headerProps} />
        <ContentColumn style={styles.summary}>
          <Row>
            <Stack flex gap="none">
              <AppText headingLevel={2} variant="title" tabular selectable>
                {headline}
              </AppText>
              {!!subtitle && <AppText variant="bodySmall">{subtitle}</AppText>}
            </Stack>
            {illustration}
          </Row>
          {children}
        </ContentColumn>
      </ThemeScope>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    marginBottom: SPACING.xxs,
    paddingBottom: 14,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.hero,
  },
  summary: { gap: 10 },
}));
