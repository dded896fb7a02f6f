import { randomUUID } from 'node:crypto';

import { countDaysBetween, getIsoWeekday, type IsoDate } from '@core/common/dates';
import { getHabitCheckId, type Habit } from '@core/habits/schemas';
import type { Edit } from '@core/sync/collections';

import type { SeedMember } from './accounts';
import { getSeededFraction, pushHistory, type Seed } from './Seed';

interface HabitTemplate extends Pick<Habit, 'title' | 'schedule' | 'reminderTime'> {
  /** The unchecked days, counted back from today. Without it, the persona's rate decides. */
  missedDayOffsets?: number[];
}

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const WATER_HABIT = { title: 'Drink 2 litres of water', schedule: EVERY_DAY, reminderTime: null };

const PRIMARY_MEMBER_HABITS: HabitTemplate[] = [
  { ...WATER_HABIT, missedDayOffsets: [12, 13, 32, 40, 41, 55, 63, 70, 78, 84] },
  {
    title: 'Ten-minute stretch',
    schedule: EVERY_DAY,
    reminderTime: '20:30',
    // No earlier streak reaches 7 days, so today's check earns the badge.
    missedDayOffsets: [0, 7, 11, 12, 18, 23, 29, 30, 36, 41, 47, 53, 58, 64, 70, 75, 81, 87],
  },
];

const CLIENT_HABITS: HabitTemplate[] = [
  WATER_HABIT,
  { title: 'Walk at lunchtime', schedule: [1, 2, 3, 4, 5], reminderTime: '12:30' },
  { title: 'Protein at breakfast', schedule: EVERY_DAY, reminderTime: null },
];

function createHabitEdits(
  member: SeedMember,
  { missedDayOffsets, ...fields }: HabitTemplate,
  today: IsoDate,
): Edit[] {
  const habitId = randomUUID();
  const scheduleVersions = [
    { effectiveFrom: member.activeDates[0] ?? today, weekdays: fields.schedule },
  ];
  const checks = member.activeDates
    .filter((date) => fields.schedule.includes(getIsoWeekday(date)))
    .filter((date) =>
      missedDayOffsets
        ? !missedDayOffsets.includes(countDaysBetween(date, today))
        : getSeededFraction(member.name, fields.title, countDaysBetween(date, today)) <
          member.completionRate,
    )
    .map((date): Edit => ({
      collection: 'habitChecks',
      record: { id: getHabitCheckId(habitId, date), habitId, date, done: true },
    }));
  return [
    { collection: 'habits', record: { id: habitId, ...fields, scheduleVersions } },
    ...checks,
  ];
}

function listHabitTemplates({ primaryMember }: Seed, member: SeedMember): HabitTemplate[] {
  if (member.id === primaryMember.id) return PRIMARY_MEMBER_HABITS;
  const omittedIndex = member.historyDayCount % CLIENT_HABITS.length;
  return CLIENT_HABITS.filter((_habit, index) => index !== omittedIndex);
}

export async function seedHabits(seed: Seed): Promise<void> {
  for (const member of seed.clients.filter(({ planState }) => planState !== 'none')) {
    const edits = listHabitTemplates(seed, member).flatMap((template) =>
      createHabitEdits(member, template, seed.today),
    );
    await pushHistory(seed, member.id, edits);
  }
}
