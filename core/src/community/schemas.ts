import * as z from 'zod';

import { ROLES } from '../accounts/schemas';
import { createTextSchema, recordIdSchema, uuidSchema } from '../common/fields';
import { mediaPathSchema } from '../media/schemas';

/** The first element of every community query key, and the resource of its socket signals. */
export const COMMUNITY_RESOURCE = 'community';

const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 2000;
const MAX_COACH_REPORT_LENGTH = 2000;
export const GROUP_ILLUSTRATIONS = ['deadlift', 'squat', 'lunge', 'plank', 'stretch'] as const;
export const DEFAULT_GROUP_ILLUSTRATION = 'deadlift';
export const CONTENT_STATUSES = ['visible', 'reported', 'hidden'] as const;
export const CONTENT_TYPES = ['post', 'comment'] as const;

export type ContentStatus = (typeof CONTENT_STATUSES)[number];
export type ContentType = (typeof CONTENT_TYPES)[number];

export interface ContentReference {
  type: ContentType;
  id: string;
}

export const groupInputSchema = z.object({
  name: createTextSchema(1, 60),
  description: createTextSchema(0, 200).default(''),
  open: z.boolean(),
  illustration: z.enum(GROUP_ILLUSTRATIONS).optional(),
});
export type GroupInput = z.infer<typeof groupInputSchema>;

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  open: z.boolean(),
  illustration: z.enum(GROUP_ILLUSTRATIONS),
  memberCount: z.number(),
  isJoined: z.boolean(),
  isModerator: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;
/** The displayed fields of a group, which an unsaved group has too. */
export type GroupPreview = Omit<Group, 'id' | 'isJoined' | 'isModerator'>;

/** All that a community response may say about a person. */
export const publicProfileSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

const contentSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  authorRole: z.enum(ROLES),
  text: z.string(),
  status: z.enum(CONTENT_STATUSES),
  createdAt: z.string(),
});
/** The fields that posts and comments share. */
export type Content = z.infer<typeof contentSchema>;

export const postSchema = contentSchema.extend({
  groupId: z.string(),
  imagePath: z.string().nullable(),
  /** Counts only the comments that the caller can read. */
  commentCount: z.number(),
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = contentSchema.extend({ postId: z.string() });
export type Comment = z.infer<typeof commentSchema>;

/** Unique per author and parent. A repeated value returns the stored post or comment. */
const clientIdSchema = recordIdSchema.optional();

export const postInputSchema = z.object({
  text: createTextSchema(1, MAX_POST_LENGTH),
  imagePath: mediaPathSchema.nullish(),
  clientId: clientIdSchema,
});
export type PostInput = z.infer<typeof postInputSchema>;

export const commentInputSchema = z.object({
  text: createTextSchema(1, MAX_COMMENT_LENGTH),
  clientId: clientIdSchema,
});
export type CommentInput = z.infer<typeof commentInputSchema>;

export const reportInputSchema = z.object({ reason: createTextSchema(0, 500).nullish() });

export const coachReportInputSchema = z.object({
  reason: createTextSchema(1, MAX_COACH_REPORT_LENGTH),
  /** Her current or a former coach. Defaults to the current one. */
  coachId: uuidSchema.nullish(),
});
export type CoachReportInput = z.infer<typeof coachReportInputSchema>;

export const moderationItemSchema = contentSchema.extend({
  type: z.enum(CONTENT_TYPES),
  groupId: z.string(),
  groupName: z.string(),
  imagePath: z.string().nullable(),
  /** The text of the post that a comment replies to. */
  parentText: z.string().nullable(),
  reportCount: z.number(),
  /** One element for each open report that has a reason. */
  reasons: z.array(z.string()),
});
export type ModerationItem = z.infer<typeof moderationItemSchema>;
