import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { CardList } from '@/components/community/CardList';
import { ModerationCard } from '@/components/community/ModerationCard';
import { EmptyState } from '@/components/EmptyState';
import { ListQueryView } from '@/components/ListQueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useModerationQueue } from '@/hooks/community/useCommunityLists';
import { t } from '@/i18n';

export default function ModerationScreen(): ReactNode {
  const query = useModerationQueue();
  const overline = query.data
    ? t('community.moderation.itemCount', { count: query.data.length })
    : t('coaching.clients.overline');
  return (
    <Screen
      header={<TabHeader overline={overline} title={t('common.tabs.moderation')} />}
      isScrollable={false}
    >
      <ListQueryView query={query}>
        {(items) => (
          <CardList
            data={items}
            renderItem={({ item }) => <ModerationCard key={item.id} item={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheck}
                tone="nutrition"
                title={t('community.moderation.emptyTitle')}
                message={t('community.moderation.emptyMessage')}
              />
            }
          />
        )}
      </ListQueryView>
    </Screen>
  );
}
