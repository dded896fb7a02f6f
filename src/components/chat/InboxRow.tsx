import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useMessageDraft } from '@/hooks/chat/useMessageDraft';
import { useUnsentMessages } from '@/hooks/chat/useMessages';
import { useCurrentMinute } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import type { ListedMessage } from '@/lib/chat/messageLayout';
import { countUnreadMessages, type LocalThread } from '@/lib/chat/ThreadStore';
import { formatElapsedTime } from '@/lib/formatDate';

import { Avatar } from '../Avatar';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { CountBadge } from '../Tag';
import { Text } from '../Text';
import { DeliveryMark } from './DeliveryMark';

function formatPreview(message: ListedMessage | null, coachId: string): string {
  if (!message) return t('chat.inbox.noMessages');
  const text = message.text ?? t(message.imagePath ? 'chat.photo' : 'chat.workout.title');
  return message.senderId === coachId
    ? t('chat.attributedText', { name: t('chat.you'), text })
    : text;
}

export const InboxRow = memo(function InboxRow({ thread }: { thread: LocalThread }): ReactNode {
  const { coachId, lastMessage, memberId, memberName } = thread;
  const isLargeText = useIsLargeText();
  const nowMs = useCurrentMinute();
  const draftText = useMessageDraft(thread.id).text.trim();
  const unsentMessages = useUnsentMessages(thread);
  const unsentMessage =
    unsentMessages.find(({ state }) => state === 'failed') ?? unsentMessages.at(-1);
  const unreadCount = countUnreadMessages(thread, coachId);
  const isUnread = unreadCount > 0;
  const preview =
    draftText && !isUnread && !unsentMessage
      ? t('chat.inbox.draft', { text: draftText })
      : formatPreview(unsentMessage ?? lastMessage, coachId);
  const elapsedTime = lastMessage && formatElapsedTime(lastMessage.sentAt, nowMs);
  const labelParts = [
    memberName,
    isUnread && t('chat.inbox.unreadCount', { count: unreadCount }),
    preview,
    unsentMessage ? t(`chat.states.${unsentMessage.state}`) : elapsedTime,
  ];

  const timeText = elapsedTime ? (
    <Text variant="tag" color="tertiary">
      {elapsedTime}
    </Text>
  ) : null;

  return (
    <ListRow
      title={memberName}
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={!isLargeText && <Avatar name={memberName} />}
      trailing={
        <Column gap="xs" align="flex-end">
          {!isLargeText && timeText}
          <CountBadge count={unreadCount} />
        </Column>
      }
      onPress={() => router.push(`/thread/${memberId}`)}
    >
      <Text
        variant={isUnread ? 'captionMedium' : 'caption'}
        color={isUnread ? 'primary' : 'tertiary'}
        numberOfLines={isLargeText ? 2 : 1}
      >
        {preview}
      </Text>
      {isLargeText && timeText}
      {unsentMessage && <DeliveryMark state={unsentMessage.state} />}
    </ListRow>
  );
});
