import type { ProviderConfiguration } from '@server/devices/configuration';

export interface LocalProviders {
  configuration: ProviderConfiguration;
  close: () => Promise<void>;
}

export async function startLocalProviders(
  _host: string,
  _publicHostname: string,
): Promise<LocalProviders> {
  return { configuration: {}, close: async () => undefined };
}
