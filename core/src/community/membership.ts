import type { Group } from './schemas';

/** True from when a coach adds a client to a closed group until the client accepts the rules. */
export function isInvited({ open, isJoined, isModerator }: Group): boolean {
  return !open && !isJoined && !isModerator;
}
