import type { IsoDate } from '../common/dates';
import type { Pause } from './schemas';

export function findPauseOn(pauses: readonly Pause[], date: IsoDate): Pause | undefined {
  return pauses.find(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
  );
}

export function isPausedOn(pauses: readonly Pause[], date: IsoDate): boolean {
  return findPauseOn(pauses, date) !== undefined;
}
