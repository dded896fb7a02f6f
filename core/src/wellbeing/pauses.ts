import { addDays, compareStrings, type IsoDate } from '../common/dates';
import type { RecordPatch } from '../sync/collections';
import type { Pause } from './schemas';

export type PausePeriod = Pick<Pause, 'startDate' | 'endDate'>;

function endsOnOrAfter({ endDate }: PausePeriod, date: IsoDate): boolean {
  return endDate === null || endDate >= date;
}

export function findPauseOn<Period extends PausePeriod>(
  pauses: readonly Period[],
  date: IsoDate,
): Period | undefined {
  return pauses.find((pause) => pause.startDate <= date && endsOnOrAfter(pause, date));
}

export function isPausedOn(pauses: readonly PausePeriod[], date: IsoDate): boolean {
  return findPauseOn(pauses, date) !== undefined;
}

/** Returns the pause that covers `today`, or else the next one to start. */
export function findUnfinishedPause<Period extends PausePeriod>(
  pauses: readonly Period[],
  today: IsoDate,
): Period | undefined {
  return pauses
    .filter((pause) => endsOnOrAfter(pause, today))
    .sort((left, right) => compareStrings(left.startDate, right.startDate))[0];
}

/** Makes `today` an unpaused day. A pause that covers no earlier day is deleted. */
export function createResumePatch(
  pause: Pause,
  today: IsoDate,
  nowMs: number,
): RecordPatch<'pauses'> {
  return pause.startDate < today
    ? { id: pause.id, endDate: addDays(today, -1) }
    : { id: pause.id, deletedAt: new Date(nowMs).toISOString() };
}
