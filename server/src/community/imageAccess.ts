import type { Queryable } from '../db/database';
import { IS_MODERATOR_SQL, READABLE_POSTS_SQL, runViewerQuery, type Viewer } from './sqlFragments';

const IMAGE_ACCESS_QUERY = {
  name: 'select_post_image_access',
  text: `
    select from ${READABLE_POSTS_SQL} and image_path = $3
    union all
    select from posts join groups on groups.id = group_id
    where image_path = $3 and is_awaiting_review and ${IS_MODERATOR_SQL}`,
};

/** Returns whether `path` is the image of a post that `reader` may read or has to review. */
export async function canReadPostImage(
  database: Queryable,
  reader: Viewer,
  path: string,
): Promise<boolean> {
  if (reader.role !== 'member' && reader.role !== 'coach') return false;
  const rows = await runViewerQuery(database, reader, IMAGE_ACCESS_QUERY, [path]);
  return rows.length > 0;
}
