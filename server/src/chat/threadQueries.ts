import {
  type Message,
  MESSAGE_PAGE_SIZE,
  type Thread,
  type ThreadStatus,
  type WorkoutSummary,
} from '@core/chat/schemas';
import { summarizeWorkout } from '@core/chat/summarizeWorkout';
import type { ListResponse } from '@core/common/api';

import { authorizeSession, type UncheckedSession } from '../accounts/principal';
import { createSessionQuery } from '../accounts/sessionQuery';
import { MAX_INTEGER } from '../db/columns';
import type { Database, Queryable } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { convertMessageRow, type MessageRow } from './messageRows';
import {
  ACCESSIBLE_THREADS_SQL,
  buildAccessibleThreadsSql,
  buildMessageSql,
  buildWorkoutSql,
  IS_READ_ONLY_SQL,
  THREAD_STATUS_SQL,
} from './sqlFragments';

type ThreadRow = Omit<Thread, 'lastMessage'> & { lastMessage: MessageRow | null };

/** Only the first row of a page has `thread`. */
type PageRow = MessageRow & { thread: ThreadStatus | null };

const THREAD_MESSAGES_SQL = `
  select ${buildMessageSql('threads.member_id')}
  from chat_messages messages where thread_id = threads.id`;

const THREADS_SQL = `
  select ${THREAD_STATUS_SQL}, members.name as "memberName", coaches.name as "coachName",
    ${IS_READ_ONLY_SQL} as "isReadOnly",
    (select to_json(message) from (${THREAD_MESSAGES_SQL} and sequence = last_sequence) message)
      as "lastMessage"
  from ${ACCESSIBLE_THREADS_SQL}`;

const THREAD_LIST_QUERY = {
  name: 'list_chat_threads',
  text: `${THREADS_SQL} order by "isReadOnly", last_message_at desc nulls last, members.name`,
};

const THREAD_QUERY = { name: 'select_chat_thread', text: `${THREADS_SQL} and threads.id = $2` };

/** Sequences have no gaps, so a page is a range, and no plan sorts the whole thread. */
const selectMessagePage = createSessionQuery<PageRow>(
  'list_chat_messages',
  `select page.*, case when sequence = newest_sequence then to_json(threads) end as thread
  from (
    select ${THREAD_STATUS_SQL}, least($4 - 1, last_sequence) as newest_sequence
    from ${buildAccessibleThreadsSql('principal."userId"')} and threads.id = $3 limit 1
  ) threads, lateral (
    select ${buildMessageSql('threads."memberId"')} from chat_messages messages
    where thread_id = threads.id
      and sequence <= newest_sequence and sequence > newest_sequence - ${MESSAGE_PAGE_SIZE}
    order by sequence desc
  ) page`,
);

const SENT_MESSAGE_QUERY = {
  name: 'select_sent_chat_message',
  text: `
    select (
      select to_json(message)
      from (${THREAD_MESSAGES_SQL} and sender_id = $1 and client_id = $3) message
    ) as message
    from chat_threads threads where threads.id = $2`,
};

const WORKOUT_QUERY = {
  name: 'select_chat_workout',
  text: `
    select ${buildWorkoutSql('threads.member_id', '$3')} as workout
    from ${ACCESSIBLE_THREADS_SQL} and threads.id = $2`,
};

function convertThreadRow(row: ThreadRow): Thread {
  return { ...row, lastMessage: row.lastMessage && convertMessageRow(row.lastMessage, row) };
}

/** Orders writable threads first, then by the latest message. */
export async function listThreads(database: Queryable, userId: string): Promise<Thread[]> {
  const { rows } = await database.$client.query<ThreadRow>({
    ...THREAD_LIST_QUERY,
    values: [userId],
  });
  return rows.map(convertThreadRow);
}

/** Reports an inaccessible thread as not found, so that ids cannot be probed. */
export async function getThread(
  database: Queryable,
  userId: string,
  threadId: string,
): Promise<Thread> {
  const { rows } = await database.$client.query<ThreadRow>({
    ...THREAD_QUERY,
    values: [userId, threadId],
  });
  if (!rows[0]) throw createNotFoundError('threadId', threadId);
  return convertThreadRow(rows[0]);
}

async function authorizeThreadAccess(
  database: Database,
  session: UncheckedSession,
  threadId: string,
): Promise<Thread> {
  const { userId } = await authorizeSession(database, session);
  return getThread(database, userId, threadId);
}

/** Returns one page of the messages before `beforeSequence`, newest first. */
export async function listMessages(
  database: Database,
  session: UncheckedSession,
  threadId: string,
  beforeSequence = MAX_INTEGER,
): Promise<ListResponse<Message>> {
  const rows = await selectMessagePage(database, session, [threadId, beforeSequence]);
  const thread = rows[0]?.thread ?? (await authorizeThreadAccess(database, session, threadId));
  const items = rows.map((row) => convertMessageRow(row, thread));
  const oldestSequence = items.at(-1)?.sequence ?? 1;
  return { items, nextCursor: oldestSequence > 1 ? String(oldestSequence) : undefined };
}

export async function findSentMessage(
  database: Queryable,
  senderId: string,
  thread: ThreadStatus,
  clientId: string,
): Promise<Message | null> {
  const { rows } = await database.$client.query<{ message: MessageRow | null }>({
    ...SENT_MESSAGE_QUERY,
    values: [senderId, thread.id, clientId],
  });
  return rows[0]?.message ? convertMessageRow(rows[0].message, thread) : null;
}

export async function getWorkoutSummary(
  database: Queryable,
  userId: string,
  threadId: string,
  workoutLogId: string,
): Promise<WorkoutSummary> {
  const { rows } = await database.$client.query<Pick<MessageRow, 'workout'>>({
    ...WORKOUT_QUERY,
    values: [userId, threadId, workoutLogId],
  });
  if (!rows[0]?.workout) throw createNotFoundError('workoutLogId', workoutLogId);
  return summarizeWorkout(rows[0].workout);
}
