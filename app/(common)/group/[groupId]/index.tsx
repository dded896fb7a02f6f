import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CommunityHeader } from '@/components/community/CommunityHeader';
import { GroupFeed } from '@/components/community/GroupFeed';
import { GroupMenu } from '@/components/community/GroupMenu';
import { JoinButton } from '@/components/community/JoinButton';
import { UnavailableState } from '@/components/community/UnavailableState';
import { WritePostButton } from '@/components/community/WritePostButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useGroup } from '@/hooks/community/useCommunityLists';

export default function GroupScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useGroup(groupId);
  const group = query.data;
  if (!group) {
    return (
      <Screen header={<CommunityHeader />}>
        <QueryView query={query}>{() => <UnavailableState subject="group" />}</QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      header={<CommunityHeader trailing={<GroupMenu group={group} />} />}
      footer={
        group.isJoined ? <WritePostButton groupId={groupId} /> : <JoinButton groupId={groupId} />
      }
      isScrollable={false}
    >
      <GroupFeed group={group} />
    </Screen>
  );
}
