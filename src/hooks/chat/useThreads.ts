import { useStore } from 'zustand';

import { sumValues } from '@core/common/numbers';

import { countUnreadMessages, type LocalThread } from '@/lib/chat/ThreadStore';

import { useAccount } from '../useAccount';

interface ThreadsQuery {
  data: LocalThread[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The user's threads, in the shape that `QueryView` takes. Available offline. */
export function useThreads(): ThreadsQuery {
  const { state, fetchTask } = useAccount().chat.threads;
  const { threads, error } = useStore(state);
  return { data: threads, error, refetch: () => fetchTask.run() };
}

/** The unread messages of all threads. */
export function useUnreadCount(): number {
  const { chat, userId } = useAccount();
  return useStore(chat.threads.state, ({ threads = [] }) =>
    sumValues(threads.map((thread) => countUnreadMessages(thread, userId))),
  );
}
