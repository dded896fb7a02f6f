import { randomUUID } from 'node:crypto';

import { addDays, getWeekRange, type IsoDate } from '@core/common/dates';
import type { Plan, PlanContent } from '@core/plans/schemas';
import { startAssignment } from '@server/plans/assignments';
import { savePlan } from '@server/plans/templates';

import type { SeedMember } from './accounts';
import { createStrongStartPlan, FOUNDATIONS_PLAN, HOME_PLAN } from './planTemplates';
import type { Seed } from './Seed';

/** Includes today. */
const ENDING_PLAN_REMAINING_DAY_COUNT = 3;

function insertPlan({ context, coach }: Seed, content: PlanContent): Promise<Plan> {
  return savePlan(context, { coachId: coach.id, planId: randomUUID() }, content);
}

function insertAssignment(
  { context, coach }: Seed,
  member: SeedMember,
  plan: Plan,
  startDate: IsoDate,
): Promise<void> {
  const key = { coachId: coach.id, planId: plan.id };
  return startAssignment(context, key, member.id, { id: randomUUID(), startDate });
}

function getFirstMonday({ historyDayCount }: SeedMember, today: IsoDate): IsoDate {
  return getWeekRange(addDays(today, 6 - historyDayCount)).from;
}

export async function seedPlans(seed: Seed): Promise<void> {
  const { today, primaryMember, clients } = seed;
  const foundations = await insertPlan(seed, FOUNDATIONS_PLAN);
  const homePlan = await insertPlan(seed, HOME_PLAN);
  const strongStart = await insertPlan(seed, createStrongStartPlan(today));

  const currentStartDate = addDays(getWeekRange(today).from, -14);
  const earlierStartDate = addDays(currentStartDate, -7 * foundations.weeks);
  await insertAssignment(seed, primaryMember, foundations, earlierStartDate);
  await insertAssignment(seed, primaryMember, strongStart, currentStartDate);

  const plans = [strongStart, homePlan, foundations];
  for (const [index, client] of clients.slice(1).entries()) {
    if (client.planState === 'ending') {
      const startDate = addDays(today, ENDING_PLAN_REMAINING_DAY_COUNT - 7 * strongStart.weeks);
      await insertAssignment(seed, client, strongStart, startDate);
    } else if (client.planState !== 'none') {
      const plan = plans[index % plans.length] ?? strongStart;
      await insertAssignment(seed, client, plan, getFirstMonday(client, today));
    }
  }
}
