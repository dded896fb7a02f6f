import * as z from 'zod';

/** The company that runs this server. */
export const operatorSchema = z.object({ supportEmail: z.string(), privacyPolicyUrl: z.string() });
export type Operator = z.infer<typeof operatorSchema>;
