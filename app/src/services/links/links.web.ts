import { Linking } from 'react-native';
import { buildPhoneUrl } from './phoneUrl';
import type { ExternalLinks } from '../Services';

export const links: ExternalLinks = {
  openDirections: (address) =>
    Linking.openURL(
      `https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=${encodeURIComponent(address)}`,
    ),
  callPhone: (phone) => Linking.openURL(buildPhoneUrl(phone)),
  openSettings: null,
};
