import type { MediaPurpose } from '@core/media/schemas';

import type { Principal } from '../accounts/principal';
import { canReadChatImage } from '../chat/imageAccess';
import { canReadPostImage } from '../community/imageAccess';
import type { Queryable } from '../db/database';
import { createNotFoundError } from '../http/RequestError';

export type MediaReader = Pick<Principal, 'userId' | 'role'>;

interface Upload {
  path: string;
  ownerId: string;
  ownerCoachId: string | null;
  purpose: MediaPurpose;
  /** True if records reference the upload and all of them are tombstones. */
  isDeleted: boolean;
  isVisibleToCoach: boolean;
}

/** Only records of the upload's own purpose count, so a meal cannot expose a progress photo. */
const UPLOADS_SQL = `
  select path, owner_id as "ownerId", coach_id as "ownerCoachId", purpose, visibility.*
  from media_files join users on users.id = owner_id, lateral (
    select coalesce(bool_and(is_deleted), false) as "isDeleted",
      coalesce(bool_or(is_shared and not is_deleted), false) as "isVisibleToCoach"
    from (
      select deleted_at is not null as is_deleted, shared_with_coach as is_shared
      from progress_photos
      where purpose = 'progress' and member_id = owner_id and storage_path = path
      union all
      select deleted_at is not null, true from meal_entries
      where purpose = 'meal' and member_id = owner_id and photo_url = path
    ) records
  ) visibility
  where purged_at is null and users.deleted_at is null`;

const UPLOAD_QUERY = { name: 'select_upload', text: `${UPLOADS_SQL} and path = $1` };

async function canReadUpload(
  database: Queryable,
  reader: MediaReader,
  upload: Upload,
): Promise<boolean> {
  if (reader.userId === upload.ownerId) return !upload.isDeleted;
  switch (upload.purpose) {
    case 'progress':
    case 'meal':
      return reader.userId === upload.ownerCoachId && upload.isVisibleToCoach;
    case 'chat':
      return canReadChatImage(database, reader, upload.path);
    case 'post':
      return canReadPostImage(database, reader, upload.path);
  }
}

/** Reports an upload that `reader` may not see as not found, so that paths cannot be probed. */
export async function getReadableUpload(
  database: Queryable,
  reader: MediaReader,
  path: string,
): Promise<Upload> {
  const { rows } = await database.$client.query<Upload>({ ...UPLOAD_QUERY, values: [path] });
  const [upload] = rows;
  if (upload && (await canReadUpload(database, reader, upload))) return upload;
  throw createNotFoundError('path', path);
}

/** Omits the uploads of deleted records, whose files stay for a grace period. */
export async function listOwnUploads(database: Queryable, ownerId: string): Promise<Upload[]> {
  const { rows } = await database.$client.query<Upload>(`${UPLOADS_SQL} and owner_id = $1`, [
    ownerId,
  ]);
  return rows.filter(({ isDeleted }) => !isDeleted);
}
