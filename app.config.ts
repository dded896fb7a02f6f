import type { ExpoConfig } from 'expo/config';

import { healthPermissions, healthPlugins } from './plugins/healthConfig';

const APPLICATION_ID = 'app.sorrel.mobile';
const LIGHT_BACKGROUND = '#E8ECE9';
const DARK_BACKGROUND = '#0F1618';

const { APPLE_TEAM_ID, EXPO_PUBLIC_API_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } =
  process.env;

/** The Firebase plugins fail without their configuration files. */
const firebasePlugins: NonNullable<ExpoConfig['plugins']> =
  GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
    : [];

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
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    permissions: healthPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#F7E6DF',
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-video',
    'expo-background-task',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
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
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { useFrameworks: 'static' } }],
    ...healthPlugins,
    ['./plugins/withWatchOsApp', { apiUrl: EXPO_PUBLIC_API_URL }],
    ['./plugins/withWearOsApp', { apiUrl: EXPO_PUBLIC_API_URL }],
    ...firebasePlugins,
  ],
};

export default config;
