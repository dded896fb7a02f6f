import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { TabNavigator } from '@/components/navigation/TabNavigator';
import { useUnreadCount } from '@/hooks/chat/useThreads';
import { t } from '@/i18n';

export default function MemberTabs(): ReactNode {
  const unreadCount = useUnreadCount();
  return (
    <TabNavigator
      tabs={[
        { name: 'today', title: t('common.tabs.today'), icon: Sun },
        { name: 'plan', title: t('common.tabs.plan'), icon: Dumbbell },
        { name: 'food', title: t('common.tabs.food'), icon: Utensils },
        { name: 'progress', title: t('common.tabs.progress'), icon: TrendingUp },
        { name: 'chat', title: t('common.tabs.chat'), icon: MessageCircle, count: unreadCount },
      ]}
    />
  );
}
