import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CommunityHeader } from '@/components/community/CommunityHeader';
import { GroupDirectory } from '@/components/community/GroupDirectory';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useGroups } from '@/hooks/community/useCommunityLists';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

export default function CommunityScreen(): ReactNode {
  const isCoach = useUser().role === 'coach';
  const query = useGroups();
  return (
    <Screen
      header={<CommunityHeader />}
      footer={
        isCoach && (
          <Button
            icon={Plus}
            label={t('community.newGroup.title')}
            onPress={() => router.push('/add-group')}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(groups) => <GroupDirectory groups={groups} />}</QueryView>
    </Screen>
  );
}
