import { t } from '@/i18n';

import type { Account } from '../accounts/openAccount';

const STORAGE_KEY = 'lastNotifiedMessageAt';

/** Raises one notification per thread with new unread messages. It never holds their text. */
export async function notifyOfNewMessages(account: Account): Promise<void> {
  const { chat, services, storage, userId } = account;
  if ((await services.pushGateway.getPermission()) !== 'granted') return;
  for (const thread of chat.listUnreadThreads()) {
    const { threadId, memberId, senderName, unreadCount, lastMessageAt } = thread;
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
