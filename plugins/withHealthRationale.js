const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const ACTIVITY_NAME = 'PrivacyPolicyActivity';

function createNamedElements(name) {
  return [{ $: { 'android:name': name } }];
}

/** Health Connect's entry point up to Android 13. */
const ACTIVITY = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: createNamedElements('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') },
  ],
};

/** Its entry point from Android 14. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: createNamedElements('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: createNamedElements('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

function renderActivitySource(packageName, policyUrl) {
  return `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    // Throws on a phone without a browser.
    runCatching { startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${policyUrl}"))) }
    finish()
  }
}
`;
}

/** Prebuild without `--clean` runs on its own earlier output. */
function upsertElement(application, tagName, element) {
  const otherElements = (application[tagName] ?? []).filter(
    ({ $ }) => $['android:name'] !== element.$['android:name'],
  );
  application[tagName] = [...otherElements, element];
}

function withManifestEntries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    upsertElement(application, 'activity', ACTIVITY);
    upsertElement(application, 'activity-alias', ACTIVITY_ALIAS);
    return modConfig;
  });
}

/**
 * Opens the privacy policy from Health Connect's permission screen, as Google Play requires. It
 * replaces the plugin of react-native-health-connect, which opens the main activity.
 */
module.exports = function withHealthRationale(config, { apiUrl = '' }) {
  const packageName = config.android.package;
  return withDangerousMod(withManifestEntries(config), [
    'android',
    async (modConfig) => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      );
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, `${ACTIVITY_NAME}.kt`),
        renderActivitySource(packageName, `${apiUrl.replace(/\/+$/, '')}/privacy-policy`),
      );
      return modConfig;
    },
  ]);
};
