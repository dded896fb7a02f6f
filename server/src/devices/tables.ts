import {
  boolean,
  date,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { DeviceLink } from '@core/devices/deviceLink';
import { HEALTH_DATA_TYPES, SERVER_PROVIDERS } from '@core/devices/providers';
import { PROVIDERS } from '@core/sync/recordFields';

import { creationColumns, isoTimestamp } from '../db/columns';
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
    skippedTypes: text({ enum: HEALTH_DATA_TYPES }).array().notNull().default([]),
    hasSyncFailed: boolean().notNull().default(false),
  },
  createRecordIndexes,
);

const providerKeyColumns = {
  memberId: recordColumns.memberId,
  provider: text({ enum: SERVER_PROVIDERS }).notNull(),
};

/** An authorization that a member has started and not yet completed. */
export const providerAuthorizations = pgTable(
  'provider_authorizations',
  {
    ...providerKeyColumns,
    stateHash: text().notNull(),
    encryptedSecret: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.provider] })],
);

/** The server's access to a member's provider account. Reconnecting gives it a new `id`. */
export const providerGrants = pgTable(
  'provider_grants',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...providerKeyColumns,
    ...creationColumns,
    encryptedTokens: text().notNull(),
    lastReadAt: isoTimestamp(),
    /** Set during a read, and during the backoff after a failed one. */
    lockedUntil: isoTimestamp(),
    failureCount: integer().notNull().default(0),
  },
  (table) => [unique('provider_grants_member_provider').on(table.memberId, table.provider)],
);
