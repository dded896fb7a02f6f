import * as z from 'zod';

import { uuidSchema } from '@core/common/fields';

import type { Principal } from '../accounts/principal';
import type { PlanKey } from './planQueries';

export const planParamsSchema = z.object({ planId: uuidSchema });

export function getPlanKey(request: { principal: Principal; params: { planId: string } }): PlanKey {
  return { coachId: request.principal.userId, planId: request.params.planId };
}
