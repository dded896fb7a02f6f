import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/Card';
import { BlockedMemberRow } from '@/components/community/BlockedMemberRow';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useBlockedMembers } from '@/hooks/community/useCommunityLists';
import { t } from '@/i18n';

export default function BlockedMembersScreen(): ReactNode {
  const query = useBlockedMembers();
  return (
    <SettingsPage
      title={t('community.blocked.title')}
      message={t('community.blocked.message')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(members) =>
          members.length > 0 ? (
            <ListCard>
              {members.map((member) => (
                <BlockedMemberRow key={member.id} member={member} />
              ))}
            </ListCard>
          ) : (
            <EmptyState
              icon={Ban}
              tone="neutral"
              title={t('community.blocked.emptyTitle')}
              message={t('community.blocked.emptyMessage')}
            />
          )
        }
      </QueryView>
    </SettingsPage>
  );
}
