import { addDays, type IsoDate } from '@core/common/dates';
import type { Edit } from '@core/sync/collections';
import { type CycleEntry, type Intake, INTAKE_ID } from '@core/wellbeing/schemas';
import { updateProfile } from '@server/accounts/profile';
import { checkInReads } from '@server/wellbeing/tables';

import type { SeedMember } from './accounts';
import { getPastTimestamp, getSeededFraction, pushHistory, type Seed } from './Seed';

const UNREAD_CHECK_IN_CLIENT_NAME = 'Camille Laurent';
const PAUSED_CLIENT_NAME = 'Grace Mensah';
const CHECK_IN_TIME = '08:00';

const INTAKES_BY_NAME: Record<string, Partial<Intake>> = {
  'Maya Torres': { injuries: 'My lower back gets stiff after long days at a desk.' },
  'Aisha Khan': { injuries: 'Left knee, from an old running injury.' },
  'Priya Nair': { experience: 'advanced' },
  'Hana Sato': { lifeStage: 'perimenopause' },
  'Sade Okoro': {
    experience: 'beginner',
    equipment: ['bodyweight', 'dumbbell', 'band'],
    availableWeekdays: [2, 4, 6],
    injuries: 'Cleared to train by my doctor. My wrists get sore in planks.',
    lifeStage: 'postpartum',
  },
};

const CHECK_IN_NOTES = [
  'Work was a lot this week. Shorter sessions would help.',
  '',
  'Slept much better, and the weights felt lighter.',
];

const SYMPTOMS_BY_PERIOD_DAY: CycleEntry['symptoms'][] = [
  ['cramps', 'fatigue'],
  ['cramps', 'bloating'],
  ['headache'],
  [],
  [],
];
const PERIOD_START_DAY_OFFSETS = [-91, -64, -35, -7];

function createIntake({ name }: SeedMember): Edit {
  return {
    collection: 'intakes',
    record: {
      id: INTAKE_ID,
      experience: 'intermediate',
      equipment: ['dumbbell', 'barbell', 'kettlebell', 'bench'],
      availableWeekdays: [1, 2, 4, 6],
      ...INTAKES_BY_NAME[name],
    },
  };
}

/** Newest first. Omits the last two days, which leaves the primary member's check-in due. */
function listCheckInDates({ activeDates }: SeedMember): IsoDate[] {
  return activeDates
    .slice(0, -2)
    .filter((_date, index) => index > 0 && index % 7 === 0)
    .reverse();
}

function createCheckIn({ name }: SeedMember, date: IsoDate, weekIndex: number): Edit {
  const getRating = (metric: string, min: number): number =>
    min + Math.floor(getSeededFraction(name, metric, weekIndex) * 3);
  return {
    collection: 'checkIns',
    record: {
      id: date,
      date,
      updatedAt: getPastTimestamp(date, CHECK_IN_TIME),
      energy: getRating('energy', 3),
      sleep: getRating('sleep', 2),
      stress: getRating('stress', 2),
      soreness: getRating('soreness', 1),
      note: CHECK_IN_NOTES[weekIndex] ?? '',
    },
  };
}

function createCycleEntries(today: IsoDate): Edit[] {
  return PERIOD_START_DAY_OFFSETS.flatMap((dayOffset) =>
    SYMPTOMS_BY_PERIOD_DAY.map((symptoms, dayIndex): Edit => {
      const date = addDays(today, dayOffset + dayIndex);
      return {
        collection: 'cycleEntries',
        record: { id: date, date, isPeriodDay: true, symptoms },
      };
    }),
  );
}

function createHolidayPause(today: IsoDate): Edit {
  return {
    collection: 'pauses',
    record: { id: 'holiday', startDate: today, endDate: addDays(today, 8), reason: 'holiday' },
  };
}

async function seedClient(seed: Seed, client: SeedMember): Promise<void> {
  const checkIns = listCheckInDates(client).map((date, index) =>
    createCheckIn(client, date, index),
  );
  const pauses = client.name === PAUSED_CLIENT_NAME ? [createHolidayPause(seed.today)] : [];
  await pushHistory(seed, client.id, [createIntake(client), ...checkIns, ...pauses]);

  const checkInUpdatedAt = checkIns[0]?.record.updatedAt;
  if (!checkInUpdatedAt || client.name === UNREAD_CHECK_IN_CLIENT_NAME) return;
  await seed.context.database
    .insert(checkInReads)
    .values({ memberId: client.id, coachId: seed.coach.id, checkInUpdatedAt });
}

export async function seedWellbeing(seed: Seed): Promise<void> {
  const { context, clients, primaryMember, today } = seed;
  await Promise.all(clients.map((client) => seedClient(seed, client)));
  await updateProfile(context, primaryMember.id, { isCycleLogEnabled: true });
  await pushHistory(seed, primaryMember.id, createCycleEntries(today));
}
