import * as z from 'zod';

import { SERVER_PROVIDERS, type ServerProvider } from '@core/devices/providers';

interface ProviderOrigins {
  /** Serves the consent page to the member's browser. */
  consentOrigin: string;
  tokenOrigin: string;
  apiOrigin: string;
}

export interface ProviderClient extends ProviderOrigins {
  clientId: string;
  clientSecret: string;
}

export interface ProviderConfiguration {
  /** The prefix of a link into the app. */
  appUrl: string;
  /** A provider without an entry is not offered. */
  clients: Partial<Record<ServerProvider, ProviderClient>>;
}

const VARIABLE_PREFIXES: Record<ServerProvider, string> = {
  watchA: 'POLAR',
  bandB: 'GOOGLE_HEALTH',
  foodApp: 'FATSECRET',
  scaleC: 'WITHINGS',
};

const PROVIDER_ORIGINS: Record<ServerProvider, ProviderOrigins> = {
  watchA: {
    consentOrigin: 'https://flow.polar.com',
    tokenOrigin: 'https://polarremote.com',
    apiOrigin: 'https://www.polaraccesslink.com',
  },
  bandB: {
    consentOrigin: 'https://accounts.google.com',
    tokenOrigin: 'https://oauth2.googleapis.com',
    apiOrigin: 'https://health.googleapis.com',
  },
  foodApp: {
    consentOrigin: 'https://authentication.fatsecret.com',
    tokenOrigin: 'https://authentication.fatsecret.com',
    apiOrigin: 'https://platform.fatsecret.com',
  },
  scaleC: {
    consentOrigin: 'https://account.withings.com',
    tokenOrigin: 'https://wbsapi.withings.net',
    apiOrigin: 'https://wbsapi.withings.net',
  },
};

export const providerEnvironmentSchema = z
  .record(z.string(), z.string())
  .transform((variables, context): ProviderConfiguration => {
    const clients: ProviderConfiguration['clients'] = {};
    for (const provider of SERVER_PROVIDERS) {
      const idName = `${VARIABLE_PREFIXES[provider]}_CLIENT_ID`;
      const secretName = `${VARIABLE_PREFIXES[provider]}_CLIENT_SECRET`;
      const { [idName]: clientId, [secretName]: clientSecret } = variables;
      if (clientId && clientSecret) {
        clients[provider] = { ...PROVIDER_ORIGINS[provider], clientId, clientSecret };
      } else if (clientId || clientSecret) {
        const [presentName, missingName] = clientId ? [idName, secretName] : [secretName, idName];
        context.addIssue({
          code: 'custom',
          path: [missingName],
          message: `is required when ${presentName} is set`,
        });
      }
    }
    return { appUrl: 'sorrel://', clients };
  });
