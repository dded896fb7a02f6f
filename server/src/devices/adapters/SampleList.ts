import type { IsoDate } from '@core/common/dates';
import type { HealthDataType } from '@core/devices/providers';
import type { HealthSample } from '@core/devices/samples';

interface Coverage {
  types: HealthDataType[];
  dates: IsoDate[];
}

/** All pages of one reply. */
export interface SampleList {
  samples: HealthSample[];
  /** Where `samples` is exhaustive, so that a stored record which it lacks was deleted. */
  coverage?: Coverage;
}

/** A reply that is empty, or has a malformed (null) item, proves no deletion and gets no coverage. */
export function createSampleList(
  items: readonly (HealthSample | null)[],
  coverage?: Coverage,
): SampleList {
  const samples = items.filter((item) => item !== null);
  return items.length === 0 || items.includes(null) ? { samples } : { samples, coverage };
}
