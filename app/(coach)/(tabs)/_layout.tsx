import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { TabNavigator } from '@/components/navigation/TabNavigator';
import { useUnreadCount } from '@/hooks/chat/useThreads';
import { useModerationQueue } from '@/hooks/community/useCommunityLists';
import { t } from '@/i18n';

export default function CoachTabs(): ReactNode {
  const unreadCount = useUnreadCount();
  const reportedCount = useModerationQueue().data?.length;
  return (
    <TabNavigator
      tabs={[
        { name: 'clients', title: t('common.tabs.clients'), icon: Users },
        { name: 'plans', title: t('common.tabs.plans'), icon: ClipboardList },
        { name: 'inbox', title: t('common.tabs.inbox'), icon: MessageCircle, count: unreadCount },
        {
          name: 'moderation',
          title: t('common.tabs.moderation'),
          icon: ShieldCheck,
          count: reportedCount,
        },
      ]}
    />
  );
}
