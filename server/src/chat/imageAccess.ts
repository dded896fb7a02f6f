import type { Principal } from '../accounts/principal';
import type { Queryable } from '../db/database';
import { ACCESSIBLE_THREADS_SQL } from './sqlFragments';

const IMAGE_ACCESS_QUERY = {
  name: 'select_chat_image_access',
  text: `
    select from ${ACCESSIBLE_THREADS_SQL}
      and threads.id in (select thread_id from chat_messages where image_path = $2)`,
};

/** Returns whether `path` is the image of a message in a thread that `reader` may read. */
export async function canReadChatImage(
  database: Queryable,
  reader: Pick<Principal, 'userId' | 'role'>,
  path: string,
): Promise<boolean> {
  const { rows } = await database.$client.query({
    ...IMAGE_ACCESS_QUERY,
    values: [reader.userId, path],
  });
  return rows.length > 0;
}
