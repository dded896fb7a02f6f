import type { IsoDate } from '@core/common/dates';
import { getImportRange, type HealthBatch, listLiveSamples } from '@core/devices/planImport';
import type { HealthDataType } from '@core/devices/providers';
import type { HealthSample } from '@core/devices/samples';

import type { HealthSource } from '@/services/devices/HealthSource';

interface Checkpoint {
  lastReadDate: IsoDate;
  cursor?: string;
  /** Meals can be logged ahead. `cursor` has passed them, so they wait here for their date. */
  futureSamples: HealthSample[];
}

export interface HubPosition {
  startDate: IsoDate;
  /** Holds the types that were readable at the latest read that found any. */
  checkpoints: Partial<Record<HealthDataType, Checkpoint>>;
}

interface HubReading extends Pick<HubPosition, 'checkpoints'> {
  batch: HealthBatch;
  hasSyncFailed: boolean;
}

/** Unique within one data type. */
function getSampleId(sample: HealthSample): string {
  return 'externalId' in sample ? sample.externalId : sample.date;
}

async function readType(
  source: HealthSource,
  type: HealthDataType,
  { startDate, checkpoints }: HubPosition,
  today: IsoDate,
): Promise<HealthBatch & { checkpoint: Checkpoint }> {
  const { lastReadDate = null, cursor, futureSamples = [] } = checkpoints[type] ?? {};
  const range = getImportRange(today, lastReadDate);
  const reading = await source.readSince(type, { range, startDate, cursor });
  const updatedIds = new Set(reading.samples.map(getSampleId));
  const unchangedSamples = futureSamples.filter((sample) => !updatedIds.has(getSampleId(sample)));
  const batch = {
    samples: [...unchangedSamples, ...reading.samples],
    deletedIds: reading.deletedIds,
  };
  return {
    ...batch,
    checkpoint: {
      lastReadDate: today,
      cursor: reading.cursor,
      futureSamples: listLiveSamples(batch).filter(({ date }) => date > today),
    },
  };
}

/** A type that fails keeps its checkpoint, and the others are read. Rejects if every type fails. */
export async function readHub(
  source: HealthSource,
  types: readonly HealthDataType[],
  position: HubPosition,
  today: IsoDate,
): Promise<HubReading> {
  const batch: HealthBatch = { samples: [], deletedIds: [] };
  const checkpoints: HubPosition['checkpoints'] = {};
  let failureCount = 0;
  for (const type of types) {
    try {
      const { samples, deletedIds, checkpoint } = await readType(source, type, position, today);
      batch.samples.push(...samples);
      batch.deletedIds.push(...deletedIds);
      checkpoints[type] = checkpoint;
    } catch (error) {
      failureCount += 1;
      checkpoints[type] = position.checkpoints[type];
      if (failureCount === types.length) throw error;
    }
  }
  return { batch, checkpoints, hasSyncFailed: failureCount > 0 };
}
