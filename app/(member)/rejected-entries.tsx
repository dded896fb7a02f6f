import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { RejectedEntryCard } from '@/components/sync/RejectedEntryCard';
import { Text } from '@/components/Text';
import { useRejectedEntries } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';

export default function RejectedEntriesScreen(): ReactNode {
  const entries = useRejectedEntries();
  return (
    <Screen header={<NavigationHeader title={t('sync.unsentTitle')} />}>
      {entries.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          tone="nutrition"
          title={t('sync.allSyncedTitle')}
          message={t('sync.allSyncedMessage')}
        />
      ) : (
        <Text color="secondary">{t('sync.unsentIntroduction')}</Text>
      )}
      {entries.map((entry) => (
        <RejectedEntryCard key={entry.sequence} entry={entry} />
      ))}
    </Screen>
  );
}
