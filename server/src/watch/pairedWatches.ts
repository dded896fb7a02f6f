import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { type PairedWatch, WATCHES_RESOURCE } from '@core/watch/pairing';

import { endSessions } from '../accounts/sessions';
import { sessions } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { signalResourceChanged } from '../realtime/signals';

export function listPairedWatches(database: Queryable, userId: string): Promise<PairedWatch[]> {
  return database
    .select({
      id: sessions.id,
      name: sql<string>`${sessions.watchName}`,
      pairedAt: sessions.createdAt,
    })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), isNotNull(sessions.watchName)))
    .orderBy(desc(sessions.createdAt));
}

export async function removePairedWatch(
  context: ServerContext,
  userId: string,
  watchId: string,
): Promise<void> {
  const watches = await listPairedWatches(context.database, userId);
  if (!watches.some(({ id }) => id === watchId)) throw createNotFoundError('watchId', watchId);
  await endSessions(context, { userId, sessionId: watchId });
  signalResourceChanged(context, [userId], WATCHES_RESOURCE);
}
