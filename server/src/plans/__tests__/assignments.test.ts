import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { addDays, countDaysBetween, sortByDate } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { createPlanWorkout } from '@dev/testing/planFixtures';
import { it } from '@dev/testing/serverFixture';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import {
  createTestCoach,
  createTestMember,
  fetchRecords,
  pushMutations,
  type TestUser,
} from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { cancelAssignment } from './planRequests';

function createRequest(members: TestUser[], startDate = getToday()) {
  return { assignmentId: randomUUID(), memberIds: members.map(({ id }) => id), startDate };
}

async function fetchStatuses(member: TestUser) {
  return (await fetchRecords(member, 'planAssignments')).map(({ status }) => status).sort();
}

describe('assigning a plan', () => {
  it('dates week 2, day 3 nine days after the start', async ({ coach, member }) => {
    const plan = await saveTestPlan(coach, { workouts: [createPlanWorkout({ week: 2, day: 3 })] });
    const startDate = getToday();

    await assignTestPlan(coach, plan, member, startDate);

    const [workout] = await fetchRecords(member, 'scheduledWorkouts');
    expect(countDaysBetween(startDate, workout.date)).toBe(9);
  });

  it('reaches several clients at once', async ({ server, coach, member }) => {
    const { id } = await saveTestPlan(coach);
    const members = [member, await createTestMember(server, { coachId: coach.id })];

    await coach.api.post(`/plans/${id}/assignments`, createRequest(members));

    expect(await Promise.all(members.map(fetchStatuses))).toEqual([['active'], ['active']]);
  });

  it('creates one assignment when the request is repeated', async ({ coach, member }) => {
    const { id } = await saveTestPlan(coach);
    const request = createRequest([member]);

    await coach.api.post(`/plans/${id}/assignments`, request);
    await coach.api.post(`/plans/${id}/assignments`, request);

    expect(await fetchStatuses(member)).toEqual(['active']);
  });

  it('leaves one assignment active after concurrent requests', async ({ coach, member }) => {
    const plan = await saveTestPlan(coach);

    await Promise.all([assignTestPlan(coach, plan, member), assignTestPlan(coach, plan, member)]);

    expect(await fetchStatuses(member)).toEqual(['active', 'cancelled']);
  });

  it('completes a previous assignment that has ended', async ({ coach, member }) => {
    const plan = await saveTestPlan(coach);
    await assignTestPlan(coach, plan, member, addDays(getToday(), -14));

    await assignTestPlan(coach, plan, member);

    expect(await fetchStatuses(member)).toEqual(['active', 'completed']);
  });

  it('completes a previous assignment after its last workout', async ({ coach, member }) => {
    const plan = await saveTestPlan(coach);
    await assignTestPlan(coach, plan, member, addDays(getToday(), -10));

    await assignTestPlan(coach, plan, member);

    expect(await fetchStatuses(member)).toEqual(['active', 'completed']);
  });

  it("removes only the previous assignment's upcoming workouts", async ({ coach, member }) => {
    const plan = await saveTestPlan(coach);
    const previousId = await assignTestPlan(coach, plan, member, addDays(getToday(), -2));

    await assignTestPlan(coach, plan, member);

    const workouts = await fetchRecords(member, 'scheduledWorkouts');
    expect(workouts.filter(({ assignmentId }) => assignmentId === previousId)).toMatchObject([
      { week: 1 },
    ]);
  });

  it('assigns nobody when one member is not a client', async ({ server, coach, member }) => {
    const { id } = await saveTestPlan(coach);
    const request = createRequest([member, await createTestMember(server)]);

    const response = await coach.api.post(`/plans/${id}/assignments`, request);

    expect(response.status).toBe(404);
    expect(await fetchStatuses(member)).toEqual([]);
  });

  it("refuses another coach's plan", async ({ server, coach, member }) => {
    const { id } = await saveTestPlan(await createTestCoach(server));

    const response = await coach.api.post(`/plans/${id}/assignments`, createRequest([member]));

    expect(response.status).toBe(404);
  });

  it('refuses a plan without workouts', async ({ coach, member }) => {
    const { id } = await saveTestPlan(coach, { workouts: [] });

    const { data } = await coach.api.post(`/plans/${id}/assignments`, createRequest([member]));

    expect(data.error.code).toBe('empty_plan');
  });

  it('refuses a start date over a year ahead', async ({ coach, member }) => {
    const { id } = await saveTestPlan(coach);
    const request = createRequest([member], addDays(getToday(), 400));

    const { data } = await coach.api.post(`/plans/${id}/assignments`, request);

    expect(data.error.code).toBe('start_date_out_of_range');
  });
});

describe('cancelling an assignment', () => {
  it('keeps the workout that she has started', async ({ coach, member }) => {
    const assignmentId = await assignTestPlan(coach, await saveTestPlan(coach), member);
    const [{ id }] = sortByDate(await fetchRecords(member, 'scheduledWorkouts'));
    const startedAt = new Date().toISOString();
    await pushMutations(member, [createMutation('workoutOverrides', { id, startedAt })]);

    await cancelAssignment(coach, member, assignmentId);

    expect(await fetchRecords(member, 'scheduledWorkouts')).toMatchObject([{ week: 1 }]);
  });

  it('still accepts a log that she made offline', async ({ coach, member }) => {
    const assignmentId = await assignTestPlan(coach, await saveTestPlan(coach), member);
    const [{ id: workoutId }] = await fetchRecords(member, 'scheduledWorkouts');
    await cancelAssignment(coach, member, assignmentId);

    const [result] = await pushMutations(member, [createMutation('workoutLogs', { workoutId })]);

    expect(result.status).toBe('applied');
  });

  it('leaves a later assignment active', async ({ coach, member }) => {
    const plan = await saveTestPlan(coach);
    const previousId = await assignTestPlan(coach, plan, member);
    await assignTestPlan(coach, plan, member);

    await cancelAssignment(coach, member, previousId);

    expect(await fetchStatuses(member)).toEqual(['active', 'cancelled']);
  });

  it('is refused to another coach', async ({ server, coach, member }) => {
    const assignmentId = await assignTestPlan(coach, await saveTestPlan(coach), member);
    const otherCoach = await createTestCoach(server);

    const response = await cancelAssignment(otherCoach, member, assignmentId);

    expect(response.status).toBe(404);
  });
});
