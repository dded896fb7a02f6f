import * as z from 'zod';

import type { HealthSample } from '@core/devices/samples';

import { getDateInTimezone } from '../../accounts/timezones';
import { parseItems } from './providerRequests';

export const SAMPLE_TYPES_BY_MEASURE: Record<number, 'weight' | 'bodyFat'> = {
  1: 'weight',
  6: 'bodyFat',
};

/** A reading that may be another person's (1), and a value typed at account creation (4). */
const SKIPPED_ATTRIBUTIONS = [1, 4];

const groupSchema = z.object({
  grpid: z.number(),
  attrib: z.number(),
  date: z.uint32(),
  measures: z.array(z.object({ type: z.number(), value: z.number(), unit: z.number() })),
});

function convertGroup(group: z.infer<typeof groupSchema>, timezone: string): HealthSample[] {
  if (SKIPPED_ATTRIBUTIONS.includes(group.attrib)) return [];
  return group.measures.flatMap((measure) => {
    const type = SAMPLE_TYPES_BY_MEASURE[measure.type];
    if (!type) return [];
    return {
      type,
      externalId: `${group.grpid}:${type}`,
      date: getDateInTimezone(timezone, group.date * 1000),
      value: measure.value * 10 ** measure.unit,
    };
  });
}

/** A malformed group yields null. */
export function parseMeasureGroups(groups: unknown, timezone: string): (HealthSample | null)[] {
  return parseItems(groupSchema, groups).flatMap((group) => group && convertGroup(group, timezone));
}
