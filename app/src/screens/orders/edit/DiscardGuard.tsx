import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog, ScreenContext, useUnloadPrompt } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** A screen above this one can also start the removal, and the dialog must then show over it. */
const FOCUSED_SCREEN = { isFocused: true, hasTabBar: false };

/** Asks before the screen closes or the page reloads while `hasChanges` is true. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadPrompt(hasChanges);
  return (
    <ScreenContext value={FOCUSED_SCREEN}>
      <ConfirmDialog
        destructive
        visible={blockedAction !== null}
        title="Discard your changes?"
        message="The order stays as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </ScreenContext>
  );
}
