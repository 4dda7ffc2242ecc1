import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { MaxFontScaleContext } from '../display/AppText';

const PLATFORM_PROPS = Platform.select<ScrollViewProps>({
  // A tab stop lets the keyboard scroll content that has no controls.
  web: { tabIndex: 0 },
  // The iOS number pad has no key that dismisses it.
  ios: { keyboardDismissMode: 'on-drag' },
});

/** A vertical `ScrollView` whose controls respond to the first tap while the keyboard is open. */
export function ScrollArea({
  contentContainerStyle,
  children,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...PLATFORM_PROPS}
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    >
      {/* Text that scrolls needs no limit, also inside a sheet whose title and footer have one. */}
      <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
