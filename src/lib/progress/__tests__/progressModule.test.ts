import { describe, expect, vi } from 'vitest';

import { addDays, DAY_MS } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { TestDevice } from '@dev/testing/TestDevice';
import { fetchRecords, insertRecords } from '@dev/testing/testUsers';

import { getToday } from '../../clock';

function createImportedAchievement() {
  return [
    createMutation('goals', { id: 'goal', start: 70, target: 60 }),
    createMutation('measurements', {
      id: 'scaleC:1',
      source: 'import',
      provider: 'scaleC',
      externalId: '1',
      weightKg: 60,
    }),
  ];
}

describe('progressModule', () => {
  it('finds a goal that an import achieved', async ({ server, member, device }) => {
    await insertRecords(server, member.id, createImportedAchievement());
    await device.account.sync.synchronize();

    expect(device.account.progress.findUncelebratedGoal(getToday())?.id).toBe('goal');
  });

  it('does not find a celebrated goal after a restart', async ({ server, member, device }) => {
    await insertRecords(server, member.id, createImportedAchievement());
    const { sync, progress } = device.account;
    await sync.synchronize();

    await progress.markGoalCelebrated(progress.findUncelebratedGoal(getToday())!);
    await device.restart();

    expect(device.account.progress.findUncelebratedGoal(getToday())).toBeUndefined();
  });

  it('does not find a goal that was achieved before the device signed in', async ({
    server,
    member,
    onTestFinished,
  }) => {
    await insertRecords(server, member.id, createImportedAchievement());

    const device = await new TestDevice(server.url).signIn(member);
    onTestFinished(() => device.close());

    expect(device.account.progress.findUncelebratedGoal(getToday())).toBeUndefined();
  });

  it('finds a goal again after a mistaken achievement was corrected', async ({
    server,
    member,
    device,
  }) => {
    await insertRecords(server, member.id, createImportedAchievement());
    const { sync, progress } = device.account;
    await sync.synchronize();
    await progress.markGoalCelebrated(progress.findUncelebratedGoal(getToday())!);
    await sync.saveEdits([
      { collection: 'measurements', record: { id: 'scaleC:1', isHidden: true } },
    ]);
    await device.restart();

    await device.account.sync.saveEdits([
      { collection: 'measurements', record: { id: 'weigh-in', date: getToday(), weightKg: 60 } },
    ]);

    expect(device.account.progress.findUncelebratedGoal(getToday())?.id).toBe('goal');
  });

  it('does not find a weight-loss goal during pregnancy', async ({ server, member, device }) => {
    await insertRecords(server, member.id, [createMutation('intakes', { lifeStage: 'pregnant' })]);
    await insertRecords(server, member.id, createImportedAchievement());
    await device.account.sync.synchronize();

    expect(device.account.progress.findUncelebratedGoal(getToday())).toBeUndefined();
  });

  it('stores the achievement of a steps goal that the date alone achieved', async ({
    server,
    member,
    device,
  }) => {
    const tomorrow = addDays(getToday(), 1);
    await insertRecords(server, member.id, [
      createMutation('goals', { type: 'steps', start: 0, target: 8000 }),
      createMutation('dailyMetrics', { date: getToday(), steps: 9000 }),
    ]);
    const { sync, progress } = device.account;
    await sync.synchronize();

    await progress.markGoalCelebrated(progress.findUncelebratedGoal(tomorrow)!);
    await sync.synchronize();

    expect(await fetchRecords(member, 'goals')).toMatchObject([
      { status: 'achieved', achievedOn: tomorrow },
    ]);
  });

  it('keeps a weekly goal that was achieved offline more than a week ago', async ({
    server,
    member,
    device,
    onTestFinished,
  }) => {
    await insertRecords(server, member.id, [
      createMutation('goals', { type: 'workoutsPerWeek', start: 0, target: 1 }),
    ]);
    const { sync, progress } = device.account;
    await sync.synchronize();
    device.network = 'offline';
    vi.setSystemTime(Date.now() - 8 * DAY_MS);
    onTestFinished(() => void vi.useRealTimers());
    const date = getToday();
    await sync.saveEdits([createMutation('workoutLogs', { date })]);
    await progress.markGoalCelebrated(progress.findUncelebratedGoal(date)!);

    vi.useRealTimers();
    device.network = 'online';
    await sync.synchronize();

    expect(await fetchRecords(member, 'goals')).toMatchObject([
      { status: 'achieved', achievedOn: date },
    ]);
  });
});
