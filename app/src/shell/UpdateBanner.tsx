import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Stack } from '../components';
import { SPACE } from '../constants/theme';
import { useUpdateAction } from '../features/appUpdate/useUpdateAction';

/** Sits below a screen. Without a tab bar under it, it covers the bottom safe-area inset itself. */
export function UpdateBanner({ hasTabBar }: { hasTabBar: boolean }): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <Stack style={{ padding: SPACE.sm, marginBottom: hasTabBar ? 0 : bottomInset }}>
      <Banner icon="system-update" message="This version can't show everything." action={useUpdateAction()} />
    </Stack>
  );
}
