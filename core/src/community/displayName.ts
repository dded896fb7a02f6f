import { getFirstName, getInitials } from '../accounts/profile';
import type { Role } from '../accounts/schemas';

/** Returns a member's first name and last initial, or a coach's full name. */
export function getDisplayName(name: string, role: Role): string {
  if (role !== 'member') return name;
  const lastName = name.split(/\s+/).slice(1).at(-1);
  return lastName ? `${getFirstName(name)} ${getInitials(lastName)}.` : name;
}
