import {
  type Message,
  type Receipt,
  type ReceiptKind,
  receiptSchema,
  type SendRequest,
  sendRequestSchema,
  threadReferenceSchema,
  type ThreadStatus,
} from '@core/chat/schemas';

import type { ServerContext } from '../context';
import { getUserRoom, signalResourceChanged } from '../realtime/signals';
import type { ServerSocket } from '../realtime/socketServer';
import { createListenerFactory } from './eventListener';
import { storeMessage } from './storeMessage';
import { storeReceipt } from './storeReceipt';
import { getThread } from './threadQueries';

function listReaderIds({ memberId, coachId }: ThreadStatus, isReadOnly: boolean): string[] {
  return isReadOnly ? [memberId] : [memberId, coachId];
}

/** Emits to this process's sockets first, because the adapter would hold them until its NOTIFY returns. */
function emitMessage(
  socket: ServerSocket,
  rooms: string[],
  event: { message: Message; thread: ThreadStatus },
): void {
  const localSocketIds = rooms.flatMap((room) => [...(socket.nsp.adapter.rooms.get(room) ?? [])]);
  socket.local.to(rooms).emit('message:new', event);
  socket.to(rooms).except(localSocketIds).emit('message:new', event);
}

async function handleMessage(
  context: ServerContext,
  socket: ServerSocket,
  request: SendRequest,
): Promise<{ message: Message }> {
  const { userId } = socket.data.principal;
  const { message, thread, isDuplicate, isReadOnly } = await storeMessage(
    context.database,
    userId,
    request,
  );
  const readerIds = listReaderIds(thread, isReadOnly);
  // The process that stored the original may have stopped before it emitted the message.
  if (isDuplicate) signalResourceChanged(context, readerIds, 'threads');
  else emitMessage(socket, readerIds.map(getUserRoom), { message, thread });
  return { message };
}

async function handleReceipt(
  { database }: ServerContext,
  socket: ServerSocket,
  kind: ReceiptKind,
  receipt: Receipt,
): Promise<{ thread: ThreadStatus }> {
  const { principal } = socket.data;
  const { isReadOnly, ...thread } = await storeReceipt(database, principal, kind, receipt);
  socket.to(listReaderIds(thread, isReadOnly).map(getUserRoom)).emit(`message:${kind}`, { thread });
  return { thread };
}

/** Events go to user rooms. A room per thread would need an eviction when the coach changes. */
export function registerChatEvents(context: ServerContext): void {
  const createListener = createListenerFactory(context);
  context.sockets.on('connection', (socket) => {
    socket.on(
      'message:send',
      createListener(socket, sendRequestSchema, (request) =>
        handleMessage(context, socket, request),
      ),
    );
    for (const kind of ['delivered', 'read'] as const) {
      socket.on(
        `message:${kind}`,
        createListener(socket, receiptSchema, (receipt) =>
          handleReceipt(context, socket, kind, receipt),
        ),
      );
    }
    socket.on(
      'thread:join',
      createListener(socket, threadReferenceSchema, async ({ threadId }) => ({
        thread: await getThread(context.database, socket.data.principal.userId, threadId),
      })),
    );
  });
}
