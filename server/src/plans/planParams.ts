import * as z from 'zod';

import { uuidSchema } from '@core/common/fields';

import type { Principal } from '../accounts/principal';
import type { PlanKey } from './planQueries';

/** Lowercased, because `planId` is compared with ids that PostgreSQL returns. */
export const planParamsSchema = z.object({ planId: uuidSchema.toLowerCase() });

export function getPlanKey(request: { principal: Principal; params: { planId: string } }): PlanKey {
  return { coachId: request.principal.userId, planId: request.params.planId };
}
