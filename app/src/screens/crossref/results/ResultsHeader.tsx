import { compact } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { AppHeader, AppText, ContentColumn, ScreenContext, useBreakpoint } from '../../../components';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook, ThemeScope } from '../../../context/ThemeContext';
import { usePriceToggle } from '../../../features/prices/usePriceToggle';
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

/** A longer model number does not fit between a phone's header buttons at the title's size. */
const MAX_FULL_SIZE_TITLE_LENGTH = 13;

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
  const { hasLargeText, isTablet } = useBreakpoint();
  const priceToggle = usePriceToggle();
  const titleVariant = isTablet || title.length <= MAX_FULL_SIZE_TITLE_LENGTH ? 'title' : 'heading';

  return (
    <>
      <View style={styles.header}>
        {isFocused && <StatusBar style="light" />}
        <ThemeScope surface="hero">
          <AppHeader onBack={() => navigation.goBack()} actions={compact([priceToggle, editSearch])}>
            <View>
              <AppText headingLevel={1} variant="bodySmall">
                {overline}
              </AppText>
              <AppText
                headingLevel={2}
                variant={hasLargeText ? 'bodyStrong' : titleVariant}
                tabular
                selectable
              >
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
