import * as z from 'zod';

import { uuidSchema } from '@core/common/fields';

export const MEMBER_OR_COACH = { access: ['member', 'coach'] } as const;
export const MEMBER_ONLY = { access: ['member'] } as const;
export const COACH_ONLY = { access: ['coach'] } as const;

export const EMPTY_RESPONSE = { 200: z.object({}) };

export const groupParamsSchema = z.object({ groupId: uuidSchema });
export const postParamsSchema = z.object({ postId: uuidSchema });
