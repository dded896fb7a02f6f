import { describe, expect } from 'vitest';

import { summarizeClient } from '@core/coaching/summarizeClient';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { createTestMember, insertRecords } from '@dev/testing/testUsers';

import { readClientActivity } from '../clientActivity';

/** Sunday 12 January in UTC, Saturday 11 in Pago Pago, and Monday 13 in Kiritimati. */
const NOW_MS = Date.parse('2025-01-12T10:30:00Z');
const DELETED_AT = '2025-01-12T00:00:00Z';

function createWorkout(id, date, fields = {}) {
  return createMutation('scheduledWorkouts', { id, date, ...fields });
}

async function readAdherence(server, coach, mutations, timezone = 'UTC') {
  const member = await createTestMember(server, { coachId: coach.id, timezone });
  await insertRecords(server, member.id, [
    createMutation('planAssignments', { id: 'assignment' }),
    ...mutations,
  ]);
  const [activity] = await readClientActivity(
    server.context.database,
    { coachId: coach.id },
    NOW_MS,
  );
  return summarizeClient(activity, NOW_MS).adherence;
}

describe('adherence from stored records', () => {
  // Workouts: 5th done, 6th missed, 12th missed. Daily habit: done on the 5th, 6th, 7th and 11th.
  it.for([
    { timezone: 'Pacific/Pago_Pago', workouts: [1, 2], habits: [4, 7], percent: 55 },
    { timezone: 'UTC', workouts: [0, 1], habits: [3, 6], percent: 42 },
    { timezone: 'Pacific/Kiritimati', workouts: [0, 1], habits: [2, 6], percent: 28 },
  ])(
    'is $percent percent in $timezone',
    async ({ timezone, workouts, habits, percent }, { server, coach }) => {
      const scheduleVersions = [{ effectiveFrom: '2025-01-01', weekdays: [1, 2, 3, 4, 5, 6, 7] }];
      const mutations = [
        createWorkout('first', '2025-01-05'),
        createWorkout('second', '2025-01-06'),
        createWorkout('third', '2025-01-12'),
        createMutation('workoutLogs', { workoutId: 'first', date: '2025-01-05' }),
        createMutation('habits', { id: 'habit', scheduleVersions }),
        ...['05', '06', '07', '11'].map((day) =>
          createMutation('habitChecks', { date: `2025-01-${day}` }),
        ),
      ];

      expect(await readAdherence(server, coach, mutations, timezone)).toEqual({
        percent,
        workouts: { doneCount: workouts[0], scheduledCount: workouts[1] },
        habits: { doneCount: habits[0], scheduledCount: habits[1] },
      });
    },
  );

  it.for([
    { date: '2025-01-01', movedToDate: '2025-01-08', expectedCount: 1 },
    { date: '2025-01-07', movedToDate: '2025-01-08', expectedCount: 1 },
    { date: '2025-01-07', movedToDate: '2025-01-20', expectedCount: 0 },
  ])(
    'counts $expectedCount for a workout moved from $date to $movedToDate',
    async ({ date, movedToDate, expectedCount }, { server, coach }) => {
      const { workouts } = await readAdherence(server, coach, [
        createWorkout('workout', date),
        createMutation('workoutOverrides', { id: 'workout', movedToDate }),
      ]);

      expect(workouts.scheduledCount).toBe(expectedCount);
    },
  );

  it('counts a workout that was logged before the range', async ({ server, coach }) => {
    const { percent } = await readAdherence(server, coach, [
      createWorkout('workout', '2025-01-06'),
      createMutation('workoutLogs', { workoutId: 'workout', date: '2025-01-02' }),
    ]);

    expect(percent).toBe(100);
  });

  it('ignores unplanned and deleted logs', async ({ server, coach }) => {
    const { workouts } = await readAdherence(server, coach, [
      createWorkout('workout', '2025-01-06'),
      createMutation('workoutLogs', { workoutId: null }),
      createMutation('workoutLogs', { workoutId: 'workout', deletedAt: DELETED_AT }),
    ]);

    expect(workouts).toEqual({ doneCount: 0, scheduledCount: 1 });
  });

  it('ignores a moved workout that the coach removed', async ({ server, coach }) => {
    const { percent } = await readAdherence(server, coach, [
      createWorkout('workout', '2025-01-06', { deletedAt: DELETED_AT }),
      createMutation('workoutOverrides', { id: 'workout', movedToDate: '2025-01-08' }),
    ]);

    expect(percent).toBeNull();
  });
});
