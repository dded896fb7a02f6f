import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import type { RecordKey } from '@core/sync/collections';

import { useSyncStatus } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';

import { Tag } from '../Tag';

/** Marks a record that the server has not accepted yet. Renders nothing once it has. */
export function SyncTag({ collection, id }: RecordKey): ReactNode {
  const status = useSyncStatus(collection, id);
  if (status === 'synced') return null;
  return status === 'pending' ? (
    <Tag icon={Clock} label={t('sync.pending')} />
  ) : (
    <Tag icon={CircleAlert} tone="error" label={t('sync.rejected')} />
  );
}
