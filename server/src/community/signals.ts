import { eq } from 'drizzle-orm';

import { COMMUNITY_RESOURCE } from '@core/community/schemas';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { signalResourceChanged } from '../realtime/signals';
import { memberships } from './tables';

/** Refreshes the moderation queue in the coaches' open apps. */
export async function signalCoaches(context: ServerContext): Promise<void> {
  const coaches = await context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.role, 'coach'));
  const coachIds = coaches.map(({ id }) => id);
  signalResourceChanged(context, coachIds, COMMUNITY_RESOURCE);
}

/** Makes the open apps of a group's members and moderators drop or restore a post or comment. */
export async function signalVisibilityChanged(
  context: ServerContext,
  groupId: string,
): Promise<void> {
  const members = await context.database
    .select({ id: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, groupId));
  const memberIds = members.map(({ id }) => id);
  signalResourceChanged(context, memberIds, COMMUNITY_RESOURCE);
  await signalCoaches(context);
}
