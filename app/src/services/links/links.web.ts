import { Linking } from 'react-native';
import { buildPhoneUrl } from './phoneUrl';
import type { ExternalLinks } from '../Services';

export const links: ExternalLinks = {
  openDirections: (address) =>
    Linking.openURL(
      `https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=${encodeURIComponent(address)}`,
    ),
  openUrl: (url) => Linking.openURL(url),
  callPhone: (phone) => Linking.openURL(buildPhoneUrl(phone)),
  async openUpdate() {
    // Stops here when offline: without its service worker, the page could not reload.
    await fetch('/', { method: 'HEAD' });
    // The service worker would serve this release again. The new release registers its own.
    if ('serviceWorker' in navigator) await (await navigator.serviceWorker.getRegistration())?.unregister();
    window.location.reload();
  },
  openSettings: null,
};
