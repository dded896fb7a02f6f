import type { User } from '@core/accounts/schemas';
import type { IsoDate } from '@core/common/dates';
import type { Change, CollectionName, RecordOf } from '@core/sync/collections';
import { mergeRecord } from '@core/sync/mergeRecord';
import { getCollectionRules } from '@core/sync/registry';

export const TEST_MEMBER_ID = '00000000-0000-4000-8000-000000000001';
/** A Monday in the past: the default date of every fixture. */
export const TEST_DATE: IsoDate = '2025-01-06';
const TEST_TIMESTAMP = `${TEST_DATE}T12:00:00.000Z`;

export function createUser(fields: Partial<User> = {}): User {
  return {
    id: TEST_MEMBER_ID,
    role: 'member',
    name: 'Maya Torres',
    email: 'maya@example.com',
    isEmailVerified: true,
    hasPassword: true,
    birthDate: '1990-05-14',
    heightCm: 168,
    units: 'metric',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    coachId: null,
    coachName: null,
    preferredWorkoutTime: '18:00',
    workoutReminderTime: null,
    isWorkoutReminderEnabled: true,
    measurementReminderTime: null,
    measurementReminderWeekday: 1,
    isUnreadEmailEnabled: true,
    isCycleLogEnabled: false,
    isCycleSharedWithCoach: false,
    areCaloriesHidden: false,
    isWeightHidden: false,
    createdAt: TEST_TIMESTAMP,
    ...fields,
  };
}

const date = TEST_DATE;

const REQUIRED_FIELDS: { [Name in CollectionName]: Partial<RecordOf<Name>> } = {
  planAssignments: {
    planId: '00000000-0000-4000-8000-000000000002',
    title: 'Strong Start',
    weeks: 8,
    startDate: date,
    status: 'active',
  },
  scheduledWorkouts: {
    assignmentId: 'assignment',
    date,
    week: 1,
    day: 1,
    title: 'Lower body strength',
    items: [],
  },
  workoutOverrides: {},
  workoutLogs: { date, sets: [], durationMin: 45 },
  personalBests: {
    exerciseId: 'back-squat',
    best1RmKg: 80,
    reps: 10,
    loadKg: 60,
    workoutLogId: 'log',
    date,
  },
  mealEntries: {
    date,
    slot: 'lunch',
    name: 'Lentil curry',
    portion: '1 bowl',
    kcal: 430,
    proteinG: 22,
    carbsG: 58,
    fatG: 12,
  },
  nutritionTargets: { kcal: 1900, proteinG: 120, carbsG: 210, fatG: 65 },
  habits: { title: 'Walk', schedule: [1, 2, 3, 4, 5, 6, 7] },
  habitChecks: { habitId: 'habit', date, done: true },
  measurements: { date, weightKg: 70 },
  goals: { type: 'weight', start: 70, target: 60, unit: 'kg' },
  progressPhotos: { date, pose: 'front', storagePath: 'photo.jpg' },
  badges: { kind: 'firstWorkout', earnedAt: TEST_TIMESTAMP },
  dailyMetrics: { date, source: 'healthHub' },
  deviceLinks: { provider: 'healthHub', status: 'connected' },
  pauses: { startDate: date },
  intakes: { experience: 'beginner', equipment: [], availableWeekdays: [] },
  checkIns: { date, energy: 3, sleep: 3, stress: 3, soreness: 3 },
  cycleEntries: { date, isPeriodDay: true },
};

/** Returns a valid record with its collection. A test passes only the fields that matter to it. */
export function createChange<Name extends CollectionName>(
  collection: Name,
  fields: Partial<RecordOf<Name>> = {},
): Change<Name> {
  const values = { updatedAt: TEST_TIMESTAMP, ...REQUIRED_FIELDS[collection], ...fields };
  const id =
    getCollectionRules(collection).getNaturalId?.(values as RecordOf<Name>) ?? crypto.randomUUID();
  const context = {
    memberId: fields.memberId ?? TEST_MEMBER_ID,
    today: TEST_DATE,
    maxDate: '2999-12-31',
  };
  const merged = mergeRecord(collection, undefined, { id, ...values }, context);
  if (merged.error) throw new Error(`Invalid ${collection} fixture: ${merged.error.message}`);
  return merged.change as Change<Name>;
}

export function createRecord<Name extends CollectionName>(
  collection: Name,
  fields: Partial<RecordOf<Name>> = {},
): RecordOf<Name> {
  return createChange(collection, fields).record;
}

/** Returns a mutation for whichever member pushes it. `fields` is not validated. */
export function createMutation(
  collection: CollectionName,
  fields: object = {},
): { collection: CollectionName; record: Record<string, unknown> & { id: string } } {
  const values = { updatedAt: new Date().toISOString(), ...REQUIRED_FIELDS[collection], ...fields };
  const id =
    getCollectionRules(collection).getNaturalId?.(values as RecordOf<CollectionName>) ??
    crypto.randomUUID();
  return { collection, record: { id, ...values } };
}
