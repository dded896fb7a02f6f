import { randomUUID } from 'node:crypto';

import type { IsoDate } from '@core/common/dates';
import type { Plan, PlanContent } from '@core/plans/schemas';

import { getToday } from '@/lib/clock';

import { createPlanContent } from './planFixtures';
import type { TestUser } from './testUsers';

const REQUIRE_SUCCESS = { validateStatus: (status: number): boolean => status === 200 };

/** Creates a plan through the API, or overwrites the plan with `fields.id`. */
export async function saveTestPlan(
  coach: TestUser,
  { id = randomUUID(), ...fields }: Partial<PlanContent> & { id?: string } = {},
): Promise<Plan> {
  const { data } = await coach.api.put(`/plans/${id}`, createPlanContent(fields), REQUIRE_SUCCESS);
  return data.plan;
}

/** Returns the id of the assignment. */
export async function assignTestPlan(
  coach: TestUser,
  plan: Plan,
  member: TestUser,
  startDate: IsoDate = getToday(),
): Promise<string> {
  const request = { assignmentId: randomUUID(), memberIds: [member.id], startDate };
  await coach.api.post(`/plans/${plan.id}/assignments`, request, REQUIRE_SUCCESS);
  return request.assignmentId;
}
