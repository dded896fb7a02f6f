import * as z from 'zod';

import {
  type DateRange,
  DAY_MS,
  getMonth,
  getUtcDate,
  type IsoDate,
  listDates,
} from '@core/common/dates';
import type { HealthSample } from '@core/devices/samples';
import { MEAL_SLOTS } from '@core/food/schemas';

import { numericSchema, parseItems } from './providerRequests';
import { createSampleList, type SampleList } from './SampleList';

const diarySchema = z.object({
  food_entries: z.object({ food_entry: z.unknown().optional() }).nullish(),
});
const entrySchema = z.object({
  food_entry_id: z.union([z.string(), z.int()]),
  food_entry_name: z.string(),
  food_entry_description: z.string().default(''),
  meal: z.string().toLowerCase(),
  calories: numericSchema,
  protein: numericSchema.default(0),
  carbohydrate: numericSchema.default(0),
  fat: numericSchema.default(0),
});
const monthSchema = z.object({ month: z.object({ day: z.unknown().optional() }).nullish() });
const loggedDateSchema = z
  .object({ date_int: numericSchema })
  .transform(({ date_int }) => getUtcDate(date_int * DAY_MS));

type CallApi = (method: string, date: IsoDate) => Promise<unknown>;

/** FatSecret can send a list of one item as the bare item. */
function normalizeList(value: unknown): unknown[] {
  return [value ?? []].flat();
}

function convertEntry(entry: z.infer<typeof entrySchema>, date: IsoDate): HealthSample {
  const { food_entry_name: name, food_entry_description: description } = entry;
  return {
    type: 'meals',
    externalId: String(entry.food_entry_id),
    date,
    slot: MEAL_SLOTS.find((slot) => slot === entry.meal) ?? 'snack',
    name,
    // A description can repeat the name, as in "28 g Almonds".
    portion: description.endsWith(name) ? description.slice(0, -name.length) : description,
    kcal: entry.calories,
    proteinG: entry.protein,
    carbsG: entry.carbohydrate,
    fatG: entry.fat,
  };
}

async function fetchDay(callApi: CallApi, date: IsoDate): Promise<SampleList> {
  const { food_entries } = diarySchema.parse(await callApi('food_entries.get.v2', date));
  const entries = parseItems(entrySchema, normalizeList(food_entries?.food_entry));
  return createSampleList(
    entries.map((entry) => entry && convertEntry(entry, date)),
    { types: ['meals'], dates: [date] },
  );
}

/** Returns the `dates` that their month's summary omits while it lists others. */
async function confirmEmptyDates(callApi: CallApi, dates: IsoDate[]): Promise<IsoDate[]> {
  const emptyDates: IsoDate[] = [];
  for (const month of new Set(dates.map(getMonth))) {
    const summary = monthSchema.parse(await callApi('food_entries.get_month.v2', `${month}-01`));
    const loggedDates = parseItems(loggedDateSchema, normalizeList(summary.month?.day));
    if (loggedDates.length === 0 || loggedDates.includes(null)) continue;
    emptyDates.push(
      ...dates.filter((date) => getMonth(date) === month && !loggedDates.includes(date)),
    );
  }
  return emptyDates;
}

export async function fetchDiary(callApi: CallApi, range: DateRange): Promise<SampleList[]> {
  const lists: SampleList[] = [];
  const emptyDates: IsoDate[] = [];
  for (const date of listDates(range)) {
    const list = await fetchDay(callApi, date);
    if (list.samples.length > 0) lists.push(list);
    else emptyDates.push(date);
  }
  const dates = await confirmEmptyDates(callApi, emptyDates);
  return [...lists, { samples: [], coverage: { types: ['meals'], dates } }];
}
