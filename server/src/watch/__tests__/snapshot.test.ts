import { describe, expect } from 'vitest';

import { addDays } from '@core/common/dates';
import type { WatchSnapshot } from '@core/watch/snapshot';
import { createMutation } from '@dev/testing/fixtures';
import { createPlanItem } from '@dev/testing/planFixtures';
import { it } from '@dev/testing/serverFixture';
import type { TestServer } from '@dev/testing/testServer';
import { createTestMember, insertRecords, type TestUser } from '@dev/testing/testUsers';
import { pairTestWatch } from '@dev/testing/testWatches';

import { getToday } from '@/lib/clock';

async function fetchSnapshot(server: TestServer, member: TestUser): Promise<WatchSnapshot> {
  const { api } = await pairTestWatch(server, member);
  return (await api.get('/watch/today')).data;
}

function createWorkoutMutations(dayOffset: number) {
  const date = addDays(getToday(), dayOffset);
  return [
    createMutation('planAssignments', { id: 'assignment' }),
    createMutation('scheduledWorkouts', {
      id: 'workout',
      date,
      items: [createPlanItem({ sets: 1 })],
    }),
  ];
}

describe('GET /watch/today', () => {
  it("returns today's workout with exercise names", async ({ server, member }) => {
    await insertRecords(server, member.id, createWorkoutMutations(0));

    expect((await fetchSnapshot(server, member)).days).toMatchObject([
      {
        workouts: [
          {
            id: 'workout',
            isDone: false,
            sets: [{ exerciseName: 'Back squat', amount: 8, loadKg: 40 }],
          },
        ],
      },
      { workouts: [] },
    ]);
  });

  it("returns tomorrow's workout in the second day", async ({ server, member }) => {
    await insertRecords(server, member.id, createWorkoutMutations(1));

    expect((await fetchSnapshot(server, member)).days).toMatchObject([
      { workouts: [] },
      { workouts: [{ id: 'workout' }] },
    ]);
  });

  it('includes a workout that was moved to today', async ({ server, member }) => {
    await insertRecords(server, member.id, [
      ...createWorkoutMutations(-5),
      createMutation('workoutOverrides', { id: 'workout', movedToDate: getToday() }),
    ]);

    expect((await fetchSnapshot(server, member)).days[0]?.workouts).toMatchObject([
      { id: 'workout' },
    ]);
  });

  it.for([{ isSkipped: true }, { movedToDate: '2025-01-06' }])(
    'omits a workout with the override %o',
    async (override, { server, member }) => {
      await insertRecords(server, member.id, [
        ...createWorkoutMutations(0),
        createMutation('workoutOverrides', { id: 'workout', ...override }),
      ]);

      expect((await fetchSnapshot(server, member)).days[0]?.workouts).toEqual([]);
    },
  );

  it('marks a workout that was logged ahead of its date as done', async ({ server, member }) => {
    await insertRecords(server, member.id, [
      ...createWorkoutMutations(0),
      createMutation('workoutLogs', { workoutId: 'workout', date: addDays(getToday(), -100) }),
    ]);

    expect((await fetchSnapshot(server, member)).days[0]?.workouts).toMatchObject([
      { isDone: true },
    ]);
  });

  it('returns each habit with the id of its check', async ({ server, member }) => {
    await insertRecords(server, member.id, [
      createMutation('habits', { id: 'habit' }),
      createMutation('habitChecks', { date: getToday() }),
    ]);

    expect((await fetchSnapshot(server, member)).days).toMatchObject([
      { habits: [{ id: 'habit', checkId: `habit:${getToday()}`, title: 'Walk', isDone: true }] },
      { habits: [{ isDone: false }] },
    ]);
  });

  it('has no workout or habit during a pause', async ({ server, member }) => {
    await insertRecords(server, member.id, [
      ...createWorkoutMutations(0),
      createMutation('habits'),
      createMutation('pauses'),
    ]);

    expect((await fetchSnapshot(server, member)).days[0]).toMatchObject({
      isPaused: true,
      workouts: [],
      habits: [],
    });
  });

  it("prefers the watch's own step count", async ({ server, member }) => {
    const date = getToday();
    await insertRecords(server, member.id, [
      createMutation('dailyMetrics', { id: `healthHub:${date}`, date, steps: 6000 }),
      createMutation('dailyMetrics', { id: `watch:${date}`, date, source: 'watch', steps: 6200 }),
    ]);

    expect((await fetchSnapshot(server, member)).days[0]?.stepCount).toBe(6200);
  });

  it("starts the day at midnight in the member's time zone", async ({ server }) => {
    const member = await createTestMember(server, { timezone: 'Asia/Kolkata' });

    const [today] = (await fetchSnapshot(server, member)).days;

    expect(today?.startsAtMs).toBe(Date.parse(`${today?.date}T00:00:00+05:30`));
  });

  it('describes loads in pounds to an imperial member', async ({ server }) => {
    const member = await createTestMember(server, { units: 'imperial' });

    expect((await fetchSnapshot(server, member)).loggerSettings).toMatchObject({
      loadSymbol: 'lb',
      kgPerLoadUnit: 0.45359237,
      loadRange: { min: 0, max: 1102.3, step: 1 },
    });
  });
});
