import { router } from 'expo-router';

import { t } from '@/i18n';
import { countUnreadMessages } from '@/lib/chat/ThreadStore';
import { joinDetails } from '@/lib/joinDetails';

import { useThreads } from './useThreads';

interface FormerThreadLink {
  threadId: string;
  label: string;
  unreadCount: number;
  openThread: () => void;
}

/** Lists the member's read-only threads that have messages. */
export function useFormerThreadLinks(): FormerThreadLink[] {
  const { data: threads = [] } = useThreads();
  return threads
    .filter(({ isReadOnly, lastMessage }) => isReadOnly && lastMessage)
    .map((thread) => {
      const unreadCount = countUnreadMessages(thread, thread.memberId);
      return {
        threadId: thread.id,
        unreadCount,
        label: joinDetails(
          t('chat.menu.formerThread', { name: thread.coachName }),
          unreadCount > 0 && t('chat.inbox.unreadCount', { count: unreadCount }),
        ),
        openThread: () => router.push(`/former-thread/${thread.id}`),
      };
    });
}
