import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { addDays } from '@core/common/dates';
import type { Change } from '@core/sync/collections';
import { createMemoryKeyValueStore } from '@dev/standIns/memoryStores';
import { createChange, TEST_MEMBER_ID } from '@dev/testing/fixtures';
import { createHabitHistory } from '@dev/testing/testHabits';

import { JsonStorage } from '@/storage/JsonStorage';

import { getToday } from '../../clock';
import { RecordStore } from '../RecordStore';

/** Stores each of `pages`, and returns a new store that has read only the recent records. */
async function launchAfterPull(...pages: Change[][]): Promise<RecordStore> {
  const storage = new JsonStorage(createMemoryKeyValueStore(), TEST_MEMBER_ID);
  const previousStore = new RecordStore(TEST_MEMBER_ID, storage, Date.now);
  for (const page of pages) await previousStore.storePulledChanges(page, 'cursor');
  const store = new RecordStore(TEST_MEMBER_ID, storage, Date.now);
  await store.loadRecentRecords();
  return store;
}

function listIds(store: RecordStore): string[] {
  const records = [...store.visible.list('badges'), ...store.visible.list('workoutOverrides')];
  return records.map(({ id }) => id).sort();
}

const updatedAt = `${addDays(getToday(), -300)}T12:00:00.000Z`;
const OLD_CHANGES = [
  createChange('badges', { id: 'best', kind: 'pb' }),
  createChange('badges', { id: 'streak', kind: 'streak7' }),
  createChange('workoutOverrides', { id: 'started', startedAt: updatedAt, updatedAt }),
  createChange('workoutOverrides', { id: 'moved', movedToDate: getToday(), updatedAt }),
  createChange('workoutOverrides', { id: 'skipped', isSkipped: true, updatedAt }),
];

describe('RecordStore at launch', () => {
  it('defers old personal-best badges and start times', async () => {
    const store = await launchAfterPull(OLD_CHANGES);

    expect(listIds(store)).toEqual(['moved', 'skipped', 'streak']);
  });

  it('defers a skip that is older than the longest plan', async () => {
    const fields = { isSkipped: true, updatedAt: `${addDays(getToday(), -500)}T12:00:00.000Z` };

    const store = await launchAfterPull([createChange('workoutOverrides', fields)]);

    expect(listIds(store)).toEqual([]);
  });

  it('reads the months of one week of meals and of five weeks of habit checks', async () => {
    vi.setSystemTime(new Date(2026, 1, 4, 12));
    onTestFinished(() => void vi.useRealTimers());

    const { visible } = await launchAfterPull(
      ['2025-11-30', '2025-12-31', '2026-01-28'].flatMap((date) => [
        createChange('mealEntries', { date }),
        createChange('habitChecks', { date }),
      ]),
    );

    expect(visible.list('mealEntries')).toMatchObject([{ date: '2026-01-28' }]);
    expect(visible.list('habitChecks')).toMatchObject([
      { date: '2025-12-31' },
      { date: '2026-01-28' },
    ]);
  });

  it('loads the deferred records with the history', async () => {
    const store = await launchAfterPull(OLD_CHANGES);

    await store.loadHistory();

    expect(listIds(store)).toEqual(['best', 'moved', 'skipped', 'started', 'streak']);
  });

  it('does not read a skip that was undone', async () => {
    const store = await launchAfterPull(OLD_CHANGES, [
      createChange('workoutOverrides', { id: 'skipped', isSkipped: false, updatedAt }),
    ]);

    expect(listIds(store)).toEqual(['moved', 'streak']);
  });

  it('notifies subscribers once for a history of several batches', async () => {
    const store = await launchAfterPull(createHabitHistory(730));
    const listener = vi.fn(() => store.visible.list('habitChecks').length);
    store.state.subscribe(listener);

    await store.loadHistory();

    expect(listener.mock.results).toEqual([{ type: 'return', value: 730 }]);
  });
});

describe('RecordStore revisions', () => {
  it.each([
    { dayOffset: 0, expected: { habitChecks: 1 } },
    { dayOffset: -1, expected: { habitChecks: 1, pastHabitChecks: 1 } },
  ])('are $expected after a habit check on day $dayOffset', async ({ dayOffset, expected }) => {
    const store = await launchAfterPull([]);

    await store.saveEdits([createChange('habitChecks', { date: addDays(getToday(), dayOffset) })]);

    expect(store.state.getState().revisions).toEqual(expected);
  });
});
