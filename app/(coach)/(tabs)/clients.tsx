import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { ClientList } from '@/components/coaching/ClientList';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { TabHeader } from '@/components/TabHeader';
import { useClients } from '@/hooks/coaching/useClients';
import { t } from '@/i18n';

export default function ClientsScreen(): ReactNode {
  const query = useClients();
  const [searchText, setSearchText] = useState('');
  const clients = query.data ?? [];
  const hasClients = clients.length > 0;
  const header = (
    <>
      <TabHeader
        overline={
          hasClients
            ? t('coaching.clients.overlineWithCount', { count: clients.length })
            : t('coaching.clients.overline')
        }
        title={t('common.tabs.clients')}
      />
      {hasClients && (
        <SearchInput
          label={t('coaching.clients.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </>
  );

  return (
    <Screen header={header} isScrollable={!hasClients} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() =>
          hasClients ? (
            <ClientList clients={clients} searchText={searchText} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon={Users}
              title={t('coaching.clients.emptyTitle')}
              message={t('coaching.clients.emptyMessage')}
              action={{
                label: t('coaching.clients.openPlans'),
                onPress: () => router.navigate('/plans'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
