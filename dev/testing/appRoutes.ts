import { readdirSync } from 'node:fs';
import path from 'node:path';

import { addDays } from '@core/common/dates';
import type { Change } from '@core/sync/collections';

import { getToday } from '@/lib/clock';

import { createExercise } from './exerciseFixtures';
import { createChange, TEST_MEMBER_ID } from './fixtures';
import { createPlanItem } from './planFixtures';

const today = getToday();

/** Every route receives all of these, and reads the ones that it knows. */
const ROUTE_PARAMS: Record<string, string> = {
  badgeId: 'firstWorkout',
  date: today,
  entryId: 'meal',
  exerciseId: 'back-squat',
  foodId: '1',
  goalId: 'goal',
  habitId: 'habit',
  logId: 'log',
  measurementId: 'measurement',
  memberId: TEST_MEMBER_ID,
  photoId: 'photo',
  provider: 'healthHub',
  workoutId: 'workout',
};

/** The sample records use these figures for calories and body weight, and for nothing else. */
export const SAMPLE_KCAL = { meal: 437, target: 1913, remaining: 1476 };
export const SAMPLE_WEIGHT_KG = { start: 71.9, current: 67.3, target: 61.7, change: 4.6 };

const hiddenImport = {
  id: 'healthHub:1',
  source: 'import',
  provider: 'healthHub',
  externalId: '1',
  isHidden: true,
} as const;
const yesterday = addDays(today, -1);

export const SAMPLE_CHANGES: Change[] = [
  createChange('planAssignments', { id: 'assignment', startDate: today }),
  createChange('scheduledWorkouts', {
    id: 'workout',
    date: today,
    items: [createPlanItem({ exerciseId: 'back-squat' })],
  }),
  createChange('workoutLogs', {
    id: 'log',
    date: yesterday,
    sets: [{ exerciseId: 'back-squat', reps: 10, loadKg: 60 }],
  }),
  createChange('personalBests', { id: 'back-squat', date: yesterday }),
  createChange('badges', { id: 'firstWorkout', refId: 'log' }),
  createChange('habits', { id: 'habit', reminderTime: '20:00' }),
  createChange('nutritionTargets', { kcal: SAMPLE_KCAL.target }),
  createChange('mealEntries', { id: 'meal', date: today, kcal: SAMPLE_KCAL.meal }),
  createChange('mealEntries', { date: yesterday, kcal: SAMPLE_KCAL.meal }),
  createChange('mealEntries', { ...hiddenImport, date: today, kcal: SAMPLE_KCAL.meal }),
  createChange('measurements', { date: addDays(today, -14), weightKg: SAMPLE_WEIGHT_KG.start }),
  createChange('measurements', {
    id: 'measurement',
    date: today,
    weightKg: SAMPLE_WEIGHT_KG.current,
  }),
  createChange('measurements', {
    ...hiddenImport,
    date: today,
    weightKg: SAMPLE_WEIGHT_KG.current,
  }),
  createChange('goals', {
    id: 'goal',
    start: SAMPLE_WEIGHT_KG.start,
    target: SAMPLE_WEIGHT_KG.target,
  }),
  createChange('progressPhotos', { id: 'photo', date: today }),
  createChange('dailyMetrics', { date: today, steps: 8000, sleepMin: 420 }),
];

export const SAMPLE_RESPONSES = {
  'GET /exercises': { items: [createExercise({ id: 'back-squat' })] },
  'GET /foods/1': {
    id: 1,
    name: 'Granola',
    per100g: { kcal: SAMPLE_KCAL.meal, proteinG: 10, carbsG: 64, fatG: 15 },
    portions: [],
  },
};

function toRouteUrl(filePath: string): string {
  const segments = filePath
    .replace(/\.tsx$/, '')
    .split(path.sep)
    .filter((segment) => !segment.startsWith('(') && segment !== 'index');
  const pathname = segments
    .join('/')
    .replace(/\[(\w+)\]/g, (_match, name: string) => ROUTE_PARAMS[name] ?? name);
  const queryParams = Object.entries(ROUTE_PARAMS).filter(
    ([name]) => !filePath.includes(`[${name}]`),
  );
  return `/${pathname}?${new URLSearchParams(queryParams)}`;
}

/** Lists the screens of route groups from the file system, so that a new screen cannot be missed. */
export function listRoutes(...groups: string[]): { file: string; url: string }[] {
  return groups
    .flatMap((group) =>
      readdirSync(path.join(__dirname, '../../app', group), { recursive: true, encoding: 'utf8' }),
    )
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => ({ file, url: toRouteUrl(file) }));
}
