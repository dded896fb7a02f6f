import * as z from 'zod';

import { uuidSchema } from '../common/fields';
import { groupInputSchema, groupSchema } from '../community/schemas';
import { adminMemberSchema } from './accounts';
import { cursorSchema } from './paging';

export const adminGroupSchema = groupSchema
  .pick({
    id: true,
    name: true,
    description: true,
    open: true,
    illustration: true,
    memberCount: true,
  })
  .extend({
    /** Null, like `coachName`, while the group has no active coach. */
    coachId: uuidSchema.nullable(),
    coachName: z.string().nullable(),
    postCount: z.int(),
  });
export type AdminGroup = z.infer<typeof adminGroupSchema>;

export const newGroupSchema = groupInputSchema.extend({ coachId: uuidSchema });
export type NewGroup = z.infer<typeof newGroupSchema>;

/** Omits `open`, because opening a closed group would publish its posts. */
export const groupUpdateSchema = newGroupSchema.omit({ open: true });
export type GroupUpdate = z.infer<typeof groupUpdateSchema>;

export const coachReportSchema = z.object({
  id: uuidSchema,
  reporter: adminMemberSchema,
  coachId: uuidSchema,
  coachName: z.string(),
  reason: z.string(),
  createdAt: z.string(),
  resolvedAt: z.string().nullable(),
});
export type CoachReport = z.infer<typeof coachReportSchema>;

export const reportFilterSchema = z.object({
  status: z.enum(['open', 'resolved']).default('open'),
  cursor: cursorSchema,
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;
