import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import axios, { type AxiosInstance } from 'axios';

import type { Configuration } from '@server/configuration';
import { SERVER_DIRECTORY } from '@server/paths';

/** Identifies the database connections of a `ServerProcess` in `pg_stat_activity`. */
export const CHILD_APPLICATION_NAME = 'sorrel-child';

/** The production entry point, `server/src/main.ts`, as a child process on a loopback port. */
export class ServerProcess {
  url = 'http://127.0.0.1:0';
  /** The lines of standard output and standard error. */
  readonly outputLines: string[] = [];
  private child?: ChildProcess;
  private exitCode: Promise<number | null> = Promise.resolve(null);

  constructor(
    private readonly configuration: Configuration,
    private readonly smtpUrl: string,
  ) {}

  /** An unauthenticated client that resolves for every status. */
  get api(): AxiosInstance {
    return axios.create({ baseURL: this.url, validateStatus: null });
  }

  /** Resolves once the server listens. A restart keeps the port. */
  start(): Promise<this> {
    const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'src/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: this.createEnvironment(),
    });
    this.child = child;
    this.exitCode = new Promise((resolve) => child.once('close', resolve));

    return new Promise((resolve, reject) => {
      const readLine = (line: string): void => {
        this.outputLines.push(line);
        const [, url] = /Server listening at ([^"]+)/.exec(line) ?? [];
        if (!url) return;
        this.url = url;
        resolve(this);
      };
      for (const input of [child.stdout, child.stderr])
        createInterface({ input }).on('line', readLine);
      void this.exitCode.then((code) =>
        reject(new Error(`The server exited with code ${code}: ${this.outputLines.join('\n')}`)),
      );
    });
  }

  /** Resolves to the exit code, which is null if the process did not handle `signal`. */
  stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    this.child?.kill(signal);
    return this.exitCode;
  }

  private createEnvironment(): NodeJS.ProcessEnv {
    const { configuration } = this;
    return {
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: new URL(this.url).port,
      DATABASE_URL: configuration.databaseUrl,
      PGAPPNAME: CHILD_APPLICATION_NAME,
      PUBLIC_URL: configuration.publicUrl,
      TOKEN_SECRET: configuration.tokenSecret,
      MEDIA_DIRECTORY: configuration.mediaDirectory,
      SMTP_URL: this.smtpUrl,
      MAIL_FROM: configuration.supportEmail,
      SUPPORT_EMAIL: configuration.supportEmail,
      PRIVACY_POLICY_URL: configuration.privacyPolicyUrl,
    };
  }
}
