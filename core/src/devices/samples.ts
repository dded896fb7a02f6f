import type { IsoDate } from '../common/dates';
import { roundToDecimals } from '../common/numbers';
import { roundBodyWeight } from '../common/units';
import type { MealEntry } from '../food/schemas';
import type { Edit } from '../sync/collections';
import { getImportId, type Provider } from '../sync/recordFields';
import { MAX_TITLE_LENGTH } from '../training/schemas';

const MAX_MEAL_TEXT_LENGTH = 120;

/** A day's step count, or the minutes of sleep that ended on `date`. */
export interface DailySample {
  type: 'steps' | 'sleep';
  date: IsoDate;
  value: number;
}

/** A weight in kilograms, or a body fat percentage. */
interface BodySample {
  type: 'weight' | 'bodyFat';
  externalId: string;
  date: IsoDate;
  value: number;
}

interface WorkoutSample {
  type: 'workouts';
  externalId: string;
  date: IsoDate;
  startedAt: string;
  durationMin: number;
  title: string;
}

export interface MealSample extends Pick<
  MealEntry,
  'date' | 'slot' | 'name' | 'portion' | 'kcal' | 'proteinG' | 'carbsG' | 'fatG'
> {
  type: 'meals';
  externalId: string;
  /** The package name or bundle identifier of the app that wrote the meal to the phone's hub. */
  originApp?: string;
}

/** What every adapter returns. Its values are not validated yet. */
export type HealthSample = DailySample | BodySample | WorkoutSample | MealSample;

/** Also drops the half of a surrogate pair that the cut leaves. */
function truncateText(text: string, maxLength: number): string {
  return text
    .trim()
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '');
}

/** Turns `STRENGTH_TRAINING` or `strengthTraining` into "Strength training", and `OTHER` into "". */
export function formatActivityName(identifier: string): string {
  const name = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  return /^other|unspecified$/.test(name) ? '' : name.charAt(0).toUpperCase() + name.slice(1);
}

function convertDailySample(source: Provider, { type, date, value }: DailySample): Edit {
  const field = type === 'steps' ? 'steps' : 'sleepMin';
  return {
    collection: 'dailyMetrics',
    record: { id: getImportId(source, date), date, source, [field]: Math.round(value) },
  };
}

function getMealFields(meal: MealSample): Partial<MealEntry> {
  return {
    slot: meal.slot,
    name: truncateText(meal.name, MAX_MEAL_TEXT_LENGTH),
    portion: truncateText(meal.portion, MAX_MEAL_TEXT_LENGTH),
    kcal: Math.round(meal.kcal),
    proteinG: roundToDecimals(meal.proteinG, 1),
    carbsG: roundToDecimals(meal.carbsG, 1),
    fatG: roundToDecimals(meal.fatG, 1),
  };
}

/** The edit omits `isHidden`, so a hidden record stays hidden when it is imported again. */
export function convertSample(provider: Provider, sample: HealthSample): Edit {
  if (!('externalId' in sample)) return convertDailySample(provider, sample);

  const { externalId, date } = sample;
  const id = getImportId(provider, externalId);
  const common = { id, date, provider, externalId, source: 'import', deletedAt: null } as const;
  switch (sample.type) {
    case 'weight':
      return {
        collection: 'measurements',
        record: { ...common, weightKg: roundBodyWeight(sample.value) },
      };
    case 'bodyFat':
      return {
        collection: 'measurements',
        record: { ...common, bodyFatPct: roundToDecimals(sample.value, 1) },
      };
    case 'meals':
      return { collection: 'mealEntries', record: { ...getMealFields(sample), ...common } };
    case 'workouts':
      return {
        collection: 'workoutLogs',
        record: {
          ...common,
          title: truncateText(sample.title, MAX_TITLE_LENGTH) || null,
          startedAt: sample.startedAt,
          durationMin: Math.round(sample.durationMin),
          sets: [],
        },
      };
  }
}
