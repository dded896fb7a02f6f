import { createHash } from 'node:crypto';

import dayjs from 'dayjs';

import type { IsoDate } from '@core/common/dates';
import type { Edit } from '@core/sync/collections';
import { getStringField } from '@core/sync/registry';
import { pushMutations } from '@server/sync/pushMutations';

import type { DevServer } from '../startDevServer';
import type { SeedAccounts } from './accounts';

export interface Seed extends DevServer, SeedAccounts {
  today: IsoDate;
}

/** Returns a number from 0 to 1 that depends only on `keyParts`, so every seed looks the same. */
export function getSeededFraction(...keyParts: (string | number)[]): number {
  return createHash('md5').update(keyParts.join()).digest().readUInt32BE() / 2 ** 32;
}

/** Returns the instant of a local date and `HH:mm`, or the current instant if that lies ahead. */
export function getPastTimestamp(date: IsoDate, time: string): string {
  return new Date(Math.min(dayjs(`${date}T${time}`).valueOf(), Date.now())).toISOString();
}

/** Pushes records as the member's phone would have on their dates, which also dates her badges. */
export async function pushHistory(
  { context, today }: Seed,
  memberId: string,
  edits: readonly Edit[],
): Promise<void> {
  const mutations = edits.map(({ collection, record }) => ({
    collection,
    record: {
      updatedAt: getPastTimestamp(getStringField(record, 'date') ?? today, '19:00'),
      ...record,
    },
  }));
  const error = (await pushMutations(context, memberId, 'member', mutations)).find(
    (result) => result.error,
  )?.error;
  if (error) throw new Error(`The server rejected a seed record: ${error.message}`);
}
