import { PROVIDERS } from '@core/sync/recordFields';

import { t } from '@/i18n';

/** Names a provider, or `watch` for the Sorrel companion. The hub is the one of this phone. */
export function formatSourceName(source: string): string {
  const provider = PROVIDERS.find((candidate) => candidate === source);
  if (provider !== 'healthHub') return t(`sync.sources.${provider ?? 'watch'}`);
  return t(
    process.env.EXPO_OS === 'ios' ? 'sync.sources.appleHealth' : 'sync.sources.healthConnect',
  );
}
