import { t } from '@/i18n';

import type { Account } from '../accounts/openAccount';

const STORAGE_KEY = 'lastNotifiedMessageAt';

/** Raises one notification per thread with new unread messages. It never holds their text. */
export async function notifyOfNewMessages({
  chat,
  services,
  storage,
  userId,
}: Account): Promise<void> {
  for (const {
    threadId,
    memberId,
    senderName,
    unreadCount,
    lastMessageAt,
  } of chat.listUnreadThreads()) {
    const storageKey = `${STORAGE_KEY}:${threadId}`;
    if ((await storage.readValue<string>(storageKey)) === lastMessageAt) continue;
    await services.pushGateway.schedule({
      id: `message:${threadId}`,
      channel: 'messages',
      title: senderName,
      body: t('reminders.message', { count: unreadCount }),
      fireAtMs: Date.now(),
      url: memberId === userId ? '/chat' : `/thread/${memberId}`,
    });
    await storage.writeValue(storageKey, lastMessageAt);
  }
}
