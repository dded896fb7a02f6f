const { AndroidConfig, withGradleProperties, withSettingsGradle } = require('expo/config-plugins');

const MODULE_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../targets/wear')
`;

function withModuleSettings(config) {
  return withSettingsGradle(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(MODULE_SETTINGS)) modResults.contents += MODULE_SETTINGS;
    return modConfig;
  });
}

function withModuleProperties(config, properties) {
  const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
  return withGradleProperties(config, (modConfig) => {
    for (const [name, value] of Object.entries(properties)) {
      modConfig.modResults = updateAndroidBuildProperty(modConfig.modResults, name, value);
    }
    return modConfig;
  });
}

/** Links `targets/wear` as the Gradle module `:wear`, so its sources are edited in place. */
module.exports = function withWearOsApp(config, { apiUrl }) {
  return withModuleProperties(withModuleSettings(config), {
    'sorrel.applicationId': config.android.package,
    'sorrel.versionName': config.version,
    'sorrel.apiUrl': apiUrl,
  });
};
