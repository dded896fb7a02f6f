import type { IsoDate } from '../common/dates';
import { sumValues } from '../common/numbers';
import type { User } from './schemas';

export const MIN_AGE_YEARS = 18;

function calculateAge(birthDate: IsoDate, today: IsoDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

export function isAdult(birthDate: IsoDate, today: IsoDate): boolean {
  return calculateAge(birthDate, today) >= MIN_AGE_YEARS;
}

export function requiresOnboarding({ role, name, birthDate }: User): boolean {
  return role === 'member' && (name === '' || birthDate === null);
}

export function getFirstName(name: string): string {
  return name.split(/\s+/)[0] ?? '';
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : '';
  return `${initials[0]}${lastInitial}`.toUpperCase();
}

const AVATAR_TONES = ['training', 'nutrition', 'habit', 'body'] as const;

/** Uses only the first name, because the community abbreviates the rest. */
export function getAvatarTone(name: string): (typeof AVATAR_TONES)[number] {
  const checksum = sumValues([...getFirstName(name)].map((character) => character.charCodeAt(0)));
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? AVATAR_TONES[0];
}
