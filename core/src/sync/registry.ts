import type { IsoDate } from '../common/dates';
import { appendScheduleVersion } from '../habits/schedule';
import { getHabitCheckId } from '../habits/schemas';
import type { MediaPurpose } from '../media/schemas';
import { INTAKE_ID } from '../wellbeing/schemas';
import type { CollectionName, RecordKey, RecordOf } from './collections';

/** `server` covers plan scheduling and provider imports, and may write every collection. */
export type Writer = 'member' | 'watch' | 'coach' | 'server';

/** `sharedRecord` follows the record's `sharedWithCoach`; `sharedCycle` follows the profile. */
export type CoachAccess = 'always' | 'sharedRecord' | 'sharedCycle';

interface CollectionRules<Item> {
  writers: readonly Writer[];
  coachAccess: CoachAccess;
  /** Set for records with a `date`. `past` rejects a future date. */
  dating?: 'past' | 'any';
  /** The record that must exist first, and the field that holds its id. */
  parent?: { collection: CollectionName; field: string };
  /** The field that holds the path of an uploaded image. */
  media?: { field: string; purpose: MediaPurpose };
  /** Returns the required id of a record that has a natural key. */
  getNaturalId?(record: Item): string;
  createDefaults?(today: IsoDate): Partial<Item>;
  normalizeRecord?(record: Item, today: IsoDate): Item;
}

const COLLECTION_RULES: { [Name in CollectionName]: CollectionRules<RecordOf<Name>> } = {
  planAssignments: { writers: [], coachAccess: 'always' },
  scheduledWorkouts: {
    writers: [],
    coachAccess: 'always',
    dating: 'any',
    parent: { collection: 'planAssignments', field: 'assignmentId' },
  },
  workoutOverrides: {
    writers: ['member'],
    coachAccess: 'always',
    parent: { collection: 'scheduledWorkouts', field: 'id' },
  },
  workoutLogs: {
    writers: ['member', 'watch'],
    coachAccess: 'always',
    dating: 'past',
    parent: { collection: 'scheduledWorkouts', field: 'workoutId' },
  },
  personalBests: { writers: [], coachAccess: 'always' },
  mealEntries: {
    writers: ['member'],
    coachAccess: 'always',
    dating: 'past',
    media: { field: 'photoUrl', purpose: 'meal' },
  },
  nutritionTargets: {
    writers: ['coach'],
    coachAccess: 'always',
    createDefaults: (today) => ({ effectiveFrom: today }),
  },
  habits: {
    writers: ['member', 'coach'],
    coachAccess: 'always',
    normalizeRecord: appendScheduleVersion,
  },
  habitChecks: {
    writers: ['member', 'watch'],
    coachAccess: 'always',
    dating: 'past',
    parent: { collection: 'habits', field: 'habitId' },
    getNaturalId: (check) => getHabitCheckId(check.habitId, check.date),
  },
  measurements: { writers: ['member'], coachAccess: 'always', dating: 'past' },
  goals: { writers: ['member', 'coach'], coachAccess: 'always' },
  progressPhotos: {
    writers: ['member'],
    coachAccess: 'sharedRecord',
    dating: 'past',
    media: { field: 'storagePath', purpose: 'progress' },
    // A deleted photo can be restored after a change of coach.
    normalizeRecord: (photo) => (photo.deletedAt ? { ...photo, sharedWithCoach: false } : photo),
  },
  badges: { writers: [], coachAccess: 'always' },
  dailyMetrics: { writers: ['member', 'watch'], coachAccess: 'always', dating: 'past' },
  deviceLinks: {
    writers: ['member'],
    coachAccess: 'always',
    getNaturalId: (link) => link.provider,
  },
  pauses: { writers: ['member'], coachAccess: 'always' },
  intakes: { writers: ['member'], coachAccess: 'always', getNaturalId: () => INTAKE_ID },
  checkIns: { writers: ['member'], coachAccess: 'always', dating: 'past' },
  cycleEntries: {
    writers: ['member'],
    coachAccess: 'sharedCycle',
    dating: 'past',
    getNaturalId: (entry) => entry.date,
  },
};

export function getCollectionRules<Name extends CollectionName>(
  collection: Name,
): CollectionRules<RecordOf<Name>> {
  return COLLECTION_RULES[collection];
}

export function canWriteCollection(writer: Writer, collection: CollectionName): boolean {
  return writer === 'server' || COLLECTION_RULES[collection].writers.includes(writer);
}

export function canCoachRead(
  collection: CollectionName,
  record: object,
  member: { isCycleSharedWithCoach: boolean },
): boolean {
  switch (COLLECTION_RULES[collection].coachAccess) {
    case 'always':
      return true;
    case 'sharedRecord':
      return 'sharedWithCoach' in record && record.sharedWithCoach === true;
    case 'sharedCycle':
      return member.isCycleSharedWithCoach;
  }
}

/** Reads a field that the rules name. Returns null unless its value is a string. */
export function getStringField(record: object, field: string): string | null {
  const value: unknown = Reflect.get(record, field);
  return typeof value === 'string' ? value : null;
}

export function getParentKey(collection: CollectionName, record: object): RecordKey | null {
  const { parent } = COLLECTION_RULES[collection];
  const id = parent && getStringField(record, parent.field);
  return id ? { collection: parent.collection, id } : null;
}
