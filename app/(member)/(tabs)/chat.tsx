import type { ReactNode } from 'react';

import { MessageSkeleton } from '@/components/chat/MessageSkeleton';
import { NoCoachState } from '@/components/chat/NoCoachState';
import { ThreadScreen } from '@/components/chat/ThreadScreen';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useThreads } from '@/hooks/chat/useThreads';
import { useAccount, useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

export default function ChatScreen(): ReactNode {
  const { refresh } = useAccount();
  const { coachId } = useUser();
  const { data: threads, error } = useThreads();
  const currentThread = threads?.find((thread) => thread.coachId === coachId && !thread.isReadOnly);
  if (currentThread) return <ThreadScreen thread={currentThread} />;

  const loadingState = error ? <ErrorState error={error} onRetry={refresh} /> : <MessageSkeleton />;
  return (
    <Screen
      header={<TabHeader overline={t('chat.yourCoach')} title={t('common.tabs.chat')} />}
      onRefresh={refresh}
    >
      {coachId === null ? <NoCoachState /> : loadingState}
    </Screen>
  );
}
