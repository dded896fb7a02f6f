import * as z from 'zod';

export const config = { access: ['admin'] } as const;
export const emptyResponse = { 200: z.object({}) };
