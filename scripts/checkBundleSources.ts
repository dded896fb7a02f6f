import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|bench|server)\//;

/** Throws unless the platform's bundle holds the production entry and no development source. */
function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${bundleDirectory} has no source map`);

  const mapPath = path.join(bundleDirectory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  if (!sources.some((source) => /^\/?src\/registerApp/.test(source))) {
    throw new Error(`${mapPath} does not list src/registerApp relative to the project`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);

  // Hermes moves debug information to the source map, so an export without maps is larger.
  const sizeMb = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, ${sizeMb.toFixed(2)} MB of bytecode without debug information`,
  );
}

for (const platform of ['ios', 'android']) checkBundle(process.argv[2] ?? 'dist', platform);
