import { SERVER_PROVIDERS, type ServerProvider } from '@core/devices/providers';

import type { Configuration } from '../../configuration';
import { createNotFoundError } from '../../http/RequestError';
import { createFatSecretAdapter } from './fatSecret';
import { createGoogleHealthAdapter } from './googleHealth';
import { createPolarAdapter } from './polar';
import type { ProviderAdapter } from './ProviderAdapter';
import { createWithingsAdapter } from './withings';

const ADAPTER_FACTORIES = {
  watchA: createPolarAdapter,
  bandB: createGoogleHealthAdapter,
  foodApp: createFatSecretAdapter,
  scaleC: createWithingsAdapter,
};

export function listConfiguredProviders({ providers }: Configuration): ServerProvider[] {
  return SERVER_PROVIDERS.filter((provider) => providers.clients[provider]);
}

export function getAdapter(
  { providers }: Configuration,
  provider: ServerProvider,
): ProviderAdapter {
  const client = providers.clients[provider];
  if (!client) throw createNotFoundError('provider', provider);
  return ADAPTER_FACTORIES[provider](client);
}
