import type { IsoDate } from '@core/common/dates';
import { createLinkEdit } from '@core/devices/deviceLink';
import type { Edit } from '@core/sync/collections';
import { getImportId } from '@core/sync/recordFields';

import { getSampleActivity } from '../providers/sampleData';
import { getPastTimestamp, getSeededFraction, pushHistory, type Seed } from './Seed';

function createDailyMetric({ primaryMember, today }: Seed, name: string, date: IsoDate): Edit {
  const values =
    name === primaryMember.name && date === today
      ? getSampleActivity(date)
      : {
          steps: Math.round(5500 + 5500 * getSeededFraction(name, date, 'steps')),
          sleepMin: Math.round(380 + 110 * getSeededFraction(name, date, 'sleep')),
        };
  return {
    collection: 'dailyMetrics',
    record: { id: getImportId('healthHub', date), date, source: 'healthHub', ...values },
  };
}

export async function seedDevices(seed: Seed): Promise<void> {
  for (const { id, name, activeDates } of seed.clients) {
    const lastSyncAt = getPastTimestamp(activeDates.at(-1) ?? seed.today, '09:36');
    await pushHistory(seed, id, [
      ...activeDates.map((date) => createDailyMetric(seed, name, date)),
      createLinkEdit('healthHub', { status: 'connected', lastSyncAt }),
    ]);
  }
}
