import { date, integer, pgTable, text } from 'drizzle-orm/pg-core';

import type { DeviceLink } from '@core/devices/deviceLink';
import { PROVIDERS } from '@core/sync/recordFields';

import { isoTimestamp } from '../db/columns';
import { createRecordIndexes, recordColumns } from '../sync/recordColumns';

export const dailyMetrics = pgTable(
  'daily_metrics',
  {
    ...recordColumns,
    date: date().notNull(),
    steps: integer(),
    sleepMin: integer(),
    source: text().notNull(),
  },
  createRecordIndexes,
);

export const deviceLinks = pgTable(
  'device_links',
  {
    ...recordColumns,
    provider: text({ enum: PROVIDERS }).notNull(),
    status: text().$type<DeviceLink['status']>().notNull(),
    lastSyncAt: isoTimestamp(),
  },
  createRecordIndexes,
);
