import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import { getFirstName } from '@core/accounts/profile';
import { getPeerName } from '@core/chat/threads';

import type { HistoryQuery } from '@/hooks/chat/useMessages';
import { useReadReceipt } from '@/hooks/chat/useReadReceipt';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { getMessageKey, getMessageLayout, type ListedMessage } from '@/lib/chat/messageLayout';
import type { UnsentMessage } from '@/lib/chat/MessageQueue';
import { hasEarlierMessages } from '@/lib/chat/messageSequences';
import { countUnreadMessages, type LocalThread } from '@/lib/chat/ThreadStore';
import { SPACING } from '@/theme';

import { IconButton } from '../IconButton';
import { ImageViewer } from '../media/ImageViewer';
import { PageStatus } from '../PageStatus';
import { ScreenList } from '../ScreenList';
import { CountBadge } from '../Tag';
import { MessageRow } from './MessageRow';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.4;

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  thread: LocalThread;
  history: HistoryQuery;
  unsentMessages: readonly UnsentMessage[];
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd <= END_THRESHOLD * layoutMeasurement.height;
}

function getRowType({ imagePath }: ListedMessage): string {
  return imagePath ? 'image' : 'text';
}

export function MessageList({ thread, history, unsentMessages }: MessageListProps): ReactNode {
  const { userId } = useAccount();
  const listRef = useRef<FlashListRef<ListedMessage>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [viewedImagePath, setViewedImagePath] = useState<string | null>(null);
  const messages = useMemo(
    () => [...history.messages, ...unsentMessages],
    [history.messages, unsentMessages],
  );
  const latestQueuedId = unsentMessages.findLast(({ state }) => state === 'queued')?.clientId;
  const scrollToEnd = (): void => listRef.current?.scrollToEnd({ animated: false });

  useReadReceipt(history.messages, isAtEnd);
  useEffect(() => {
    if (latestQueuedId) scrollToEnd();
  }, [latestQueuedId]);

  function renderRow({ item, index }: ListRenderItemInfo<ListedMessage>): ReactElement {
    const neighbors = { previous: messages[index - 1], next: messages[index + 1] };
    return (
      <MessageRow
        {...getMessageLayout(item, neighbors, thread, userId)}
        message={item}
        isOwn={item.senderId === userId}
        peerName={getFirstName(getPeerName(thread, userId))}
        memberId={thread.memberId}
        retryThreadId={thread.isReadOnly ? null : thread.id}
        onOpenImage={setViewedImagePath}
      />
    );
  }

  const pageStatus = (
    <PageStatus
      errorMessage={history.error ? t('chat.earlierFailed') : null}
      onRetry={history.fetchEarlierPage}
    />
  );

  return (
    // The keyboard and a growing composer shorten the list, which must then stay at its end.
    <View style={styles.container} onLayout={() => isAtEnd && scrollToEnd()}>
      <ScreenList
        ref={listRef}
        data={messages}
        renderItem={renderRow}
        keyExtractor={getMessageKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        contentContainerStyle={styles.content}
        ListHeaderComponent={hasEarlierMessages(history.messages) ? pageStatus : null}
        onStartReached={history.fetchEarlierPage}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
      />
      {!isAtEnd && (
        <View style={styles.jumpControl}>
          <CountBadge count={countUnreadMessages(thread, userId)} />
          <IconButton icon={ChevronDown} label={t('chat.jumpToLatest')} onPress={scrollToEnd} />
        </View>
      )}
      <ImageViewer path={viewedImagePath} onClose={() => setViewedImagePath(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.xl },
  jumpControl: {
    position: 'absolute',
    right: SPACING.xl,
    bottom: SPACING.md,
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
