import * as z from 'zod';

import { getUtcDate, type IsoDate, MINUTE_MS } from '@core/common/dates';
import { timestampSchema } from '@core/common/fields';
import { formatActivityName, type HealthSample } from '@core/devices/samples';

import { numericSchema } from './providerRequests';

/** Parses a protobuf duration such as `-28800s` into milliseconds. */
const durationSchema = z
  .string()
  .regex(/^-?\d{1,9}(\.\d+)?s$/)
  .transform((text) => parseFloat(text) * 1000);
const offsetSchema = durationSchema.default(0);
const civilDateSchema = z.object({
  year: z.int().min(1900).max(2999),
  month: z.int().min(1).max(12),
  day: z.int().min(1).max(31),
});
const sampleTimeSchema = z.object({ physicalTime: timestampSchema, utcOffset: offsetSchema });
export const intervalSchema = z.object({
  startTime: timestampSchema,
  endTime: timestampSchema,
  startUtcOffset: offsetSchema,
});

export function getDateAtOffset(timestamp: string, offsetMs: number): IsoDate {
  return getUtcDate(Date.parse(timestamp) + offsetMs);
}

export function toCivilDate(date: IsoDate): z.infer<typeof civilDateSchema> {
  const instant = new Date(date);
  return {
    year: instant.getUTCFullYear(),
    month: instant.getUTCMonth() + 1,
    day: instant.getUTCDate(),
  };
}

/** A data point's name can be empty, so its instant identifies it. */
function createBodySample(
  type: 'weight' | 'bodyFat',
  { physicalTime, utcOffset }: z.infer<typeof sampleTimeSchema>,
  value: number,
): HealthSample {
  return {
    type,
    externalId: `${type}:${physicalTime}`,
    date: getDateAtOffset(physicalTime, utcOffset),
    value,
  };
}

export const stepsSchema = z
  .object({
    civilStartTime: z.object({ date: civilDateSchema }),
    steps: z.object({ countSum: numericSchema }),
  })
  .transform(({ civilStartTime: { date }, steps }): HealthSample => ({
    type: 'steps',
    date: getUtcDate(Date.UTC(date.year, date.month - 1, date.day)),
    value: steps.countSum,
  }));

export const sleepSessionSchema = z
  .object({
    sleep: z.object({
      interval: z.object({ endTime: timestampSchema, endUtcOffset: offsetSchema }),
      summary: z.object({ minutesAsleep: numericSchema }),
    }),
  })
  .transform(({ sleep: { interval, summary } }) => ({
    date: getDateAtOffset(interval.endTime, interval.endUtcOffset),
    asleepMin: summary.minutesAsleep,
  }));

export const exerciseSchema = z
  .object({
    dataPointName: z.string().default(''),
    exercise: z.object({
      interval: intervalSchema,
      exerciseType: z.string().default(''),
      displayName: z.string().optional(),
      activeDuration: durationSchema.optional(),
    }),
  })
  .transform(({ dataPointName, exercise }): HealthSample => {
    const { startTime, endTime, startUtcOffset } = exercise.interval;
    const durationMs = exercise.activeDuration ?? Date.parse(endTime) - Date.parse(startTime);
    return {
      type: 'workouts',
      externalId: dataPointName.split('/').at(-1) || startTime,
      date: getDateAtOffset(startTime, startUtcOffset),
      startedAt: startTime,
      durationMin: durationMs / MINUTE_MS,
      title: exercise.displayName ?? formatActivityName(exercise.exerciseType),
    };
  });

export const weightSchema = z
  .object({ weight: z.object({ sampleTime: sampleTimeSchema, weightGrams: numericSchema }) })
  .transform(({ weight }) =>
    createBodySample('weight', weight.sampleTime, weight.weightGrams / 1000),
  );

export const bodyFatSchema = z
  .object({ bodyFat: z.object({ sampleTime: sampleTimeSchema, percentage: numericSchema }) })
  .transform(({ bodyFat }) => createBodySample('bodyFat', bodyFat.sampleTime, bodyFat.percentage));
