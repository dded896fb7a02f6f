import type { Message, SendRequest, Thread, ThreadStatus } from '@core/chat/schemas';

import { type Database, getConstraintViolation } from '../db/database';
import { RequestError } from '../http/RequestError';
import { convertMessageRow, type MessageRow } from './messageRows';
import {
  ACCESSIBLE_THREADS_SQL,
  buildMessageSql,
  buildWorkoutSql,
  IS_READ_ONLY_SQL,
  THREAD_STATUS_SQL,
} from './sqlFragments';
import { CLIENT_ID_CONSTRAINT } from './tables';
import { findSentMessage, getThread } from './threadQueries';

interface StoredMessage {
  message: Message;
  thread: ThreadStatus;
  /** True when an earlier request with the same `clientId` stored the message. */
  isDuplicate: boolean;
  isReadOnly: boolean;
}

const HAS_VALID_ATTACHMENTS_SQL = `
  ($5::text is null or exists (
    select from media_files where owner_id = $1 and path = $5 and purpose = 'chat'))
  and ($6::text is null or ${buildWorkoutSql('threads.member_id', '$6')} is not null)`;

/** The update locks the thread's row, so that sequences commit in order and without gaps. */
function buildInsertSql(attachmentCondition: string): string {
  return `
    with thread as (
      update chat_threads threads set
        version = version + 1,
        last_sequence = last_sequence + 1,
        last_message_at = clock_timestamp(),
        last_sender_id = $1,
        unread_member = unread_member + (coach_id = $1)::int,
        unread_coach = unread_coach + (member_id = $1)::int
      where id = (
          select threads.id from ${ACCESSIBLE_THREADS_SQL}
            and threads.id = $2 and not ${IS_READ_ONLY_SQL})
        and ${attachmentCondition}
      returning *
    ), messages as (
      insert into chat_messages
        (thread_id, sequence, sent_at, sender_id, client_id, text, image_path, workout_log_id)
      select id, last_sequence, last_message_at, $1, $3, $4, $5, $6 from thread
      returning *
    )
    select ${THREAD_STATUS_SQL}, to_json(message) as message
    from thread threads,
      lateral (select ${buildMessageSql('threads.member_id')} from messages) message`;
}

// PostgreSQL would plan a single statement again for each message without attachments.
const TEXT_INSERT_QUERY = { name: 'insert_text_message', text: buildInsertSql('true') };
const ATTACHMENT_INSERT_QUERY = {
  name: 'insert_attachment_message',
  text: buildInsertSql(HAS_VALID_ATTACHMENTS_SQL),
};

/** Returns null when the request is refused or its `clientId` is already stored. */
async function insertMessage(
  database: Database,
  senderId: string,
  { threadId, clientId, text, imagePath, workoutLogId }: SendRequest,
): Promise<StoredMessage | null> {
  try {
    const { rows } = await database.$client.query<ThreadStatus & { message: MessageRow }>({
      ...(imagePath || workoutLogId ? ATTACHMENT_INSERT_QUERY : TEXT_INSERT_QUERY),
      values: [senderId, threadId, clientId, text || null, imagePath, workoutLogId],
    });
    if (!rows[0]) return null;
    const { message, ...thread } = rows[0];
    return {
      message: convertMessageRow(message, thread),
      thread,
      isDuplicate: false,
      isReadOnly: false,
    };
  } catch (error) {
    if (getConstraintViolation(error)?.constraint === CLIENT_ID_CONSTRAINT) return null;
    throw error;
  }
}

function createRefusalError({ id, isReadOnly }: Thread): RequestError {
  return isReadOnly
    ? new RequestError(403, {
        code: 'thread_read_only',
        message: `threadId ${id} is read-only, because its coach is no longer assigned`,
      })
    : new RequestError(400, {
        code: 'invalid_attachment',
        message:
          "imagePath must be the sender's upload with purpose chat, and workoutLogId a log of the thread's member",
      });
}

/** A new message takes one statement. Only a duplicate or a refusal needs more. */
export async function storeMessage(
  database: Database,
  senderId: string,
  request: SendRequest,
): Promise<StoredMessage> {
  const insertedMessage = await insertMessage(database, senderId, request);
  if (insertedMessage) return insertedMessage;

  const thread = await getThread(database, senderId, request.threadId);
  const message = await findSentMessage(database, senderId, thread, request.clientId);
  if (!message) throw createRefusalError(thread);
  return { message, thread, isDuplicate: true, isReadOnly: thread.isReadOnly };
}
