import * as z from 'zod';

import {
  createQuantitySchema,
  createTextSchema,
  dateSchema,
  timeSchema,
  uuidSchema,
} from '../common/fields';
import { QUANTITIES } from '../common/quantities';
import { UNIT_SYSTEMS } from '../common/units';

export const ROLES = ['member', 'coach', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());
const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);
export const nameSchema = createTextSchema(1, 80);

/** The fields that a user can change on her own account. */
export const profileSchema = z.object({
  name: nameSchema,
  birthDate: dateSchema.nullable(),
  heightCm: createQuantitySchema(QUANTITIES.height).nullable(),
  units: z.enum(UNIT_SYSTEMS),
  timezone: createTextSchema(1, 64),
  preferredWorkoutTime: timeSchema,
  /** Null selects 30 minutes before `preferredWorkoutTime`. */
  workoutReminderTime: timeSchema.nullable(),
  isWorkoutReminderEnabled: z.boolean(),
  /** Null disables the weekly measurement reminder. */
  measurementReminderTime: timeSchema.nullable(),
  measurementReminderWeekday: z.int().min(1).max(7),
  isUnreadEmailEnabled: z.boolean(),
  isCycleLogEnabled: z.boolean(),
  isCycleSharedWithCoach: z.boolean(),
  areCaloriesHidden: z.boolean(),
  isWeightHidden: z.boolean(),
});

export const profileUpdateSchema = profileSchema.partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const userSchema = profileSchema.extend({
  id: uuidSchema,
  role: z.enum(ROLES),
  /** Empty until onboarding. */
  name: z.string(),
  email: z.string(),
  isEmailVerified: z.boolean(),
  /** False while the user must choose a password. */
  hasPassword: z.boolean(),
  coachId: uuidSchema.nullable(),
  coachName: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const userResponseSchema = z.object({ user: userSchema });

export const sessionResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
export type TokenPair = Omit<SessionResponse, 'user'>;

export const signUpRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signInRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
});
export type Credentials = z.infer<typeof signInRequestSchema>;

export const linkRequestSchema = z.object({
  email: emailSchema,
  purpose: z.enum(['signIn', 'resetPassword', 'verifyEmail']).default('signIn'),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export const linkVerificationSchema = z.object({ code: z.string().trim().max(200) });
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(2000) });

/** `currentPassword` is required while the account has a password. */
export const passwordChangeSchema = z.object({
  currentPassword: z.string().max(200).optional(),
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
