import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Thread } from '@core/chat/schemas';

import type { HistoryState } from '@/lib/chat/MessageHistory';
import type { UnsentMessage } from '@/lib/chat/MessageQueue';
import { hasEarlierMessages } from '@/lib/chat/messageSequences';

import { useAccount } from '../useAccount';

export interface HistoryQuery extends Omit<HistoryState, 'isCacheLoaded'> {
  isLoading: boolean;
  fetchEarlierPage: () => Promise<unknown>;
}

export function useMessageHistory({ id, lastMessage }: Thread): HistoryQuery {
  const history = useAccount().chat.histories.openHistory(id);
  const { messages, isCacheLoaded, error } = useStore(history.state);
  const isBehind = (messages.at(-1)?.sequence ?? 0) < (lastMessage?.sequence ?? 0);

  useEffect(() => {
    if (lastMessage && isBehind) void history.addMessage(lastMessage);
  }, [history, isBehind, lastMessage]);

  const lacksFirstPage = messages.length <= 1 && (isBehind || hasEarlierMessages(messages));
  return {
    messages,
    error,
    isLoading: !isCacheLoaded || (lacksFirstPage && !error),
    fetchEarlierPage: history.fetchEarlierPage,
  };
}

/** A member's current thread also shows what failed to reach a former coach, so she sees it. */
export function useUnsentMessages({ id, memberId, isReadOnly }: Thread): UnsentMessage[] {
  const { chat, userId } = useAccount();
  const includesAllThreads = userId === memberId && !isReadOnly;
  return useStore(
    chat.queue.state,
    useShallow((messages) =>
      messages.filter(({ threadId }) => includesAllThreads || threadId === id),
    ),
  );
}
