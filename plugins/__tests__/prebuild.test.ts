import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'react-native.config.js',
  'package.json',
  'assets',
  'plugins',
  'targets',
];
const PREBUILD_TIMEOUT_MS = 180_000;

async function prebuildProject(outputDirectory: string) {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: {
      ...process.env,
      APPLE_TEAM_ID: undefined,
      GOOGLE_SERVICES_JSON: undefined,
      GOOGLE_SERVICES_PLIST: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}

let outputDirectory: string;
const readOutput = (filePath: string) => readFile(path.join(outputDirectory, filePath), 'utf8');

async function readManifest() {
  const manifestPath = path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'sorrel-prebuild-'));
  return () => rm(outputDirectory, { recursive: true });
});
beforeAll(() => prebuildProject(outputDirectory), PREBUILD_TIMEOUT_MS);

describe('the watch apps', () => {
  it('embeds a watchOS target in the phone app', async () => {
    const xcodeProject = await readOutput('ios/Sorrel.xcodeproj/project.pbxproj');

    expect(xcodeProject).toContain('SDKROOT = watchos;');
    expect(xcodeProject).toContain('PRODUCT_BUNDLE_IDENTIFIER = app.sorrel.mobile.watchkitapp;');
    expect(xcodeProject).toContain('WKCompanionAppBundleIdentifier = app.sorrel.mobile;');
    expect(xcodeProject).toContain('SorrelWatch.app in Embed Watch Content');
  });

  it('passes the API address to the watchOS target', async () => {
    expect(await readOutput('targets/watch/ApiUrl.txt')).toBe('https://api.example.com');
  });

  it('includes the :wear module', async () => {
    expect(await readOutput('android/settings.gradle')).toContain(
      "include ':wear'\nproject(':wear').projectDir = new File(rootDir, '../targets/wear')",
    );
  });

  it("passes the phone's application id and the API address to Gradle", async () => {
    const properties = await readOutput('android/gradle.properties');

    expect(properties).toContain('sorrel.applicationId=app.sorrel.mobile');
    expect(properties).toContain('sorrel.apiUrl=https://api.example.com');
  });
});

describe('permissions', () => {
  it('declares only those that the Android app uses', async () => {
    const permissions = (await readManifest())['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'health.READ_BODY_FAT',
      'health.READ_EXERCISE',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_NUTRITION',
      'health.READ_SLEEP',
      'health.READ_STEPS',
      'health.READ_WEIGHT',
    ]);
  });

  it("gives Sorrel's own reason for each iOS permission", async () => {
    const infoPlist = await readOutput('ios/Sorrel/Info.plist');

    const matches = infoPlist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g);

    expect([...matches].map(([, name, firstWord]) => `${name}: ${firstWord}`)).toEqual([
      'Camera: Sorrel',
      'HealthShare: Sorrel',
      'HealthUpdate: Sorrel',
      // expo-dev-client removes this one from a release build.
      'LocalNetwork: Expo',
      'PhotoLibrary: Sorrel',
    ]);
  });
});

describe("Health Connect's rationale", () => {
  it('starts only the privacy policy activity', async () => {
    const [application] = (await readManifest()).application;

    const handlers = [...application.activity, ...application['activity-alias']]
      .filter((element) => /RATIONALE|VIEW_PERMISSION_USAGE/.test(JSON.stringify(element)))
      .map(({ $ }) => $['android:targetActivity'] ?? $['android:name']);

    expect(handlers).toEqual(['.PrivacyPolicyActivity', '.PrivacyPolicyActivity']);
  });

  it("opens the server's privacy policy address", async () => {
    expect(
      await readOutput('android/app/src/main/java/app/sorrel/mobile/PrivacyPolicyActivity.kt'),
    ).toContain('Uri.parse("https://api.example.com/privacy-policy")');
  });
});

describe('storage', () => {
  it("raises AsyncStorage's limit on Android", async () => {
    expect(await readOutput('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=200',
    );
  });

  it('turns off Android backups', async () => {
    expect((await readManifest()).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['database', 'file', 'sharedpref'])(
    'excludes the %s domain from an Android device transfer',
    async (domain) => {
      expect(await readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
        new RegExp(`<device-transfer>.*<exclude domain="${domain}" path="."/>`),
      );
    },
  );

  it('excludes AsyncStorage from iOS backups', async () => {
    expect(await readOutput('ios/Sorrel/Info.plist')).toMatch(
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });

  it('excludes pending photos from iOS backups', async () => {
    expect(await readOutput('ios/Sorrel/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });
});

describe('a development build', () => {
  it('accepts HTTP on Android', async () => {
    expect(await readOutput('android/app/src/debug/AndroidManifest.xml')).toContain(
      'android:usesCleartextTraffic="true"',
    );
  });

  it('accepts HTTP from the local network on iOS', async () => {
    expect(await readOutput('ios/Sorrel/Info.plist')).toMatch(
      /NSAllowsLocalNetworking<\/key>\s*<true\/>/,
    );
  });
});

describe('a build without the Firebase files', () => {
  it.each(['ios', 'android'])('does not link Firebase on %s', async (platform) => {
    const { stdout } = await promisify(execFile)(
      'npx',
      ['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform],
      { cwd: outputDirectory },
    );

    const packageNames = Object.keys(JSON.parse(stdout).dependencies);

    expect(packageNames).toContain('react-native-screens');
    expect(packageNames.filter((name) => name.includes('firebase'))).toEqual([]);
  });
});
