import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { buildRoster } from '@core/community/roster';

import { CommunityHeader } from '@/components/community/CommunityHeader';
import { RosterList } from '@/components/community/RosterList';
import { ListQueryView } from '@/components/ListQueryView';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { useClients } from '@/hooks/coaching/useClients';
import { useGroupMembers } from '@/hooks/community/useCommunityLists';
import { t } from '@/i18n';

export default function GroupMembersScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const [searchText, setSearchText] = useState('');
  const clients = useClients();
  const members = useGroupMembers(groupId);
  const rosterQuery = {
    data: clients.data && members.data && buildRoster(clients.data, members.data),
    error: members.error ?? clients.error,
    refetch: () => Promise.all([clients.refetch(), members.refetch()]),
  };
  return (
    <Screen
      header={
        <>
          <CommunityHeader title={t('community.members.title')} />
          <SearchInput
            label={t('community.members.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      isScrollable={false}
    >
      <ListQueryView query={rosterQuery}>
        {(entries) => <RosterList groupId={groupId} entries={entries} searchText={searchText} />}
      </ListQueryView>
    </Screen>
  );
}
