import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import accounts from './accounts.json';
import { API_PORT, EXPO_PORT, getLanHostname } from './addresses';

const ROOT_DIRECTORY = path.join(__dirname, '..');

/** Runs a Node script for as long as this process runs. Its failure ends this process too. */
function startScript(
  scriptPath: string,
  scriptArguments: string[],
  options: ForkOptions = {},
): ChildProcess {
  const child = fork(path.join(ROOT_DIRECTORY, scriptPath), scriptArguments, {
    execArgv: [],
    ...options,
  });
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  return child;
}

function printInstructions(): void {
  const logins = accounts.map(
    ({ role, email, password }) => `  ${role.padEnd(8)}${email.padEnd(21)}${password}`,
  );
  console.log(`
Sorrel is running.

  Browser preview   http://localhost:${EXPO_PORT}
  Phone             open http://${getLanHostname()}:${EXPO_PORT} in a development build on this network
                    (install one with "npm run ios" or "npm run android")
  Admin console     http://localhost:${API_PORT}/console
  API               http://localhost:${API_PORT}/openapi.json

Test logins. Maya has three months of history, Noor is waiting for a coach, and Dana coaches Maya.

${logins.join('\n')}

Emails are printed in this terminal.
`);
}

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
  await once(startScript('dev/server.ts', [], { execArgv: ['--import', 'tsx'] }), 'message');

  startScript('node_modules/vite/bin/vite.js', ['build', 'admin', '--watch', '--logLevel', 'warn']);
  const hasDisplay = process.platform !== 'linux' || Boolean(process.env.DISPLAY);
  startScript(
    'node_modules/expo/bin/cli',
    ['start', '--dev-client', '--scheme', 'sorrel', '--port', String(EXPO_PORT)],
    {
      cwd: __dirname,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: hasDisplay ? '0' : '1',
        EXPO_PUBLIC_DEV_API_PORT: String(API_PORT),
        ...process.env,
      },
    },
  );
  printInstructions();
}

void main();
