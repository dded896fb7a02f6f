import {
  aggregateRecord,
  getChanges,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import { addDays, type IsoDate, listDates } from '@core/common/dates';
import type { HealthSample } from '@core/devices/samples';

import { getLocalInstant } from '../localDate';
import type { HealthQuery, HealthReading } from './HealthSource';

/** Sleep from this hour on belongs to the next date, on which the member wakes. */
const SLEEP_DAY_START_HOUR = 18;

function createDayFilter(date: IsoDate, startHour: number): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: getLocalInstant(date, startHour).toISOString(),
    endTime: getLocalInstant(addDays(date, 1), startHour).toISOString(),
  };
}

/** Aggregation removes the overlap between apps. A total without `dataOrigins` means no data. */
export async function readSteps({ range }: HealthQuery): Promise<HealthReading> {
  const samples: HealthSample[] = [];
  for (const date of listDates(range)) {
    const total = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: createDayFilter(date, 0),
    });
    if (total.dataOrigins.length > 0)
      samples.push({ type: 'steps', date, value: total.COUNT_TOTAL });
  }
  return { samples, deletedIds: [] };
}

export async function readSleep({ range }: HealthQuery): Promise<HealthReading> {
  const samples: HealthSample[] = [];
  for (const date of listDates(range)) {
    const total = await aggregateRecord({
      recordType: 'SleepSession',
      timeRangeFilter: createDayFilter(addDays(date, -1), SLEEP_DAY_START_HOUR),
    });
    if (total.dataOrigins.length > 0)
      samples.push({ type: 'sleep', date, value: total.SLEEP_DURATION_TOTAL / 60 });
  }
  return { samples, deletedIds: [] };
}

type Converter<Type extends RecordType> = (record: RecordResult<Type>) => HealthSample;

async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  convertRecord: Converter<Type>,
  startDate: IsoDate,
): Promise<HealthReading> {
  // Created before the read, so that a change during the read arrives with the next one.
  const { nextChangesToken } = await getChanges({ recordTypes: [recordType] });
  const timeRangeFilter = {
    operator: 'after',
    startTime: getLocalInstant(startDate).toISOString(),
  } as const;
  const samples: HealthSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    samples.push(...page.records.map(convertRecord));
    pageToken = page.pageToken;
  } while (pageToken);
  return { samples, deletedIds: [], cursor: nextChangesToken };
}

/** Reads the changes after `cursor`, or every record if it is absent or has expired. */
export async function readChangedRecords<Type extends RecordType>(
  recordType: Type,
  convertRecord: Converter<Type>,
  { cursor, startDate }: HealthQuery,
): Promise<HealthReading> {
  const reading: HealthReading = { samples: [], deletedIds: [], cursor };
  while (reading.cursor) {
    const page = await getChanges({ changesToken: reading.cursor });
    if (page.changesTokenExpired) break;
    // The token was created for `recordType` alone.
    const records = page.upsertionChanges.map(
      ({ record }) => record as unknown as RecordResult<Type>,
    );
    reading.samples.push(...records.map(convertRecord));
    reading.deletedIds.push(...page.deletionChanges.map(({ recordId }) => recordId));
    reading.cursor = page.nextChangesToken;
    if (!page.hasMore) return reading;
  }
  return readAllRecords(recordType, convertRecord, startDate);
}
