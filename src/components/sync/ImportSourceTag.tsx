import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { Provider } from '@core/sync/recordFields';

import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { formatSourceName } from '@/lib/formatSource';

import { Tag } from '../Tag';

/** Marks an imported, read-only record. Renders nothing for a manual one. */
export function ImportSourceTag({ provider }: { provider: Provider | null }): ReactNode {
  const { role } = useUser();
  if (!provider) return null;
  // A coach's phone does not tell which hub her client uses.
  const isUnknownHub = provider === 'healthHub' && role !== 'member';
  return (
    <Tag
      icon={Lock}
      label={isUnknownHub ? t('sync.sources.healthHub') : formatSourceName(provider)}
    />
  );
}
