import * as z from 'zod';

import { emailSchema, nameSchema, userSchema } from '../accounts/schemas';
import { createTextSchema, uuidSchema } from '../common/fields';
import { cursorSchema } from './paging';

const memberStatusSchema = z.enum(['waiting', 'coached', 'onboarding', 'suspended']);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

/** All that an admin may read about a member. It holds no health data. */
export const adminMemberSchema = userSchema
  .pick({ id: true, name: true, email: true, coachId: true, coachName: true, createdAt: true })
  .extend({ status: memberStatusSchema });
export type AdminMember = z.infer<typeof adminMemberSchema>;

export const MAX_QUERY_LENGTH = 254;

export const memberFilterSchema = z.object({
  query: createTextSchema(0, MAX_QUERY_LENGTH).default(''),
  status: memberStatusSchema.optional(),
  coachId: uuidSchema.optional(),
  cursor: cursorSchema,
});
export type MemberFilter = z.infer<typeof memberFilterSchema>;

export const adminCoachSchema = userSchema.pick({ id: true, name: true, email: true }).extend({
  /** `invited` lasts until she opens an emailed link. */
  status: z.enum(['invited', 'active', 'deactivated']),
  /** Includes suspended members, who keep their coach. */
  clientCount: z.int(),
});
export type AdminCoach = z.infer<typeof adminCoachSchema>;

export const newCoachSchema = z.object({ name: nameSchema, email: emailSchema });
export type NewCoach = z.infer<typeof newCoachSchema>;

export const adminSummarySchema = z.object({
  waitingMemberCount: z.int(),
  openReportCount: z.int(),
});
export type AdminSummary = z.infer<typeof adminSummarySchema>;
