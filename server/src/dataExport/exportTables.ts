import { asc, eq, sql } from 'drizzle-orm';

import { COLLECTION_NAMES } from '@core/sync/collections';

import { getUser } from '../accounts/users';
import { chatMessages, chatThreads } from '../chat/tables';
import { readCommunityExport } from '../community/exportContent';
import type { Database } from '../db/database';
import { listRecords } from '../sync/recordQueries';

interface ExportTable {
  name: string;
  rows: object[];
}

function listMessages(database: Database, memberId: string): Promise<object[]> {
  const { threadId, senderId, sequence, sentAt, text, imagePath, workoutLogId } = chatMessages;
  return database
    .select({
      threadId,
      sentAt,
      sender: sql`case when ${senderId} = ${chatThreads.memberId} then 'member' else 'coach' end`,
      text,
      imagePath,
      workoutLogId,
    })
    .from(chatMessages)
    .innerJoin(chatThreads, eq(chatThreads.id, threadId))
    .where(eq(chatThreads.memberId, memberId))
    .orderBy(asc(chatThreads.createdAt), asc(sequence));
}

/** One row per set, because a spreadsheet cannot chart the nested sets of a workout log. */
async function listWorkoutSets(database: Database, memberId: string): Promise<object[]> {
  const logs = await listRecords(database, memberId, 'workoutLogs');
  return logs.flatMap(({ id, date, sets }) =>
    sets.map(({ exerciseId, reps, loadKg, durationSec = null }) => ({
      workoutLogId: id,
      date,
      exerciseId,
      reps,
      loadKg,
      durationSec,
    })),
  );
}

export async function* readExportTables(
  database: Database,
  memberId: string,
): AsyncGenerator<ExportTable> {
  yield { name: 'profile', rows: [await getUser(database, memberId)] };
  for (const name of COLLECTION_NAMES)
    yield { name, rows: await listRecords(database, memberId, name) };
  yield { name: 'workoutSets', rows: await listWorkoutSets(database, memberId) };
  yield { name: 'messages', rows: await listMessages(database, memberId) };
  for (const [name, rows] of Object.entries(await readCommunityExport(database, memberId)))
    yield { name, rows };
}
