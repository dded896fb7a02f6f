import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, it } from 'vitest';

import { PALETTES } from '@/theme/tokens';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets'];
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
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}

describe('prebuild without an Apple team id', () => {
  let outputDirectory: string;
  const readOutput = (filePath: string) => readFile(path.join(outputDirectory, filePath), 'utf8');

  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'sorrel-prebuild-'));
    return () => rm(outputDirectory, { recursive: true });
  });
  beforeAll(() => prebuildProject(outputDirectory), PREBUILD_TIMEOUT_MS);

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

describe('watch themes', () => {
  it.each([
    'targets/watch/Views/Theme.swift',
    'targets/wear/src/main/kotlin/app/sorrel/wear/ui/Theme.kt',
  ])('%s uses only colors of the dark palette', async (filePath) => {
    const source = await readFile(path.join(PROJECT_DIRECTORY, filePath), 'utf8');

    const colors = source.match(/(?<=0x(FF)?)[0-9A-F]{6}\b/g);

    expect(colors?.filter((color) => !JSON.stringify(PALETTES.dark).includes(color))).toEqual([]);
  });
});
