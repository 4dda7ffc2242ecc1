import { MAX_QUERY_LENGTH } from '@coilside/domain';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Icon, Row, SearchField, Stack, Touchable, useBreakpoint } from '../../components';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { usePriceToggle } from '../../features/prices/usePriceToggle';
import type { TextReplacement } from '../../features/query/useTextReplacement';
import type { TabScreenProps } from '../../navigation/routes';

interface SearchHeaderProps extends TabScreenProps<'Parts'> {
  text: string;
  inputProps: TextReplacement['inputProps'];
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** The narrowest window width, divided by the font scale, in which the field fits the full placeholder. */
const MIN_FULL_PLACEHOLDER_WIDTH = 360;

/** Sits beside the search field or, with large text, above the results. */
export function PricesButton(): ReactNode {
  const styles = useStyles();
  const toggle = usePriceToggle();
  return (
    toggle && (
      <Touchable aria-label={toggle.label} onPress={toggle.onPress} style={styles.pricesButton}>
        <Icon name={toggle.icon} size={22} color="textHeading" />
        <AppText variant="bodySmall" weight="bold" color="textHeading">
          Prices
        </AppText>
      </Touchable>
    )
  );
}

export function SearchHeader({
  navigation,
  route,
  text,
  inputProps: { ref: inputRef, ...inputProps },
  onChangeText,
  onSubmit,
}: SearchHeaderProps): ReactElement {
  const { isSplit, hasLargeText } = useBreakpoint();
  const { width, fontScale } = useWindowDimensions();
  const isFocusRequested = route.params?.focus !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isFocusRequested) return;
      // The tab becomes visible, and so focusable, in the frame after the navigation state changes.
      const frameId = requestAnimationFrame(() => {
        inputRef.current?.focus();
        navigation.setParams({ focus: undefined });
      });
      return () => cancelAnimationFrame(frameId);
    }, [isFocusRequested, inputRef, navigation]),
  );

  return (
    <ScreenHeader variant="search" title="Parts & Models" showCart={isSplit}>
      <Row>
        <Stack flex>
          <SearchField
            {...inputProps}
            ref={inputRef}
            label="Model, part or serial number"
            placeholder={width / fontScale < MIN_FULL_PLACEHOLDER_WIDTH ? 'Search' : 'Model, part or serial'}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            onScan={() => navigation.navigate('Scan', { returnTo: 'search' })}
          />
        </Stack>
        {!hasLargeText && <PricesButton />}
      </Row>
    </ScreenHeader>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pricesButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT.medium,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
