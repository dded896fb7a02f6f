import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';
import * as z from 'zod';

import { MINUTE_MS } from '@core/common/dates';
import { sumValues } from '@core/common/numbers';
import { formatActivityName, type HealthSample } from '@core/devices/samples';

dayjs.extend(durationPlugin);

const localTimeSchema = z.iso.datetime({ local: true }).transform((time) => time.replace(/Z$/, ''));
const stageSecondsSchema = z.number().default(0);

export const exerciseSchema = z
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
