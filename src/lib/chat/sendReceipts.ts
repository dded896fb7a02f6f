import type { ReceiptKind, ThreadStatus } from '@core/chat/schemas';
import { getParticipantStatus } from '@core/chat/threads';

import type { AccountContext } from '../accounts/AccountContext';
import { requestAcknowledgement } from './requestAcknowledgement';
import type { LocalThread, ThreadStore } from './ThreadStore';

function listDueReceipts(thread: LocalThread, userId: string): [ReceiptKind, sequence: number][] {
  const { localReadSequence, lastMessage } = thread;
  const { unreadCount, deliveredSequence, readSequence } = getParticipantStatus(thread, userId);
  if (unreadCount === 0 || !lastMessage) return [];

  const receipts: [ReceiptKind, number][] = [];
  if (localReadSequence > readSequence) receipts.push(['read', localReadSequence]);
  if (lastMessage.sequence > Math.max(deliveredSequence, localReadSequence))
    receipts.push(['delivered', lastMessage.sequence]);
  return receipts;
}

/** Reports what this phone has received and shown beyond the server's receipts. */
export async function sendReceipts(
  { socket, userId }: AccountContext,
  threads: ThreadStore,
): Promise<void> {
  if (!socket.connected) return;
  for (const thread of threads.listThreads()) {
    for (const [kind, sequence] of listDueReceipts(thread, userId)) {
      const response = await requestAcknowledgement<{ thread: ThreadStatus }>(
        socket,
        (timedSocket) =>
          timedSocket.emitWithAck(`message:${kind}`, { threadId: thread.id, sequence }),
      );
      threads.applyStatus(response.thread);
    }
  }
}
