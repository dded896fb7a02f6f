import type * as z from 'zod';

import {
  createQuantitySchema,
  createTextSchema,
  dateSchema,
  defaultToNull,
} from '../common/fields';
import { QUANTITIES } from '../common/quantities';
import { baseRecordSchema } from '../sync/recordFields';

/** One record per date and source, with the id `<source>:<date>`. */
export const dailyMetricSchema = baseRecordSchema.extend({
  date: dateSchema,
  steps: defaultToNull(createQuantitySchema(QUANTITIES.steps)),
  sleepMin: defaultToNull(createQuantitySchema(QUANTITIES.sleepDuration)),
  /** A provider, or `watch` for the Sorrel companion. */
  source: createTextSchema(1, 40),
});
export type DailyMetric = z.infer<typeof dailyMetricSchema>;
