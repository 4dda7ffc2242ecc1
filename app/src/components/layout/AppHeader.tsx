import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SPACE } from '../../constants/theme';
import { AppText } from '../display/AppText';
import type { IconName } from '../display/Icon';
import { Logo } from '../display/Logo';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Button } from '../input/Button';
import { IconButton } from '../input/IconButton';
import { ContentColumn } from './ContentColumn';
import { Row } from './Row';
import { Stack } from './Stack';

/** An icon button, or a text button when `icon` is absent or `showLabel` is set. */
export interface HeaderAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  showLabel?: boolean;
  /** A count on the icon, or `true` for a dot. */
  badge?: number | boolean;
  disabled?: boolean;
}

export interface AppHeaderProps {
  title?: string;
  /**
   * `large` is for the root screen of a tab, and `brand` adds the logo to it.
   * `search` gives the whole row to `children`; only screen readers get `title`.
   */
  variant?: 'standard' | 'large' | 'brand' | 'search';
  onBack?: () => void;
  actions?: readonly HeaderAction[];
  /** Fills the space between `title` and `actions`, such as a `SearchField`. */
  children?: ReactNode;
}

export function AppHeader({
  variant = 'standard',
  title = variant === 'brand' ? 'Coilside' : undefined,
  onBack,
  actions = [],
  children,
}: AppHeaderProps): ReactElement {
  const { top: topInset } = useSafeAreaInsets();
  const isSearch = variant === 'search';
  const { isNarrow } = useBreakpoint();
  const isTitleHidden = isSearch || (isNarrow && variant === 'brand');
  // Beside the buttons, the title would break mid-word.
  const isStacked = isNarrow && actions.length > 0 && !isSearch;
  const titleRow = (
    <Row>
      {variant === 'brand' && <Logo size={34} />}
      {!!title && (
        <AppText
          headingLevel={1}
          variant={variant === 'standard' ? 'heading' : 'title'}
          style={isTitleHidden && styles.hiddenTitle}
        >
          {title}
        </AppText>
      )}
      {!!children && (
        <Stack flex align={title && !isSearch ? 'flex-end' : 'stretch'}>
          {children}
        </Stack>
      )}
    </Row>
  );
  return (
    <ContentColumn style={{ paddingTop: Math.max(topInset, SPACE.sm) }}>
      <Row gap="none" style={[styles.bar, isSearch && styles.searchBar]}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} style={styles.back} />}
        <Stack flex>{!isStacked && titleRow}</Stack>
        {actions.length > 0 && (
          <Row gap="none" style={[styles.actions, isStacked && styles.stackedActions]}>
            {actions.map(({ icon, showLabel, badge, ...action }, index) =>
              icon && !showLabel ? (
                <IconButton key={index} {...action} icon={icon} badge={badge} />
              ) : (
                <Button
                  key={index}
                  {...action}
                  variant="text"
                  icon={icon}
                  color={icon && 'textHeading'}
                  style={(!isStacked || index === actions.length - 1) && styles.textAction}
                />
              ),
            )}
          </Row>
        )}
      </Row>
      {isStacked && titleRow}
    </ContentColumn>
  );
}

// Negative margins align the glyphs, not their touch targets, with the gutter.
const styles = StyleSheet.create({
  bar: { minHeight: CONTROL_HEIGHT.small },
  searchBar: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  hiddenTitle: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  back: { marginLeft: -SPACE.md },
  actions: { marginLeft: SPACE.sm, marginRight: -SPACE.md },
  stackedActions: { marginLeft: 0 },
  textAction: { paddingHorizontal: SPACE.md },
});
