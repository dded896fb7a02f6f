const path = require('node:path');

const { getConfig } = require('expo/config');

// This project only serves JavaScript. Native builds use the root's plugins and icons.
const { name, slug, scheme, version, userInterfaceStyle, ios, android } = getConfig(
  path.join(__dirname, '..'),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: 'single', favicon: '../assets/icon.png' },
};
