import { randomUUID } from 'node:crypto';

import { createPlanContent, createPlanItem } from '@dev/testing/planFixtures';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import { fetchRecords } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

import { extendRequest } from './extendRequest';

async function createPlanRequest({ coach }) {
  return { params: { planId: (await saveTestPlan(coach)).id } };
}

export const PLAN_REQUESTS = {
  'GET /plans/:planId': createPlanRequest,
  'PUT /plans/:planId': extendRequest(createPlanRequest, {
    body: { ...createPlanContent({ title: 'Renamed' }), baseRevision: 1 },
  }),
  'DELETE /plans/:planId': createPlanRequest,
  async 'POST /plans/:planId/copies'(scenario) {
    return { ...(await createPlanRequest(scenario)), body: { id: randomUUID(), title: 'Copy' } };
  },
  async 'POST /plans/:planId/assignments'({ coach, member }) {
    const body = { assignmentId: randomUUID(), memberIds: [member.id], startDate: getToday() };
    return { ...(await createPlanRequest({ coach })), body };
  },
  async 'POST /members/:memberId/assignments/:assignmentId/cancel'({ coach, member }) {
    const assignmentId = await assignTestPlan(coach, await saveTestPlan(coach), member);
    return { params: { memberId: member.id, assignmentId } };
  },
  async 'PUT /members/:memberId/workouts/:workoutId'({ coach, member }) {
    const assignmentId = await assignTestPlan(coach, await saveTestPlan(coach), member);
    const { id: workoutId } = (await fetchRecords(member, 'scheduledWorkouts')).find(
      (workout) => workout.assignmentId === assignmentId && workout.week === 2,
    );
    const body = { title: 'Light legs', note: null, items: [createPlanItem()] };
    return { params: { memberId: member.id, workoutId }, body };
  },
};
