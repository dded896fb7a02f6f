import {
  CategoryValueSleepAnalysis,
  currentAppSource,
  type DeletedSample,
  queryCategorySamples,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamplesWithAnchor,
} from '@kingstinct/react-native-healthkit';

import { addDays, isDateInRange } from '@core/common/dates';
import type { HealthSample } from '@core/devices/samples';
import { mergeSleepIntervals, sumSleepByDate } from '@core/devices/sleep';

import { getLocalDate, getLocalInstant } from '../localDate';
import { convertFood, convertWorkout } from './healthKitSamples';
import type { HealthQuery, HealthReading } from './HealthSource';

const PAGE_SIZE = 500;

export const STEPS_IDENTIFIER = 'HKQuantityTypeIdentifierStepCount';
export const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';

/** HealthKit's percent unit runs from 0 to 1. */
export const BODY_QUANTITIES = {
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', factor: 1 },
  bodyFat: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%', factor: 100 },
} as const;

const AWAKE_VALUES = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];

interface AnchoredOptions {
  anchor?: string;
  limit: number;
  filter: { date: { startDate: Date } };
}

interface AnchoredPage {
  /** Null stands for a skipped sample, which still counts toward the page size. */
  samples: (HealthSample | null)[];
  deletedSamples: readonly DeletedSample[];
  newAnchor: string;
}

async function readAnchoredPages(
  { cursor, startDate }: HealthQuery,
  readPage: (options: AnchoredOptions) => Promise<AnchoredPage>,
): Promise<HealthReading> {
  const filter = { date: { startDate: getLocalInstant(startDate) } };
  const reading: HealthReading = { samples: [], deletedIds: [], cursor };
  let page: AnchoredPage;
  do {
    page = await readPage({ anchor: reading.cursor, limit: PAGE_SIZE, filter });
    reading.samples.push(...page.samples.filter((sample) => sample !== null));
    reading.deletedIds.push(...page.deletedSamples.map(({ uuid }) => uuid));
    reading.cursor = page.newAnchor;
  } while (page.samples.length + page.deletedSamples.length >= PAGE_SIZE);
  return reading;
}

/** A statistics query merges the phone and the watch. Adding their samples would count twice. */
export async function readSteps({ range }: HealthQuery): Promise<HealthReading> {
  const from = getLocalInstant(range.from);
  const days = await queryStatisticsCollectionForQuantity(
    STEPS_IDENTIFIER,
    ['cumulativeSum'],
    from,
    { day: 1 },
    { unit: 'count', filter: { date: { startDate: from } } },
  );
  const samples = days.flatMap(({ startDate, sumQuantity }): HealthSample[] =>
    startDate && sumQuantity
      ? [{ type: 'steps', date: getLocalDate(startDate), value: sumQuantity.quantity }]
      : [],
  );
  // A sample that spans the first midnight also yields a partial total for the day before.
  return { samples: samples.filter(({ date }) => isDateInRange(date, range)), deletedIds: [] };
}

export async function readSleep({ range }: HealthQuery): Promise<HealthReading> {
  const stages = await queryCategorySamples(SLEEP_IDENTIFIER, {
    limit: 0,
    filter: { date: { startDate: getLocalInstant(addDays(range.from, -1)) } },
  });
  const intervals = stages
    .filter(({ value }) => !AWAKE_VALUES.includes(value))
    .map(({ startDate, endDate }) => ({ startMs: startDate.getTime(), endMs: endDate.getTime() }));
  const samples = sumSleepByDate(
    mergeSleepIntervals(intervals).map(({ endMs, asleepMin }) => ({
      date: getLocalDate(endMs),
      asleepMin,
    })),
  );
  return { samples: samples.filter(({ date }) => isDateInRange(date, range)), deletedIds: [] };
}

/** Skips what the watch app saved, whose bundle identifier extends this app's. It sends its own log. */
export function readWorkouts(query: HealthQuery): Promise<HealthReading> {
  const { bundleIdentifier } = currentAppSource();
  return readAnchoredPages(query, async (options) => {
    const page = await queryWorkoutSamplesWithAnchor(options);
    const samples = page.workouts.map((workout) =>
      workout.sourceRevision.source.bundleIdentifier.startsWith(bundleIdentifier)
        ? null
        : convertWorkout(workout),
    );
    return { ...page, samples };
  });
}

export function readMeals(query: HealthQuery): Promise<HealthReading> {
  return readAnchoredPages(query, async (options) => {
    const page = await queryCorrelationSamplesWithAnchor(
      'HKCorrelationTypeIdentifierFood',
      options,
    );
    return { ...page, samples: page.correlations.map(convertFood) };
  });
}

export function readBodySamples(
  type: keyof typeof BODY_QUANTITIES,
  query: HealthQuery,
): Promise<HealthReading> {
  const { identifier, unit, factor } = BODY_QUANTITIES[type];
  return readAnchoredPages(query, async (options) => {
    const page = await queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
    const samples = page.samples.map(({ uuid, startDate, quantity }) => ({
      type,
      externalId: uuid,
      date: getLocalDate(startDate),
      value: quantity * factor,
    }));
    return { ...page, samples };
  });
}
