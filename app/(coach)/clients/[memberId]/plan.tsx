import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { NavigationHeader } from '@/components/NavigationHeader';
import { ClientAssignments } from '@/components/plans/client/ClientAssignments';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ConnectionStatus } from '@/components/sync/ConnectionStatus';
import { useClient } from '@/hooks/coaching/useClients';
import { useAccount } from '@/hooks/useAccount';
import { useClientRecords } from '@/hooks/useClientRecords';
import { t } from '@/i18n';

export default function ClientPlanScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const account = useAccount();
  const clientQuery = useClient(memberId);
  const assignmentsQuery = useClientRecords(memberId, { collections: ['planAssignments'] });
  const hasPlan = Boolean(clientQuery.data?.planTitle);

  return (
    <Screen
      header={
        <>
          <NavigationHeader title={clientQuery.data?.name ?? t('coaching.program.plan')} />
          <ConnectionStatus />
        </>
      }
      footer={
        clientQuery.isSuccess && (
          <Button
            variant={hasPlan ? 'secondary' : 'primary'}
            label={t(hasPlan ? 'plans.client.assignAnother' : 'plans.assign.title')}
            onPress={() => router.push(`/assign-plan?memberId=${memberId}`)}
          />
        )
      }
      onRefresh={account.refresh}
    >
      <QueryView query={clientQuery}>
        {(client) => (
          <QueryView query={assignmentsQuery}>
            {(records) => <ClientAssignments client={client} records={records} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
