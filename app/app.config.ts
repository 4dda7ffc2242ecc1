import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.coilside.app';
const BRAND_COLOR = '#0B1E3F';
// Optional. Without it, Android draws the store map from bundled outlines.
const GOOGLE_MAPS_API_KEY = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Coilside',
  slug: 'coilside',
  description: 'Parts lookup, compressor cross-reference and curbside pickup for HVAC/R technicians',
  version: '1.0.0',
  scheme: 'coilside',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // Libraries declare these; the app writes only to its own directories and draws no overlay.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Coilside uses the camera to scan barcodes and to turn on the flashlight.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Coilside sorts stores and stock by distance. Your location stays on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    'expo-font',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default config;
