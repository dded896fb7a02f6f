import * as z from 'zod';

import { createTextSchema, recordIdSchema } from '../common/fields';

export const MUSCLE_GROUPS = [
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'chest',
  'back',
  'shoulders',
  'arms',
  'core',
  'mobility',
  'conditioning',
] as const;
export const EQUIPMENT_TYPES = [
  'bodyweight',
  'dumbbell',
  'barbell',
  'kettlebell',
  'band',
  'cable',
  'machine',
  'bench',
  'pullUpBar',
] as const;
export const TRACKING_TYPES = ['reps', 'duration'] as const;

export const exerciseSchema = z.object({
  id: recordIdSchema,
  name: createTextSchema(1, 80),
  muscleGroup: z.enum(MUSCLE_GROUPS),
  equipment: z.enum(EQUIPMENT_TYPES),
  trackingType: z.enum(TRACKING_TYPES),
  isPerSide: z.boolean(),
  cues: z.array(createTextSchema(1, 120)).max(3),
  /** Relative to the API's address, like `thumbUrl`. The URL changes with the file's content. */
  videoUrl: z.string(),
  thumbUrl: z.string(),
  /** An archived exercise stays readable in plans and logs, and pickers omit it. */
  isArchived: z.boolean(),
});
export type Exercise = z.infer<typeof exerciseSchema>;
