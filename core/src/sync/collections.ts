import type * as z from 'zod';

import { deviceLinkSchema } from '../devices/deviceLink';
import { dailyMetricSchema } from '../devices/schemas';
import { mealEntrySchema, nutritionTargetSchema } from '../food/schemas';
import { habitCheckSchema, habitSchema } from '../habits/schemas';
import {
  badgeSchema,
  goalSchema,
  measurementSchema,
  progressPhotoSchema,
} from '../progress/schemas';
import {
  personalBestSchema,
  planAssignmentSchema,
  scheduledWorkoutSchema,
  workoutLogSchema,
  workoutOverrideSchema,
} from '../training/schemas';
import { checkInSchema, cycleEntrySchema, intakeSchema, pauseSchema } from '../wellbeing/schemas';

/** Every synchronized collection. A collection follows the collections that it references. */
export const COLLECTION_SCHEMAS = {
  planAssignments: planAssignmentSchema,
  scheduledWorkouts: scheduledWorkoutSchema,
  workoutOverrides: workoutOverrideSchema,
  workoutLogs: workoutLogSchema,
  personalBests: personalBestSchema,
  mealEntries: mealEntrySchema,
  nutritionTargets: nutritionTargetSchema,
  habits: habitSchema,
  habitChecks: habitCheckSchema,
  measurements: measurementSchema,
  goals: goalSchema,
  progressPhotos: progressPhotoSchema,
  badges: badgeSchema,
  dailyMetrics: dailyMetricSchema,
  deviceLinks: deviceLinkSchema,
  pauses: pauseSchema,
  intakes: intakeSchema,
  checkIns: checkInSchema,
  cycleEntries: cycleEntrySchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

type RecordTypes = { [Name in CollectionName]: z.output<(typeof COLLECTION_SCHEMAS)[Name]> };
export type RecordOf<Name extends CollectionName> = RecordTypes[Name];

/** A complete record with the name of its collection. */
export type Change<Name extends CollectionName = CollectionName> = {
  [Key in Name]: { collection: Key; record: RecordOf<Key> };
}[Name];

/** The fields that a writer supplies. An omitted field keeps its stored or default value. */
export type RecordPatch<Name extends CollectionName> = Partial<RecordOf<Name>> & { id: string };

export type Edit = {
  [Name in CollectionName]: { collection: Name; record: RecordPatch<Name> };
}[CollectionName];

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(COLLECTION_SCHEMAS, name);
}

/** Returns the records of one collection among `changes`. */
export function selectRecords<Name extends CollectionName>(
  changes: readonly Change[],
  collection: Name,
): RecordOf<Name>[] {
  return changes
    .filter((change) => change.collection === collection)
    .map(({ record }) => record as RecordOf<Name>);
}
