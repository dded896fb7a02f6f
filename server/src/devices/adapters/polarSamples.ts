import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';
import * as z from 'zod';

import { addDays, getUtcDate, type IsoDate, listDates, MINUTE_MS } from '@core/common/dates';
import { sumValues } from '@core/common/numbers';
import { formatActivityName, type HealthSample } from '@core/devices/samples';

import { parseItems } from './providerRequests';
import { createSampleList, type SampleList } from './SampleList';

dayjs.extend(durationPlugin);

const localTimeSchema = z.iso.datetime({ local: true }).transform((time) => time.replace(/Z$/, ''));
const stageSecondsSchema = z.number().default(0);

const exerciseSchema = z
  .object({
    id: z.string(),
    start_time: localTimeSchema,
    start_time_utc_offset: z.int32(),
    duration: z.iso.duration(),
    sport: z.string().nullish(),
    detailed_sport_info: z.string().nullish(),
  })
  .transform((exercise): HealthSample => {
    const startMs =
      Date.parse(`${exercise.start_time}Z`) - exercise.start_time_utc_offset * MINUTE_MS;
    return {
      type: 'workouts',
      externalId: exercise.id,
      date: exercise.start_time.slice(0, 10),
      startedAt: new Date(startMs).toISOString(),
      durationMin: dayjs.duration(exercise.duration).asMinutes(),
      title: formatActivityName(exercise.detailed_sport_info ?? exercise.sport ?? ''),
    };
  });

const uploadDateSchema = z
  .object({ upload_time: z.iso.datetime({ offset: true }) })
  .transform(({ upload_time }) => getUtcDate(Date.parse(upload_time)));

/**
 * Polar lists only recent uploads, so the list is exhaustive only for exercises that started after
 * its oldest upload. Two days later, that holds in every time zone.
 */
export function parseExercises(exercises: unknown, today: IsoDate): SampleList {
  const uploadDates = parseItems(uploadDateSchema, exercises).filter((date) => date !== null);
  const [firstUploadDate = today] = uploadDates.sort();
  return createSampleList(parseItems(exerciseSchema, exercises), {
    types: ['workouts'],
    dates: listDates({ from: addDays(firstUploadDate, 2), to: today }),
  });
}

export const activitySchema = z
  .object({ start_time: localTimeSchema, steps: z.number() })
  .transform(({ start_time, steps }): HealthSample => ({
    type: 'steps',
    date: start_time.slice(0, 10),
    value: steps,
  }));

export const nightSchema = z
  .object({
    date: z.iso.date(),
    light_sleep: stageSecondsSchema,
    deep_sleep: stageSecondsSchema,
    rem_sleep: stageSecondsSchema,
    unrecognized_sleep_stage: stageSecondsSchema,
  })
  .transform(({ date, ...stages }) => ({
    type: 'sleep' as const,
    date,
    value: sumValues(Object.values(stages)) / 60,
  }))
  .refine(({ value }) => value > 0);
