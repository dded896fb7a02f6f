import { randomUUID } from 'node:crypto';

import { addDays, type IsoDate, MINUTE_MS } from '@core/common/dates';
import type { MealContent } from '@core/food/meals';
import type { Nutrients } from '@core/food/nutrients';
import { MEAL_SLOTS, type MealSlot } from '@core/food/schemas';
import type { Edit } from '@core/sync/collections';
import { getImportId } from '@core/sync/recordFields';

import { insertRecords } from '../testing/testUsers';
import type { SeedMember } from './accounts';
import { FLAT_WHITE, SAMPLE_MEALS } from './sampleMeals';
import { getPastTimestamp, getSeededFraction, pushHistory, type Seed } from './Seed';

const OTHER_CLIENT_DAY_COUNT = 12;
const SLOT_TIMES: Record<MealSlot, string> = {
  breakfast: '07:40',
  lunch: '12:45',
  dinner: '19:15',
  snack: '16:00',
};
const INITIAL_TARGET = { kcal: 2000, proteinG: 110, carbsG: 235, fatG: 68 };
const REVISED_TARGET = { kcal: 1900, proteinG: 120, carbsG: 210, fatG: 65 };

function createSlotEdits(
  date: IsoDate,
  slot: MealSlot,
  meals: readonly MealContent[] = [],
): Edit[] {
  const loggedAtMs = Date.parse(getPastTimestamp(date, SLOT_TIMES[slot])) - MINUTE_MS;
  return meals.map((meal, index) => ({
    collection: 'mealEntries',
    record: {
      id: randomUUID(),
      date,
      slot,
      ...meal,
      createdAt: new Date(loggedAtMs + index).toISOString(),
    },
  }));
}

function createDayEdits(
  { name, completionRate }: SeedMember,
  date: IsoDate,
  today: IsoDate,
): Edit[] {
  const slots = date === today ? MEAL_SLOTS.slice(0, 2) : MEAL_SLOTS;
  if (getSeededFraction(name, date, 'food') >= completionRate) return [];
  return slots.flatMap((slot) => {
    const alternatives = SAMPLE_MEALS[slot];
    const index = Math.floor(getSeededFraction(name, date, slot) * alternatives.length);
    return createSlotEdits(date, slot, alternatives[index]);
  });
}

/** She logs every day. Today has a fixed breakfast and lunch, and one imported entry. */
function createPrimaryMemberEdits(member: SeedMember, today: IsoDate): Edit[] {
  const origin = { source: 'import', provider: 'healthHub', externalId: 'seed-coffee' } as const;
  const importedMeal = {
    ...FLAT_WHITE,
    ...origin,
    id: getImportId(origin.provider, origin.externalId),
    createdAt: getPastTimestamp(today, '09:00'),
  };
  return [
    ...member.activeDates
      .slice(0, -1)
      .flatMap((date) => createDayEdits({ ...member, completionRate: 1 }, date, today)),
    ...createSlotEdits(today, 'breakfast', SAMPLE_MEALS.breakfast[0]),
    { collection: 'mealEntries', record: { ...importedMeal, date: today, slot: 'breakfast' } },
    ...createSlotEdits(today, 'lunch', SAMPLE_MEALS.lunch[0]),
  ];
}

function createTargetEdit(effectiveFrom: IsoDate, target: Nutrients): Edit {
  return { collection: 'nutritionTargets', record: { id: randomUUID(), effectiveFrom, ...target } };
}

export async function seedFood(seed: Seed): Promise<void> {
  const { clients, primaryMember, today } = seed;
  for (const client of clients.filter(({ planState }) => planState !== 'none')) {
    const edits =
      client === primaryMember
        ? createPrimaryMemberEdits(client, today)
        : client.activeDates
            .slice(-OTHER_CLIENT_DAY_COUNT)
            .flatMap((date) => createDayEdits(client, date, today));
    await pushHistory(seed, client.id, edits);
    await insertRecords(seed, client.id, [
      createTargetEdit(addDays(today, -client.historyDayCount), INITIAL_TARGET),
    ]);
  }
  await insertRecords(seed, primaryMember.id, [
    createTargetEdit(addDays(today, -21), REVISED_TARGET),
  ]);
}
