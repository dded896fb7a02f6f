import * as z from 'zod';

export const ADMIN_ONLY = { access: ['admin'] } as const;
export const EMPTY_RESPONSE = { 200: z.object({}) };
