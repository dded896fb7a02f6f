import type { AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { addDays, type DateRange } from '@core/common/dates';
import type { HealthDataType } from '@core/devices/providers';
import type { HealthSample } from '@core/devices/samples';
import { sumSleepByDate } from '@core/devices/sleep';

import { nutritionLogSchema } from './googleHealthMeals';
import {
  bodyFatSchema,
  exerciseSchema,
  sleepSessionSchema,
  stepsSchema,
  toCivilDate,
  weightSchema,
} from './googleHealthSamples';
import { fetchAllPages, parseItems } from './providerRequests';

/** Leaves out what Google Health copied from Health Connect, which the phone imports itself. */
const WEARABLES = { dataSourceFamily: 'users/me/dataSourceFamilies/google-wearables' };

const pageSchema = z.object({
  dataPoints: z.unknown().optional(),
  rollupDataPoints: z.unknown().optional(),
  nextPageToken: z.string().optional(),
});

/** Sends a request relative to `/v4/users/me`. */
type CallApi = (request: AxiosRequestConfig) => Promise<unknown>;

interface TypeReader {
  type: HealthDataType;
  scope: string;
  fetchItems: (callApi: CallApi, range: DateRange) => Promise<(HealthSample | null)[]>;
}

function getScope(name: string): string {
  return `https://www.googleapis.com/auth/googlehealth.${name}.readonly`;
}

function fetchDataPoints<Item>(
  callApi: CallApi,
  path: string,
  schema: z.ZodType<Item>,
  params: object,
): Promise<(Item | null)[]> {
  return fetchAllPages(async (pageToken) => {
    const page = pageSchema.parse(
      await callApi({ url: `/dataTypes/${path}`, params: { ...params, pageToken } }),
    );
    return { items: parseItems(schema, page.dataPoints), nextCursor: page.nextPageToken };
  });
}

function fetchSteps(callApi: CallApi, { from, to }: DateRange): Promise<(HealthSample | null)[]> {
  const range = { start: { date: toCivilDate(from) }, end: { date: toCivilDate(addDays(to, 1)) } };
  return fetchAllPages(async (pageToken) => {
    const data = { ...WEARABLES, range, windowSizeDays: 1, pageToken };
    const page = pageSchema.parse(
      await callApi({ method: 'POST', url: '/dataTypes/steps/dataPoints:dailyRollUp', data }),
    );
    return {
      items: parseItems(stepsSchema, page.rollupDataPoints),
      nextCursor: page.nextPageToken,
    };
  });
}

async function fetchSleep(callApi: CallApi, { from }: DateRange): Promise<(HealthSample | null)[]> {
  const params = { ...WEARABLES, filter: `sleep.interval.civil_end_time >= "${from}"` };
  const sessions = await fetchDataPoints(
    callApi,
    'sleep/dataPoints:reconcile',
    sleepSessionSchema,
    params,
  );
  return sumSleepByDate(sessions.filter((session) => session !== null));
}

async function fetchMeals(callApi: CallApi, { from }: DateRange): Promise<(HealthSample | null)[]> {
  const logs = await fetchDataPoints(callApi, 'nutrition-log/dataPoints', nutritionLogSchema, {
    filter: `nutrition_log.interval.civil_start_time >= "${from}"`,
  });
  return logs.flat();
}

export const TYPE_READERS: TypeReader[] = [
  { type: 'steps', scope: getScope('activity_and_fitness'), fetchItems: fetchSteps },
  { type: 'sleep', scope: getScope('sleep'), fetchItems: fetchSleep },
  {
    type: 'workouts',
    scope: getScope('activity_and_fitness'),
    fetchItems: (callApi, { from }) =>
      fetchDataPoints(callApi, 'exercise/dataPoints:reconcile', exerciseSchema, {
        filter: `exercise.interval.civil_start_time >= "${from}"`,
      }),
  },
  { type: 'meals', scope: getScope('nutrition'), fetchItems: fetchMeals },
  {
    type: 'weight',
    scope: getScope('health_metrics_and_measurements'),
    fetchItems: (callApi, { from }) =>
      fetchDataPoints(callApi, 'weight/dataPoints', weightSchema, {
        filter: `weight.sample_time.civil_time >= "${from}"`,
      }),
  },
  {
    type: 'bodyFat',
    scope: getScope('health_metrics_and_measurements'),
    fetchItems: (callApi, { from }) =>
      fetchDataPoints(callApi, 'body-fat/dataPoints', bodyFatSchema, {
        filter: `body_fat.sample_time.civil_time >= "${from}"`,
      }),
  },
];
