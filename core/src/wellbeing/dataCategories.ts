import { COLLECTION_NAMES, type CollectionName } from '../sync/collections';
import { type CoachAccess, getCollectionRules } from '../sync/registry';

/** The type requires a category for every collection, so the privacy screen cannot omit one. */
const CATEGORIES_BY_COLLECTION = {
  planAssignments: 'training',
  scheduledWorkouts: 'training',
  workoutOverrides: 'training',
  workoutLogs: 'training',
  personalBests: 'training',
  mealEntries: 'food',
  nutritionTargets: 'food',
  habits: 'habits',
  habitChecks: 'habits',
  measurements: 'measurements',
  goals: 'goals',
  progressPhotos: 'photos',
  badges: 'goals',
  dailyMetrics: 'devices',
  deviceLinks: 'devices',
  pauses: 'pauses',
  intakes: 'intake',
  checkIns: 'checkIns',
  cycleEntries: 'cycle',
} as const satisfies Record<CollectionName, string>;

export type DataCategory = (typeof CATEGORIES_BY_COLLECTION)[CollectionName];

/** Returns the categories with a collection for which the server enforces `coachAccess`. */
export function listDataCategories(coachAccess: CoachAccess): DataCategory[] {
  const collections = COLLECTION_NAMES.filter(
    (collection) => getCollectionRules(collection).coachAccess === coachAccess,
  );
  return [...new Set(collections.map((collection) => CATEGORIES_BY_COLLECTION[collection]))];
}
