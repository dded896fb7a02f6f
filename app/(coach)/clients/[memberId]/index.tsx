import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';

import { ClientLogs } from '@/components/coaching/ClientLogs';
import { ClientMeasurements } from '@/components/coaching/ClientMeasurements';
import { ClientOverview } from '@/components/coaching/ClientOverview';
import { FormerClientScreen } from '@/components/coaching/FormerClientScreen';
import { IconButton } from '@/components/IconButton';
import { NavigationHeader } from '@/components/NavigationHeader';
import { ClientPhotos } from '@/components/photos/ClientPhotos';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { ConnectionStatus } from '@/components/sync/ConnectionStatus';
import { useClient } from '@/hooks/coaching/useClients';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { getAccessibleData } from '@/lib/api/getAccessibleData';
import { getErrorBody } from '@/lib/errors';

const TABS = ['overview', 'logs', 'body', 'photos'] as const;

export default function ClientScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { refresh } = useAccount();
  const query = useClient(memberId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const hasClient = getAccessibleData(query) !== undefined;
  const hasVirtualizedList = hasClient && tab === 'body';
  if (query.error && getErrorBody(query.error).code === 'not_found')
    return <FormerClientScreen name={query.data?.name} />;

  const header = (
    <>
      <NavigationHeader
        title={query.data?.name ?? t('coaching.detail.title')}
        trailing={
          hasClient && (
            <IconButton
              icon={MessageCircle}
              label={t('coaching.detail.openChat')}
              onPress={() => router.push(`/thread/${memberId}`)}
            />
          )
        }
      />
      <ConnectionStatus />
      <SegmentedTabs
        options={TABS.map((value) => ({ value, label: t(`coaching.detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={!hasVirtualizedList} onRefresh={refresh}>
      <QueryView query={query}>
        {(client) => (
          <>
            {tab === 'overview' && <ClientOverview client={client} />}
            {tab === 'logs' && <ClientLogs client={client} />}
            {tab === 'body' && <ClientMeasurements memberId={memberId} />}
            {tab === 'photos' && <ClientPhotos memberId={memberId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
