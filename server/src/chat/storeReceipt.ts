import type { ChatRole, Receipt, ReceiptKind, ThreadStatus } from '@core/chat/schemas';

import type { Principal } from '../accounts/principal';
import type { Queryable } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { ACCESSIBLE_THREADS_SQL, IS_READ_ONLY_SQL, THREAD_STATUS_SQL } from './sqlFragments';

type ReceiptResult = ThreadStatus & { isReadOnly: boolean };

/** Subtracts from the unread count, because a recount would miss a message that commits meanwhile. */
function buildReadAssignments(role: ChatRole): string {
  return `,
    ${role}_read_sequence = greatest(${role}_read_sequence, receipt.sequence),
    unread_${role} = unread_${role} - (
      select count(*) from chat_messages messages
      where thread_id = threads.id and sender_id <> $1
        and messages.sequence > ${role}_read_sequence and messages.sequence <= receipt.sequence)`;
}

function buildReceiptSql(role: ChatRole, kind: ReceiptKind): string {
  return `
    update chat_threads threads set
      version = version + 1,
      ${role}_delivered_sequence = greatest(${role}_delivered_sequence, receipt.sequence)
      ${kind === 'read' ? buildReadAssignments(role) : ''}
    from (
      select threads.id, least($3::int, last_sequence) as sequence,
        ${IS_READ_ONLY_SQL} as "isReadOnly"
      from ${ACCESSIBLE_THREADS_SQL} and threads.id = $2
    ) receipt
    where threads.id = receipt.id
    returning ${THREAD_STATUS_SQL}, "isReadOnly"`;
}

/** A read receipt implies delivery. A receipt behind the stored one moves nothing backward. */
export async function storeReceipt(
  database: Queryable,
  reader: Pick<Principal, 'userId' | 'role'>,
  kind: ReceiptKind,
  { threadId, sequence }: Receipt,
): Promise<ReceiptResult> {
  const role = reader.role === 'member' ? 'member' : 'coach';
  const { rows } = await database.$client.query<ReceiptResult>({
    name: `store_${role}_${kind}_receipt`,
    text: buildReceiptSql(role, kind),
    values: [reader.userId, threadId, sequence],
  });
  if (!rows[0]) throw createNotFoundError('threadId', threadId);
  return rows[0];
}
