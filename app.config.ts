import type { ExpoConfig } from 'expo/config';

import { healthPermissions, healthPlugins } from './plugins/healthConfig';

const APPLICATION_ID = 'app.sorrel.mobile';
const LIGHT_BACKGROUND = '#E8ECE9';
const DARK_BACKGROUND = '#0F1618';

const { APPLE_TEAM_ID, EXPO_PUBLIC_API_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } =
  process.env;

const hasFirebaseFiles = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);

/** These fail without the Firebase files. `react-native.config.js` then leaves Firebase unlinked. */
const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const FIREBASE_POD_PROPERTIES = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const config: ExpoConfig = {
  name: 'Sorrel',
  slug: 'sorrel',
  scheme: 'sorrel',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: APPLE_TEAM_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    // Without exact alarms, Android 12 and later delay reminders and the rest timer's alert.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', ...healthPermissions],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#F7E6DF',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-video',
    'expo-background-task',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#C15A39' }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Sorrel uses the camera for the progress, meal, chat and community photos that you take.',
        photosPermission: 'Sorrel opens only the photos that you choose to add.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: hasFirebaseFiles ? FIREBASE_POD_PROPERTIES : {} },
    ],
    ...healthPlugins,
    './plugins/withAppStorage',
    './plugins/withoutUnusedPermissions',
    ['./plugins/withHealthRationale', { apiUrl: EXPO_PUBLIC_API_URL }],
    ['./plugins/withWatchOsApp', { apiUrl: EXPO_PUBLIC_API_URL }],
    ['./plugins/withWearOsApp', { apiUrl: EXPO_PUBLIC_API_URL }],
    ...(hasFirebaseFiles ? FIREBASE_PLUGINS : []),
  ],
};

export default config;
