import type { ModerationItem } from '@core/community/schemas';

import type { Queryable } from '../db/database';
import {
  applyDisplayName,
  buildContentFieldsSql,
  IS_MODERATOR_SQL,
  runViewerQuery,
  type Viewer,
} from './sqlFragments';

/** Further items enter the response as these are reviewed. */
const MAX_ITEM_COUNT = 200;

const MODERATION_QUEUE_QUERY = {
  name: 'list_moderation_items',
  text: `
    with items as (
      select 'post' as type, id, author_id, text, status, created_at, group_id, image_path,
        null as parent_text
      from posts where is_awaiting_review
      union all
      select 'comment', comments.id, comments.author_id, comments.text, comments.status,
        comments.created_at, group_id, null, posts.text
      from comments
      join posts on posts.id = post_id
      join users post_authors on post_authors.id = posts.author_id
      where comments.is_awaiting_review and post_authors.deleted_at is null
    )
    select ${buildContentFieldsSql('items')}, type, image_path as "imagePath",
      parent_text as "parentText", groups.id as "groupId", groups.name as "groupName", reports.*
    from items
    join users authors on authors.id = author_id
    join groups on groups.id = group_id
    cross join lateral (
      select count(*)::int as "reportCount",
        coalesce(array_agg(reason order by reason) filter (where reason is not null), '{}') as reasons
      from content_reports join users reporters on reporters.id = reporter_id
      where (post_id = items.id or comment_id = items.id)
        and resolved_at is null and reporters.deleted_at is null
    ) reports
    where authors.deleted_at is null and ${IS_MODERATOR_SQL}
    order by "reportCount" desc, items.created_at limit ${MAX_ITEM_COUNT}`,
};

/** Lists the reported posts and comments that `moderator` can review, the most reported first. */
export async function listModerationItems(
  database: Queryable,
  moderator: Viewer,
): Promise<ModerationItem[]> {
  const rows = await runViewerQuery<ModerationItem>(database, moderator, MODERATION_QUEUE_QUERY);
  return rows.map(applyDisplayName);
}
