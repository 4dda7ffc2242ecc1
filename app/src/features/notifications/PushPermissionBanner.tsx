import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { usePushPermission } from './usePushPermission';

/** Offers to turn system notifications on. It renders nothing once they are allowed. */
export function PushPermissionBanner(): ReactElement | null {
  const { openSettings } = useServices().links;
  const { permission, requestPermission } = usePushPermission();
  const bannerProps = { icon: 'notifications-off', title: 'Alerts are off' } as const;
  if (!permission || permission === 'granted') return null;
  if (permission === 'denied' && !openSettings) {
    return (
      <Banner {...bannerProps} message="To get them outside this tab, allow notifications in your browser." />
    );
  }
  return (
    <Banner
      {...bannerProps}
      message="Updates show only inside Coilside."
      action={
        permission === 'denied'
          ? { label: 'Settings', onPress: () => void openSettings?.() }
          : { label: 'Turn on', onPress: requestPermission }
      }
    />
  );
}
