import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { AppText, MaxFontScaleContext } from '../display/AppText';
import { IconButton } from '../input/IconButton';
import { dispatchTap } from '../input/repeatedTap';
import { Row } from '../layout/Row';
import { ScreenContext } from '../layout/ScreenContext';
import { ScrollArea } from '../layout/ScrollArea';
import { Stack } from '../layout/Stack';
import { ModalLayer } from './ModalLayer';
import { SlideIn } from './SlideIn';
import { ModalToastOutlet } from './ToastOutlet';
import { useHasOpened } from './useHasOpened';

export interface ModalPanelProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the backdrop, Escape and Back. */
  onClose: () => void;
  /** Pinned under `title`, such as a `SearchField`. */
  header?: ReactNode;
  /** Pinned under the scrolling `children`, above the keyboard. */
  footer?: ReactNode;
  /** Keeps the height constant while `children` are filtered. */
  fullHeight?: boolean;
  children?: ReactNode;
}

/** The shared implementation of `BottomSheet` and `Dialog`. */
export function ModalPanel({
  visible,
  title,
  onClose,
  header,
  footer,
  fullHeight,
  placement,
  children,
}: ModalPanelProps & { placement: 'bottom' | 'center' }): ReactElement | null {
  const styles = useStyles();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { isFocused } = useContext(ScreenContext);
  if (!useHasOpened(visible)) return null;
  const isSheet = placement === 'bottom';
  return (
    <ModalLayer
      label={title}
      // A modal is drawn above the navigator, so it would also cover a screen that opens over its own.
      visible={visible && isFocused}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.scrim, isSheet ? styles.bottom : styles.center, { paddingTop: topInset + SPACE.xl }]}
      >
        <SlideIn
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isSheet
              ? [styles.sheet, { paddingBottom: bottomInset }]
              : [styles.dialog, { marginBottom: bottomInset + SPACE.xl }],
            fullHeight && styles.fill,
          ]}
        >
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <Row style={styles.titleRow}>
              <AppText headingLevel={1} variant="heading" style={styles.fill}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
            </Row>
            {!!header && <Stack style={styles.pinned}>{header}</Stack>}
            <ScrollArea contentContainerStyle={styles.body}>{children}</ScrollArea>
            {!!footer && <Stack style={styles.pinned}>{footer}</Stack>}
          </MaxFontScaleContext>
        </SlideIn>
        {/* The backdrop follows the panel so that the web focus trap starts inside the panel. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => dispatchTap(event, onClose)}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      </KeyboardAvoidingView>
      {visible && isFocused && <ModalToastOutlet />}
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({ colors, floatingShadow }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: SPACE.xl },
  backdrop: { zIndex: 0 },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}, ${floatingShadow}`,
  },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dialog: { maxWidth: 480, maxHeight: 720, borderRadius: RADIUS.sheet },
  fill: { flex: 1 },
  titleRow: {
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  pinned: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  body: {
    gap: SPACE.md,
    paddingTop: SPACE.xxs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
}));
