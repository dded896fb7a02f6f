import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';

import { SERVER_TIME_HEADER } from '@core/sync/protocol';
import type { Configuration } from '@server/configuration';
import type { ServerDependencies } from '@server/context';
import { createServer, type Server } from '@server/createServer';

import { type LocalProviders, startLocalProviders } from './providers';

const DEV_CONFIGURATION = {
  publicUrl: '',
  tokenSecret: 'dev-secret-that-production-never-uses',
  accessTokenLifetimeSec: 15 * 60,
  supportEmail: 'support@example.com',
  privacyPolicyUrl: 'https://example.com/privacy',
  trustedProxyCount: 0,
  rateLimits: {
    requestsPerMinute: 10_000_000,
    attemptsPerAccount: 100_000,
    attemptsPerAddress: 100_000,
  },
};

interface DevServerOptions extends Pick<ServerDependencies, 'mailer' | 'logger'> {
  host: string;
  /** The host name in emailed links and media URLs. */
  publicHostname: string;
  /** Zero selects a free port. */
  port: number;
  configuration: Pick<Configuration, 'databaseUrl' | 'mediaDirectory'> & Partial<Configuration>;
}

export interface DevServer extends Server {
  url: string;
  providers: LocalProviders;
  close: () => Promise<void>;
}

/** Starts the real server with local providers, generous limits, and CORS for the browser preview. */
export async function startDevServer({
  host,
  publicHostname,
  port,
  mailer,
  logger,
  ...options
}: DevServerOptions): Promise<DevServer> {
  const providers = await startLocalProviders(host, publicHostname);
  const configuration = {
    ...DEV_CONFIGURATION,
    providers: providers.configuration,
    ...options.configuration,
  };
  const { app, context } = await createServer({ configuration, mailer, logger });
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 3600,
  });
  await app.listen({ host, port });
  configuration.publicUrl = `http://${publicHostname}:${(app.server.address() as AddressInfo).port}`;

  return {
    app,
    context,
    providers,
    url: configuration.publicUrl,
    async close() {
      await app.close();
      await providers.close();
    },
  };
}
