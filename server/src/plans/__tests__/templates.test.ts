import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { addDays } from '@core/common/dates';
import { createPlanContent, createPlanItem, createPlanWorkout } from '@dev/testing/planFixtures';
import { it } from '@dev/testing/serverFixture';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import { createTestCoach, createTestMember, fetchRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

describe('saving a plan', () => {
  it('stores its workouts', async ({ coach }) => {
    const { id } = await saveTestPlan(coach, { workouts: [createPlanWorkout({ day: 3 })] });

    const { data } = await coach.api.get(`/plans/${id}`);

    expect(data.plan).toMatchObject({ revision: 1, workouts: [{ day: 3, title: 'Legs' }] });
  });

  it('accepts a retry without advancing the revision', async ({ coach }) => {
    const { id } = await saveTestPlan(coach);
    const request = { ...createPlanContent({ title: 'Renamed' }), baseRevision: 1 };
    await coach.api.put(`/plans/${id}`, request);

    const { data } = await coach.api.put(`/plans/${id}`, request);

    expect(data.plan.revision).toBe(2);
  });

  it('refuses an edit of an outdated revision', async ({ coach }) => {
    const { id } = await saveTestPlan(coach);
    await saveTestPlan(coach, { id, title: 'Newer' });

    const { data } = await coach.api.put(`/plans/${id}`, {
      ...createPlanContent({ title: 'Older' }),
      baseRevision: 1,
    });

    expect(data.error.code).toBe('revision_conflict');
  });

  it.for([
    ['53 weeks', { weeks: 53 }],
    ['a blank title', { title: ' ' }],
    ['a workout after the last week', { workouts: [createPlanWorkout({ week: 3 })] }],
    ['two workouts on one day', { workouts: [createPlanWorkout(), createPlanWorkout()] }],
    ['a workout without items', { workouts: [createPlanWorkout({ items: [] })] }],
    [
      'a load of 501 kg',
      { workouts: [createPlanWorkout({ items: [createPlanItem({ targetLoadKg: 501 })] })] },
    ],
  ] as [string, object][])('refuses %s', async ([, fields], { coach }) => {
    const { data } = await coach.api.put(`/plans/${randomUUID()}`, createPlanContent(fields));

    expect(data.error.code).toBe('validation_failed');
  });

  it('refuses an exercise that is not in the library', async ({ coach }) => {
    const workouts = [createPlanWorkout({ items: [createPlanItem({ exerciseId: 'unknown' })] })];

    const { data } = await coach.api.put(`/plans/${randomUUID()}`, createPlanContent({ workouts }));

    expect(data.error.code).toBe('unknown_exercise');
  });

  it('is forbidden to a member', async ({ member }) => {
    const response = await member.api.put(`/plans/${randomUUID()}`, createPlanContent());

    expect(response.status).toBe(403);
  });
});

describe('the plan list', () => {
  it('counts only the clients whose plan has not ended', async ({ server, coach, member }) => {
    const plan = await saveTestPlan(coach);
    const finishedMember = await createTestMember(server, { coachId: coach.id });
    await assignTestPlan(coach, plan, member);
    await assignTestPlan(coach, plan, finishedMember, addDays(getToday(), -14));

    const { data } = await coach.api.get('/plans');

    expect(data.items).toMatchObject([{ workoutCount: 2, clientCount: 1 }]);
  });
});

describe('duplicating a plan', () => {
  it('creates one copy when the request is repeated', async ({ coach }) => {
    const { id } = await saveTestPlan(coach);
    const request = { id: randomUUID(), title: 'Copy' };

    await coach.api.post(`/plans/${id}/copies`, request);
    await coach.api.post(`/plans/${id}/copies`, request);

    expect((await coach.api.get('/plans')).data.items).toMatchObject([
      { title: 'Copy', workoutCount: 2 },
      { title: 'Strong Start', workoutCount: 2 },
    ]);
  });
});

describe('deleting a plan', () => {
  it('removes the template', async ({ coach }) => {
    const { id } = await saveTestPlan(coach);

    await coach.api.delete(`/plans/${id}`);

    expect((await coach.api.get(`/plans/${id}`)).status).toBe(404);
  });

  it("keeps a client's workouts", async ({ coach, member }) => {
    const plan = await saveTestPlan(coach);
    await assignTestPlan(coach, plan, member);

    await coach.api.delete(`/plans/${plan.id}`);

    expect(await fetchRecords(member, 'scheduledWorkouts')).toHaveLength(2);
  });
});

describe('another coach', () => {
  it('cannot read, overwrite or duplicate the plan', async ({ server, coach }) => {
    const { id } = await saveTestPlan(coach);
    const { api } = await createTestCoach(server);

    const responses = await Promise.all([
      api.get(`/plans/${id}`),
      api.put(`/plans/${id}`, createPlanContent({ title: 'Overwritten' })),
      api.post(`/plans/${id}/copies`, { id: randomUUID(), title: 'Copy' }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('cannot delete the plan', async ({ server, coach }) => {
    const { id } = await saveTestPlan(coach);

    await (await createTestCoach(server)).api.delete(`/plans/${id}`);

    expect((await coach.api.get(`/plans/${id}`)).status).toBe(200);
  });

  it('does not see the plan in her list', async ({ server, coach }) => {
    await saveTestPlan(coach);

    const { data } = await (await createTestCoach(server)).api.get('/plans');

    expect(data.items).toEqual([]);
  });
});
