import formBody from '@fastify/formbody';
import Fastify from 'fastify';

import { SERVER_PROVIDERS } from '@core/devices/providers';
import type { ProviderConfiguration } from '@server/devices/configuration';

import { registerReturnPage } from './consentPage';
import { registerFatSecret } from './fatSecret';
import { registerGoogleHealth } from './googleHealth';
import { LOCAL_CLIENT, LocalAccounts } from './LocalAccounts';
import { registerPolar } from './polar';
import { registerWithings } from './withings';

const PROVIDER_ROUTES = {
  watchA: registerPolar,
  bandB: registerGoogleHealth,
  foodApp: registerFatSecret,
  scaleC: registerWithings,
};

export interface LocalProviders {
  configuration: ProviderConfiguration;
  accounts: LocalAccounts;
  close: () => Promise<void>;
}

/** Serves the wire formats of all four providers on one port, each under its own path prefix. */
export async function startLocalProviders(
  host: string,
  publicHostname: string,
): Promise<LocalProviders> {
  const accounts = new LocalAccounts();
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  registerReturnPage(app);
  for (const provider of SERVER_PROVIDERS) {
    await app.register(async (scope) => PROVIDER_ROUTES[provider](scope, accounts), {
      prefix: `/${provider}`,
    });
  }

  const localUrl = await app.listen({ host, port: 0 });
  const publicUrl = `http://${publicHostname}:${new URL(localUrl).port}`;
  const clients = Object.fromEntries(
    SERVER_PROVIDERS.map((provider) => [
      provider,
      {
        ...LOCAL_CLIENT,
        consentOrigin: `${publicUrl}/${provider}`,
        tokenOrigin: `${localUrl}/${provider}`,
        apiOrigin: `${localUrl}/${provider}`,
      },
    ]),
  );
  return {
    configuration: { appUrl: `${publicUrl}/app/`, clients },
    accounts,
    close: () => app.close(),
  };
}
