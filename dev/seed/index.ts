import { users } from '@server/accounts/tables';

import { getToday } from '@/lib/clock';

import type { DevServer } from '../startDevServer';
import { seedAccounts } from './accounts';
import { seedChat } from './chat';
import { seedCommunity } from './community';
import { seedDevices } from './devices';
import { seedFood } from './food';
import { seedHabits } from './habits';
import { seedPhotos } from './photos';
import { seedPlans } from './plans';
import { seedProgress } from './progress';
import { seedTraining } from './training';
import { seedWellbeing } from './wellbeing';

/** A seed can read what the seeds before it stored. */
const FEATURE_SEEDS = [
  seedPlans,
  seedTraining,
  seedHabits,
  seedFood,
  seedProgress,
  seedPhotos,
  seedDevices,
  seedWellbeing,
  seedChat,
  seedCommunity,
];

/** Exists only while the seed runs, so that a later start detects an interruption. */
const MARKER_TABLE = 'seed_in_progress';

/** Fills a database that has no accounts with sample data, dated relative to today. */
export async function seedIfEmpty(server: DevServer): Promise<void> {
  const { database } = server.context;
  const marker = await database.execute(
    `select from pg_tables where tablename = '${MARKER_TABLE}'`,
  );
  if (marker.rowCount)
    throw new Error('Seeding was interrupted. Drop the database (by default `dropdb sorrel_dev`).');
  if ((await database.$count(users)) > 0) return;

  await database.execute(`create table ${MARKER_TABLE} ()`);
  const today = getToday();
  const seed = { ...server, ...(await seedAccounts(server.context, today)), today };
  for (const seedFeature of FEATURE_SEEDS) await seedFeature(seed);
  await database.execute(`drop table ${MARKER_TABLE}`);
}
