const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

/** An upper bound, not an allocation. The default of 6 MB holds less than five years of records. */
const ASYNC_STORAGE_SIZE_MB = 200;

const RULES_RESOURCE = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');
const RULES_XML = `<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

/** `src/services/media/imageDirectory.ts` keeps the pending photos in `Documents/images`. */
const IMAGE_EXCLUSION_SWIFT = `    var imagesUrl = URL.documentsDirectory.appendingPathComponent("images", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: imagesUrl, withIntermediateDirectories: true)
    try? imagesUrl.setResourceValues(resourceValues)`;

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return modConfig;
  });
}

function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE}.xml`), RULES_XML);
      return modConfig;
    },
  ]);
}

/** From Android 12, `allowBackup: false` does not stop a device-to-device transfer. */
function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
    return modConfig;
  });
}

/** expo-file-system cannot set the attribute that excludes a directory from iOS backups. */
function withImageBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: IMAGE_EXCLUSION_SWIFT,
      tag: 'sorrel-image-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/** Sizes the app's storage and keeps it out of device backups. */
module.exports = function withAppStorage(config) {
  return withPlugins(config, [
    withAsyncStorageSize,
    withExtractionRulesFile,
    withExtractionRulesAttribute,
    withImageBackupExclusion,
  ]);
};
