import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getFirstName } from '@core/accounts/profile';
import { getPeerName } from '@core/chat/threads';

import { useMessageHistory, useUnsentMessages } from '@/hooks/chat/useMessages';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import type { LocalThread } from '@/lib/chat/ThreadStore';
import { SPACING } from '@/theme';

import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';

/** The messages of a thread, with the loading and empty states. */
export function ThreadMessages({ thread }: { thread: LocalThread }): ReactNode {
  const { userId } = useAccount();
  const history = useMessageHistory(thread);
  const unsentMessages = useUnsentMessages(thread);

  if (unsentMessages.length > 0 || (!history.isLoading && history.messages.length > 0))
    return <MessageList thread={thread} history={history} unsentMessages={unsentMessages} />;
  if (history.isLoading) {
    return (
      <Column fill style={styles.content}>
        <MessageSkeleton />
      </Column>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!thread.isReadOnly && (
        <EmptyState
          icon={MessageCircle}
          title={t('chat.empty.title', { name: getFirstName(getPeerName(thread, userId)) })}
          message={t(userId === thread.memberId ? 'chat.empty.member' : 'chat.empty.coach')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
