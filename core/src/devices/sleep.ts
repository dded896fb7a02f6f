import { HOUR_MS, type IsoDate, MINUTE_MS } from '../common/dates';
import type { DailySample } from './samples';

/** A shorter time awake belongs to the same night. */
const MAX_INTERRUPTION_MS = 3 * HOUR_MS;

interface SleepInterval {
  startMs: number;
  endMs: number;
}

/** Joins the intervals of each night. Time that several intervals cover counts once. */
export function mergeSleepIntervals(
  intervals: readonly SleepInterval[],
): { endMs: number; asleepMin: number }[] {
  const sessions: { endMs: number; asleepMin: number }[] = [];
  for (const { startMs, endMs } of [...intervals].sort(
    (left, right) => left.startMs - right.startMs,
  )) {
    const session = sessions.at(-1);
    if (!session || startMs - session.endMs > MAX_INTERRUPTION_MS) {
      sessions.push({ endMs, asleepMin: (endMs - startMs) / MINUTE_MS });
    } else if (endMs > session.endMs) {
      session.asleepMin += (endMs - Math.max(startMs, session.endMs)) / MINUTE_MS;
      session.endMs = endMs;
    }
  }
  return sessions;
}

/** Adds up sessions that do not overlap. `date` is the date of waking. */
export function sumSleepByDate(
  sessions: readonly { date: IsoDate; asleepMin: number }[],
): DailySample[] {
  const minutesByDate = new Map<IsoDate, number>();
  for (const { date, asleepMin } of sessions)
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + asleepMin);
  return [...minutesByDate].map(([date, value]) => ({ type: 'sleep', date, value }));
}
