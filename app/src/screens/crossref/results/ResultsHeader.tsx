import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { AppHeader, AppText, ContentColumn, ScreenContext, useBreakpoint } from '../../../components';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook, ThemeScope } from '../../../context/ThemeContext';
import type { CrossRefParams } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCrossRefActions } from '../useCrossRefActions';

interface ResultsHeaderProps {
  params: CrossRefParams;
  overline?: string;
  title: string;
  /** A `StatusStrip`, drawn behind the header's rounded corners. */
  strip?: ReactNode;
  /** Shown under `title` in hero colors. */
  children?: ReactNode;
}

export function ResultsHeader({
  params,
  overline = 'Replacements for',
  title,
  strip,
  children,
}: ResultsHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isFocused } = useContext(ScreenContext);
  const { editSearch } = useCrossRefActions(params);
  const { hasLargeText } = useBreakpoint();

  return (
    <>
      <View style={styles.header}>
        {isFocused && <StatusBar style="light" />}
        <ThemeScope surface="hero">
          <AppHeader onBack={() => navigation.goBack()} actions={[editSearch]}>
            <View>
              <AppText headingLevel={1} variant="bodySmall">
                {overline}
              </AppText>
              <AppText headingLevel={2} variant={hasLargeText ? 'bodyStrong' : 'title'} tabular selectable>
                {title}
              </AppText>
            </View>
          </AppHeader>
          {!!children && <ContentColumn>{children}</ContentColumn>}
        </ThemeScope>
      </View>
      {strip}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    zIndex: 1,
    gap: SPACE.xxs,
    paddingTop: 6,
    paddingBottom: 10,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.hero,
  },
}));
