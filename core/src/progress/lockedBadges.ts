import type { IsoDate } from '../common/dates';
import { calculateCurrentStreak, STREAK_BADGE_LEVELS } from '../habits/streaks';
import type { RecordReader } from '../sync/RecordSet';

type StreakLevel = (typeof STREAK_BADGE_LEVELS)[number];

export type LockedBadge =
  | { kind: 'firstWorkout' | 'pb'; streak?: undefined }
  | {
      kind: `streak${StreakLevel}`;
      /** `habitTitle` is null while the member has no active habit. */
      streak: { habitTitle: string | null; dayCount: number; requiredDayCount: number };
    };

/** Returns the level's badge for the active habit that is nearest to it and has not earned it. */
function findLockedStreak(
  records: RecordReader,
  level: StreakLevel,
  today: IsoDate,
): LockedBadge | null {
  const kind = `streak${level}` as const;
  const earnedHabitIds = records
    .list('badges')
    .filter((badge) => badge.kind === kind)
    .map(({ refId }) => refId);
  const [nearest] = records
    .list('habits')
    .filter((habit) => habit.active && !earnedHabitIds.includes(habit.id))
    .map((habit) => ({
      habitTitle: habit.title,
      dayCount: calculateCurrentStreak(records, habit, today, level),
    }))
    .sort((left, right) => right.dayCount - left.dayCount);
  if (!nearest && earnedHabitIds.length > 0) return null;

  // A pause can join two streaks, but only the next check awards the badge.
  const dayCount = Math.min(nearest?.dayCount ?? 0, level - 1);
  return {
    kind,
    streak: { habitTitle: nearest?.habitTitle ?? null, dayCount, requiredDayCount: level },
  };
}

export function listLockedBadges(records: RecordReader, today: IsoDate): LockedBadge[] {
  const earnedKinds = new Set(records.list('badges').map(({ kind }) => kind));
  return [
    ...(['firstWorkout', 'pb'] as const)
      .filter((kind) => !earnedKinds.has(kind))
      .map((kind) => ({ kind })),
    ...STREAK_BADGE_LEVELS.flatMap((level) => findLockedStreak(records, level, today) ?? []),
  ];
}
