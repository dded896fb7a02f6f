import * as z from 'zod';

export const MEMBER_ONLY = { access: ['member'] } as const;
export const COACH_ONLY = { access: ['coach'] } as const;
export const MEMBER_OR_COACH = { access: ['member', 'coach'] } as const;
export const ADMIN_ONLY = { access: ['admin'] } as const;

export const EMPTY_RESPONSE = { 200: z.object({}) };
