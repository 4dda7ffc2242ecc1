import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.coilside.app';
const BRAND_COLOR = '#0B1E3F';
// Optional. Without it, Android draws the store map from bundled outlines.
const GOOGLE_MAPS_API_KEY = process.env.ANDROID_GOOGLE_MAPS_API_KEY;
const NATIVE_BUILD_COMMANDS = ['run:android', 'run:ios', 'export:embed'];

// Without this check the build succeeds, and the app crashes at launch or has its plain HTTP requests blocked.
const isNativeRelease =
  process.env.NODE_ENV === 'production' &&
  NATIVE_BUILD_COMMANDS.some((command) => process.argv.includes(command));
if (isNativeRelease && !/^https:\/\/.+\/api\/?$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an HTTPS URL that ends in /api, received ${process.env.EXPO_PUBLIC_API_URL}`,
  );
}

const config: ExpoConfig = {
  name: 'Coilside',
  slug: 'coilside',
  description: 'Parts lookup, compressor cross-reference and curbside pickup for HVAC/R technicians',
  version: '1.1.0',
  scheme: 'coilside',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Optional. The Update button opens it.
    appStoreUrl: process.env.IOS_APP_STORE_URL,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Optional. Without it, Android gets no FCM token.
    googleServicesFile: process.env.ANDROID_GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // Libraries declare these; the app writes only to its own directories, draws no overlay and schedules nothing.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    // A build with the iOS 27 SDK does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Coilside uses the camera to scan barcodes, to photograph nameplates and to turn on the flashlight.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        // The system's picker shows no prompt, but Apple requires the text of any app that links PhotoKit.
        photosPermission:
          'Coilside reads the model and serial number from the nameplate photo that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Coilside sorts stores and stock by distance. Your location stays on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown, but Apple rejects an upload without it, because expo-location links Core Motion.
        motionUsagePermission:
          'Coilside uses location services only to sort stores by distance. It does not read your motion activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    'expo-font',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default config;
