import { describe, expect } from 'vitest';

import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { createPlanWorkout } from '@dev/testing/planFixtures';
import { it } from '@dev/testing/serverFixture';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import { fetchRecords, pushMutations, type TestUser } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { cancelAssignment, customizeWorkout, fetchWorkoutTitles } from './planRequests';

/** Assigns two weekly workouts, "<title> 1" and "<title> 2". Returns the id of the assignment. */
async function assignPlan(coach: TestUser, member: TestUser, title: string, dayOffset: number) {
  const workouts = [1, 2].map((week) => createPlanWorkout({ week, title: `${title} ${week}` }));
  const plan = await saveTestPlan(coach, { title, workouts });
  return assignTestPlan(coach, plan, member, addDays(getToday(), dayOffset));
}

/** "Old 1" lies two days back and "Old 2" five days ahead. Returns the id of "Old 2". */
async function assignRunningPlan(coach: TestUser, member: TestUser) {
  return `${await assignPlan(coach, member, 'Old', -2)}-w2d1`;
}

async function fetchStatusesByTitle(member: TestUser) {
  const assignments = await fetchRecords(member, 'planAssignments');
  return Object.fromEntries(assignments.map(({ title, status }) => [title, status]));
}

describe('assigning a plan that starts later', () => {
  it('keeps the workouts before its start date', async ({ coach, member }) => {
    await assignRunningPlan(coach, member);

    await assignPlan(coach, member, 'New', 6);

    expect(await fetchWorkoutTitles(member)).toEqual(['Old 1', 'Old 2', 'New 1', 'New 2']);
  });

  it('removes a workout on its start date', async ({ coach, member }) => {
    await assignRunningPlan(coach, member);

    await assignPlan(coach, member, 'New', 5);

    expect(await fetchWorkoutTitles(member)).toEqual(['Old 1', 'New 1', 'New 2']);
  });

  it('removes a workout that she moved past its start date', async ({ coach, member }) => {
    const id = await assignRunningPlan(coach, member);
    const override = { id, movedToDate: addDays(getToday(), 8) };
    await pushMutations(member, [createMutation('workoutOverrides', override)]);

    await assignPlan(coach, member, 'New', 6);

    expect(await fetchWorkoutTitles(member)).toEqual(['Old 1', 'New 1', 'New 2']);
  });

  it('completes a previous assignment that loses no workout', async ({ coach, member }) => {
    await assignRunningPlan(coach, member);

    await assignPlan(coach, member, 'New', 12);

    expect(await fetchStatusesByTitle(member)).toEqual({ Old: 'completed', New: 'active' });
  });

  it('lets the coach adjust a workout that it kept', async ({ coach, member }) => {
    const workoutId = await assignRunningPlan(coach, member);
    await assignPlan(coach, member, 'New', 12);

    await customizeWorkout(coach, member, workoutId);

    expect(await fetchWorkoutTitles(member)).toEqual(['Old 1', 'Custom', 'New 1', 'New 2']);
  });
});

describe('replacing a plan that has not started', () => {
  it('removes the overlapping workouts of both earlier plans', async ({ coach, member }) => {
    await assignRunningPlan(coach, member);
    await assignPlan(coach, member, 'Queued', 12);

    await assignPlan(coach, member, 'New', 2);

    expect(await fetchWorkoutTitles(member)).toEqual(['Old 1', 'New 1', 'New 2']);
  });
});

describe('cancelling a plan that has not started', () => {
  it('makes the running plan active again', async ({ coach, member }) => {
    await assignRunningPlan(coach, member);

    await cancelAssignment(coach, member, await assignPlan(coach, member, 'New', 12));

    expect(await fetchStatusesByTitle(member)).toEqual({ Old: 'active', New: 'cancelled' });
  });

  it('restores the workouts that it had removed', async ({ coach, member }) => {
    await assignPlan(coach, member, 'Old', 2);

    await cancelAssignment(coach, member, await assignPlan(coach, member, 'New', 4));

    expect(await fetchWorkoutTitles(member)).toEqual(['Old 1', 'Old 2']);
  });

  it('leaves a plan that the coach cancelled inactive', async ({ coach, member }) => {
    await cancelAssignment(coach, member, await assignPlan(coach, member, 'Old', -2));

    await cancelAssignment(coach, member, await assignPlan(coach, member, 'New', 12));

    expect(await fetchStatusesByTitle(member)).toEqual({ Old: 'cancelled', New: 'cancelled' });
  });
});
