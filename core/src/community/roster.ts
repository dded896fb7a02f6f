import type { PublicProfile } from './schemas';

export interface RosterEntry {
  id: string;
  name: string;
  isClient: boolean;
  isInGroup: boolean;
}

/** Lists a coach's clients by name, followed by the group's other members. */
export function buildRoster(
  clients: readonly { id: string; name: string }[],
  groupMembers: readonly PublicProfile[],
): RosterEntry[] {
  const clientIds = new Set(clients.map(({ id }) => id));
  const groupMemberIds = new Set(groupMembers.map(({ id }) => id));
  const clientEntries = clients
    .map(({ id, name }) => ({ id, name, isClient: true, isInGroup: groupMemberIds.has(id) }))
    .sort((left, right) => left.name.localeCompare(right.name));
  const otherEntries = groupMembers
    .filter(({ id }) => !clientIds.has(id))
    .map(({ id, displayName }) => ({ id, name: displayName, isClient: false, isInGroup: true }));
  return [...clientEntries, ...otherEntries];
}
