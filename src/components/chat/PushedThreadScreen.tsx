import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { Thread } from '@core/chat/schemas';

import { useThreads } from '@/hooks/chat/useThreads';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { NavigationHeader } from '../NavigationHeader';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { MessageSkeleton } from './MessageSkeleton';
import { ThreadScreen } from './ThreadScreen';

interface PushedThreadScreenProps {
  isMatch: (thread: Thread) => boolean;
  /** Explains why no thread matches. */
  unavailableMessage: string;
}

export function PushedThreadScreen({
  isMatch,
  unavailableMessage,
}: PushedThreadScreenProps): ReactNode {
  const query = useThreads();
  const thread = query.data?.find(isMatch);
  if (thread) return <ThreadScreen thread={thread} />;
  return (
    <Screen header={<NavigationHeader title={t('common.tabs.chat')} />}>
      <QueryView
        query={query.error ? { ...query, data: undefined } : query}
        skeleton={<MessageSkeleton />}
      >
        {() => (
          <EmptyState
            icon={Lock}
            tone="body"
            title={t('chat.unavailable.title')}
            message={unavailableMessage}
          />
        )}
      </QueryView>
    </Screen>
  );
}
