import { describe, expect } from 'vitest';

import { addDays, sortByDate } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { createPlanWorkout } from '@dev/testing/planFixtures';
import { it } from '@dev/testing/serverFixture';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import {
  createTestCoach,
  fetchRecords,
  pushMutations,
  type TestUser,
} from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { countBlockedStatements, holdLocks } from '../../__tests__/databaseFaults';
import { customizeWorkout, fetchWorkoutTitles } from './planRequests';

function createWeeks(title: string, weeks = [1, 2, 3]) {
  return {
    weeks: Math.max(...weeks),
    workouts: weeks.map((week) => createPlanWorkout({ week, title })),
  };
}

/** Assigns three weekly workouts titled "Old", of which the first lies two days back. */
async function assignRunningPlan(coach: TestUser, member: TestUser) {
  const plan = await saveTestPlan(coach, createWeeks('Old'));
  await assignTestPlan(coach, plan, member, addDays(getToday(), -2));
  const [past, upcoming] = sortByDate(await fetchRecords(member, 'scheduledWorkouts'));
  return { id: plan.id, pastId: past.id, upcomingId: upcoming.id };
}

describe('an edit of an assigned plan', () => {
  it('changes upcoming workouts and no past workout', async ({ coach, member }) => {
    const { id } = await assignRunningPlan(coach, member);

    await saveTestPlan(coach, { id, ...createWeeks('New') });

    expect(await fetchWorkoutTitles(member)).toEqual(['Old', 'New', 'New']);
  });

  it('is saved while a client deletes her account', async ({ server, coach, member }) => {
    const { id } = await assignRunningPlan(coach, member);
    const releaseLock = await holdLocks(
      server,
      `select from users where id = '${member.id}' for update`,
    );
    const deletion = member.api.delete('/account');
    await expect.poll(() => countBlockedStatements(server)).toBe(1);
    const save = saveTestPlan(coach, { id, title: 'New' });
    await expect.poll(() => countBlockedStatements(server)).toBe(2);

    const [plan] = await Promise.all([save, deletion, releaseLock()]);

    expect(plan.title).toBe('New');
  });

  it('skips a workout that she has started', async ({ coach, member }) => {
    const { id, upcomingId } = await assignRunningPlan(coach, member);
    const override = { id: upcomingId, startedAt: new Date().toISOString() };
    await pushMutations(member, [createMutation('workoutOverrides', override)]);

    await saveTestPlan(coach, { id, ...createWeeks('New') });

    expect(await fetchWorkoutTitles(member)).toEqual(['Old', 'Old', 'New']);
  });

  it('skips a workout that she has logged early', async ({ coach, member }) => {
    const { id, upcomingId } = await assignRunningPlan(coach, member);
    await pushMutations(member, [createMutation('workoutLogs', { workoutId: upcomingId })]);

    await saveTestPlan(coach, { id, ...createWeeks('New') });

    expect(await fetchWorkoutTitles(member)).toEqual(['Old', 'Old', 'New']);
  });

  it('skips a customized workout', async ({ coach, member }) => {
    const { id, upcomingId } = await assignRunningPlan(coach, member);
    await customizeWorkout(coach, member, upcomingId);

    await saveTestPlan(coach, { id, ...createWeeks('New') });

    expect(await fetchWorkoutTitles(member)).toEqual(['Old', 'Custom', 'New']);
  });

  it('changes a past workout that she moved ahead', async ({ coach, member }) => {
    const { id, pastId } = await assignRunningPlan(coach, member);
    const override = { id: pastId, movedToDate: addDays(getToday(), 1) };
    await pushMutations(member, [createMutation('workoutOverrides', override)]);

    await saveTestPlan(coach, { id, ...createWeeks('New') });

    expect(await fetchWorkoutTitles(member)).toEqual(['New', 'New', 'New']);
  });

  it('adds no workout on a past date', async ({ coach, member }) => {
    const { id } = await assignRunningPlan(coach, member);

    await saveTestPlan(coach, { id, workouts: [createPlanWorkout({ day: 2, title: 'New' })] });

    expect(await fetchWorkoutTitles(member)).toEqual(['Old']);
  });

  it('restores a workout that an earlier edit removed', async ({ coach, member }) => {
    const { id } = await assignRunningPlan(coach, member);
    await saveTestPlan(coach, { id, ...createWeeks('Old', [1]) });

    await saveTestPlan(coach, { id, ...createWeeks('New', [1, 2]) });

    expect(await fetchWorkoutTitles(member)).toEqual(['Old', 'New']);
  });

  it('shortens the assignment no further than its last kept workout', async ({ coach, member }) => {
    const { id, upcomingId } = await assignRunningPlan(coach, member);
    await customizeWorkout(coach, member, upcomingId);

    await saveTestPlan(coach, { id, ...createWeeks('Old', [1]) });

    expect(await fetchRecords(member, 'planAssignments')).toMatchObject([{ weeks: 2 }]);
  });

  it('does not extend an assignment that has ended', async ({ coach, member }) => {
    const plan = await saveTestPlan(coach, createWeeks('Old', [1]));
    await assignTestPlan(coach, plan, member, addDays(getToday(), -8));

    await saveTestPlan(coach, { id: plan.id, ...createWeeks('New') });

    expect(await fetchWorkoutTitles(member)).toEqual(['Old']);
  });

  it('does not reach a former client', async ({ admin, coach, member }) => {
    const { id } = await assignRunningPlan(coach, member);
    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: null });

    await saveTestPlan(coach, { id, ...createWeeks('New') });

    expect(await fetchWorkoutTitles(member)).toEqual(['Old', 'Old', 'Old']);
  });
});

describe('customizing a workout', () => {
  it('is refused for a past workout', async ({ coach, member }) => {
    const { pastId } = await assignRunningPlan(coach, member);

    const { data } = await customizeWorkout(coach, member, pastId);

    expect(data.error.code).toBe('workout_locked');
  });

  it('is refused to another coach', async ({ server, coach, member }) => {
    const { upcomingId } = await assignRunningPlan(coach, member);

    const response = await customizeWorkout(await createTestCoach(server), member, upcomingId);

    expect(response.status).toBe(404);
  });
});
