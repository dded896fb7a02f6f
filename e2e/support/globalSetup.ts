import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { PREVIEW_DIRECTORY } from './previewServer';

/** Bundles the dev entry and the console once per run. `E2E_REUSE_BUILD=1` keeps the last build. */
export default function buildClients() {
  if (process.env.E2E_REUSE_BUILD) return;
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = `--platform web --no-minify --max-workers ${availableParallelism()}`;
  execSync(`npx expo export ${options} --output-dir "${PREVIEW_DIRECTORY}"`, {
    cwd: 'dev',
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  execSync('npm run build --workspace admin --if-present', {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
