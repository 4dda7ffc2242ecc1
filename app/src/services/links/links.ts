import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { buildPhoneUrl } from './phoneUrl';
import type { ExternalLinks } from '../Services';

export const links: ExternalLinks = {
  openDirections(address) {
    const destination = encodeURIComponent(address);
    if (Platform.OS === 'ios')
      return Linking.openURL(`https://maps.apple.com/?daddr=${destination}&dirflg=d`);
    // `google.navigation:` starts guidance at once; every maps app handles `geo:`.
    return Linking.openURL(`google.navigation:q=${destination}`).catch(() =>
      Linking.openURL(`geo:0,0?q=${destination}`),
    );
  },
  openUrl: (url) => Linking.openURL(url),
  callPhone: (phone) => Linking.openURL(buildPhoneUrl(phone)),
  openUpdate() {
    const { android, ios } = Constants.expoConfig ?? {};
    return Linking.openURL(
      Platform.OS === 'ios'
        ? (ios?.appStoreUrl ?? 'https://apps.apple.com')
        : `https://play.google.com/store/apps/details?id=${android?.package}`,
    );
  },
  openSettings: () => Linking.openSettings(),
};
