const { existsSync } = require('node:fs');
const path = require('node:path');

/** Prebuild copies these files only when Firebase is configured. */
const FIREBASE_FILES = {
  ios: 'ios/Sorrel/GoogleService-Info.plist',
  android: 'android/app/google-services.json',
};

// Firebase's native build steps fail without its file, so a platform without one does not link it.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, filePath]) => !existsSync(path.join(__dirname, filePath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
