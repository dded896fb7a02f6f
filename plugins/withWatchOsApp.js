const { writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withPlugins } = require('expo/config-plugins');

/** Xcode bundles every file in the target's directory, and AppModel.swift reads this one. */
const API_URL_FILE = 'targets/watch/ApiUrl.txt';

function withApiUrlResource(config, { apiUrl = '' }) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      await writeFile(path.join(modConfig.modRequest.projectRoot, API_URL_FILE), apiUrl);
      return modConfig;
    },
  ]);
}

/** Adds `targets/watch` to the Xcode project. */
module.exports = function withWatchOsApp(config, options) {
  return withPlugins(config, [[withApiUrlResource, options], '@bacons/apple-targets']);
};
