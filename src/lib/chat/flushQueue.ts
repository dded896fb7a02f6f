import type { Message } from '@core/chat/schemas';

import type { AccountContext } from '../accounts/AccountContext';
import { getErrorBody } from '../errors';
import type { MediaModule } from '../media/mediaModule';
import type { MessageQueue, UnsentMessage } from './MessageQueue';
import { requestAcknowledgement } from './requestAcknowledgement';

const MAX_ATTEMPT_COUNT = 5;
const FLUSH_TIMEOUT_MS = 10_000;

/** Failures that say nothing about the message, and so do not count as attempts. */
const UNCOUNTED_ERROR_CODES = ['offline', 'rate_limited', 'unauthorized'];
/** Refusals that another attempt cannot change. */
const FINAL_ERROR_CODES = ['thread_read_only', 'image_missing', 'payload_too_large'];

interface FlushDependencies {
  context: AccountContext;
  media: MediaModule;
  queue: MessageQueue;
  /** Must remove the message from `queue`. */
  onSent: (message: Message) => void;
}

async function transmitMessage(
  { context: { api, connection, socket, sync }, media }: FlushDependencies,
  { threadId, clientId, text, imagePath: localPath, workoutLogId }: UnsentMessage,
): Promise<Message> {
  // The socket reports a lost network only after its heartbeat times out.
  if (!connection.getState().isOnline) await api.get('/health');
  // The log may still be in the outbox.
  if (workoutLogId) await sync.synchronize();
  const imagePath = localPath && (await media.uploadImage(localPath, 'chat'));
  const { message } = await requestAcknowledgement<{ message: Message }>(socket, (timedSocket) =>
    timedSocket.emitWithAck('message:send', { threadId, clientId, text, imagePath, workoutLogId }),
  );
  return message;
}

/** Rethrows `error` while the message is still queued. */
async function handleFailure(
  { context: { socket }, queue }: FlushDependencies,
  message: UnsentMessage,
  error: unknown,
): Promise<void> {
  const errorCode = getErrorBody(error).code;
  if (!socket.connected || UNCOUNTED_ERROR_CODES.includes(errorCode)) throw error;
  // The connection may be half-open. A new handshake proves it before the next attempt counts.
  if (errorCode === 'ack_timeout') socket.disconnect().connect();

  const failureCount = message.failureCount + 1;
  const isFailed = failureCount >= MAX_ATTEMPT_COUNT || FINAL_ERROR_CODES.includes(errorCode);
  const state = isFailed ? 'failed' : 'queued';
  await queue.updateMessage(message, { state, failureCount, errorCode });
  if (!isFailed) throw error;
}

/** Sends one message at a time, which keeps their order. A failed message holds back no other. */
export async function flushQueue(dependencies: FlushDependencies): Promise<void> {
  const { context, queue, onSent } = dependencies;
  while (context.socket.connected) {
    const message = queue.findNextQueued();
    if (!message) return;
    await transmitMessage(dependencies, message).then(onSent, (error: unknown) =>
      handleFailure(dependencies, message, error),
    );
  }
}

/** Resolves once no message is queued, or after `FLUSH_TIMEOUT_MS`. */
export async function waitUntilFlushed(queue: MessageQueue): Promise<void> {
  if (!queue.findNextQueued()) return;
  await new Promise<void>((resolve) => {
    const stopWaiting = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(stopWaiting, FLUSH_TIMEOUT_MS);
    const unsubscribe = queue.state.subscribe(() => {
      if (!queue.findNextQueued()) stopWaiting();
    });
  });
}
