import { randomUUID } from 'node:crypto';

import { addDays } from '@core/common/dates';
import { roundToDecimals } from '@core/common/numbers';
import { QUANTITIES, toDisplayValue, toStoredValue } from '@core/common/quantities';
import type { Goal, Measurement } from '@core/progress/schemas';
import type { Edit } from '@core/sync/collections';

import type { SeedMember } from './accounts';
import { getSeededFraction, pushHistory, type Seed } from './Seed';

interface WeightRange {
  startKg: number;
  endKg: number;
}

const WEIGH_IN_PROBABILITY = 0.55;
const TAPE_INTERVAL_DAYS = 14;

function createBodyValues(weightKg: number): Partial<Measurement> {
  return {
    bodyFatPct: roundToDecimals(weightKg * 0.6 - 11, 1),
    waistCm: roundToDecimals(weightKg * 1.1 + 4, 1),
    hipsCm: roundToDecimals(weightKg * 0.7 + 54, 1),
    chestCm: roundToDecimals(weightKg * 0.4 + 66, 1),
  };
}

/** Returns noisy weigh-ins that start and end exactly on the given weights. */
function createMeasurements(
  { name, activeDates }: SeedMember,
  { startKg, endKg }: WeightRange,
): Edit[] {
  const lastIndex = activeDates.length - 1;
  return activeDates.flatMap((date, index): Edit[] => {
    const isEndpoint = index === 0 || index === lastIndex;
    const isTapeDay = index % TAPE_INTERVAL_DAYS === 2;
    if (
      !isEndpoint &&
      !isTapeDay &&
      getSeededFraction(name, 'weighIn', index) > WEIGH_IN_PROBABILITY
    )
      return [];

    const fraction = index / Math.max(1, lastIndex);
    const noiseKg = isEndpoint
      ? 0
      : 0.8 * (getSeededFraction(name, 'weight', index) - 0.5) + 0.3 * Math.sin(index / 10);
    const weightKg = roundToDecimals(startKg + (endKg - startKg) * fraction + noiseKg, 1);
    const record = {
      id: randomUUID(),
      date,
      weightKg,
      ...(isTapeDay && createBodyValues(weightKg)),
    };
    return [{ collection: 'measurements', record }];
  });
}

function createGoal(fields: Partial<Goal>): Edit {
  return { collection: 'goals', record: { id: randomUUID(), ...fields } };
}

function createPrimaryHistory({ primaryMember, today }: Seed): Edit[] {
  return [
    ...createMeasurements(primaryMember, { startKg: 70, endKg: 65 }),
    createGoal({ type: 'weight', unit: 'kg', start: 70, target: 60, dueDate: addDays(today, 113) }),
    createGoal({ type: 'workoutsPerWeek', unit: 'workouts', start: 1, target: 4 }),
    createGoal({ type: 'steps', unit: 'steps', start: 6000, target: 10_000 }),
    createGoal({
      type: 'custom',
      title: 'First full push-up',
      unit: '',
      start: 0,
      target: 1,
      currentValue: 1,
      achievedOn: addDays(today, -16),
    }),
  ];
}

function createClientHistory(member: SeedMember): Edit[] {
  const { name, activeDates, units = 'metric' } = member;
  const startKg = 58 + Math.round(26 * getSeededFraction(name, 'startWeight'));
  const hasWeightGoal = startKg > 70;
  const endKg = startKg - (hasWeightGoal ? 0.05 * activeDates.length : 0);
  const displayedTarget = Math.round(toDisplayValue(startKg - 6, QUANTITIES.bodyWeight, units));
  return [
    ...createMeasurements(member, { startKg, endKg }),
    hasWeightGoal
      ? createGoal({
          type: 'weight',
          unit: 'kg',
          start: startKg,
          target: toStoredValue(displayedTarget, QUANTITIES.bodyWeight, units),
        })
      : createGoal({
          type: 'custom',
          title: 'Hold a two-minute plank',
          unit: 's',
          start: 30,
          target: 120,
          currentValue: 29 + activeDates.length,
        }),
  ];
}

export async function seedProgress(seed: Seed): Promise<void> {
  await Promise.all(
    [...seed.clients, seed.waitingMember].map((member) =>
      pushHistory(
        seed,
        member.id,
        member === seed.primaryMember ? createPrimaryHistory(seed) : createClientHistory(member),
      ),
    ),
  );
}
