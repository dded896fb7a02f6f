import * as z from 'zod';

import { createFieldError } from '@core/common/api';
import { recordIdSchema } from '@core/common/fields';
import { photoSharingSchema } from '@core/media/schemas';
import { type ProgressPhoto, progressPhotoSchema } from '@core/progress/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { createNotFoundError, RequestError } from '../http/RequestError';
import { MEMBER_ONLY } from '../http/routeOptions';
import { saveRecords } from '../sync/applyMutations';
import { type MemberTransaction, runMemberTransaction } from '../sync/memberTransaction';
import { readChanges, selectIds } from '../sync/recordQueries';

async function updatePhotoSharing(
  transaction: MemberTransaction,
  photoId: string,
  coachId: string | null,
): Promise<ProgressPhoto> {
  const { database, member } = transaction;
  const [stored] = await readChanges(database, member.id, [selectIds('progressPhotos', [photoId])]);
  if (!stored || stored.record.deletedAt) throw createNotFoundError('photoId', photoId);
  if (coachId !== null && coachId !== member.coachId) {
    const message = "must be the id of the member's current coach";
    throw new RequestError(409, createFieldError('photo_coach_changed', 'coachId', message));
  }
  const [result] = await saveRecords(transaction, 'server', [
    { collection: 'progressPhotos', record: { id: photoId, sharedWithCoach: coachId !== null } },
  ]);
  return progressPhotoSchema.parse(result?.record);
}

export function registerPhotoSharingRoute(app: App, context: ServerContext): void {
  app.put(
    '/progress-photos/:photoId/sharing',
    {
      config: MEMBER_ONLY,
      schema: {
        summary: "Share a progress photo with the caller's coach, or make it private",
        params: z.object({ photoId: recordIdSchema }),
        body: photoSharingSchema,
        response: { 200: z.object({ photo: progressPhotoSchema }) },
      },
    },
    async ({ principal, params, body }) => ({
      photo: await runMemberTransaction(context, principal.userId, (transaction) =>
        updatePhotoSharing(transaction, params.photoId, body.coachId),
      ),
    }),
  );
}
