import { getIsoWeekday, type IsoDate } from '@core/common/dates';
import type { PlanContent } from '@core/plans/schemas';
import { type WorkoutItem, workoutItemSchema } from '@core/training/schemas';

/** `loadStepKg` is added to `targetLoadKg` every second week. */
type ItemOptions = Partial<WorkoutItem> & { loadStepKg?: number };
type ItemTemplate = [exerciseId: string, sets: number, targetReps: number, options?: ItemOptions];

interface WorkoutTemplate {
  day: number;
  title: string;
  note?: string;
  items: ItemTemplate[];
}

const LOWER_BODY_DAY = 4;

const STRONG_START: WorkoutTemplate[] = [
  {
    day: 1,
    title: 'Hinge and pull',
    items: [
      ['deadlift', 3, 5, { targetLoadKg: 55, loadStepKg: 2.5, restSec: 120 }],
      ['lat-pulldown', 3, 10, { targetRepsMax: 12, targetLoadKg: 30, loadStepKg: 2.5 }],
      ['bent-over-row', 3, 10, { targetLoadKg: 25, restSec: 0, isSupersetWithNext: true }],
      ['push-up', 3, 8, { note: 'Hands on a bench is fine. Keep one straight line.' }],
    ],
  },
  {
    day: 2,
    title: 'Core and mobility',
    note: 'An easy day. Move slowly and breathe out on the effort.',
    items: [
      ['high-plank', 3, 0, { targetDurationSec: 40, restSec: 45 }],
      ['dead-bug', 3, 8, { isPerSide: true, restSec: 45 }],
      ['bird-dog', 3, 8, { isPerSide: true, restSec: 45 }],
      ['cat-cow', 2, 0, { targetDurationSec: 60, restSec: 15 }],
    ],
  },
  {
    day: LOWER_BODY_DAY,
    title: 'Lower body strength',
    note: 'Three seconds down on every squat. Stop with two reps left.',
    items: [
      ['goblet-squat', 4, 8, { targetLoadKg: 20, loadStepKg: 2 }],
      ['romanian-deadlift', 3, 8, { targetRepsMax: 10, targetLoadKg: 47.5, loadStepKg: 2.5 }],
      ['barbell-hip-thrust', 3, 10, { targetLoadKg: 65, loadStepKg: 5 }],
      ['reverse-lunge', 3, 10, { targetLoadKg: 8, loadStepKg: 2, isPerSide: true }],
      ['high-plank', 3, 0, { targetDurationSec: 45, restSec: 45 }],
    ],
  },
  {
    day: 6,
    title: 'Glutes and core',
    items: [
      ['barbell-hip-thrust', 4, 12, { targetLoadKg: 50, loadStepKg: 5, note: 'Pause at the top.' }],
      ['back-squat', 3, 8, { targetLoadKg: 40, loadStepKg: 2.5, restSec: 120 }],
      ['split-squat', 3, 8, { targetLoadKg: 8, loadStepKg: 2, isPerSide: true }],
      ['kettlebell-swing', 3, 15, { targetLoadKg: 16, restSec: 60 }],
      ['glute-bridge', 2, 15, { restSec: 0, isSupersetWithNext: true }],
      ['dead-bug', 2, 10, { isPerSide: true, restSec: 45 }],
    ],
  },
];

const FOUNDATIONS: WorkoutTemplate[] = [
  {
    day: 1,
    title: 'Squat and push',
    note: 'Form first. Every set should feel like you could do three more.',
    items: [
      ['goblet-squat', 3, 8, { targetLoadKg: 10, loadStepKg: 2 }],
      ['dumbbell-bench-press', 3, 8, { targetRepsMax: 10, targetLoadKg: 6, loadStepKg: 1 }],
      ['glute-bridge', 3, 12, { restSec: 60 }],
      ['high-plank', 3, 0, { targetDurationSec: 30, restSec: 45 }],
    ],
  },
  {
    day: 3,
    title: 'Hinge and pull',
    items: [
      ['romanian-deadlift', 3, 8, { targetLoadKg: 25, loadStepKg: 5 }],
      ['lat-pulldown', 3, 10, { targetLoadKg: 17.5, loadStepKg: 2.5 }],
      ['bird-dog', 3, 6, { isPerSide: true, restSec: 45 }],
    ],
  },
  {
    day: 5,
    title: 'Full body',
    items: [
      ['barbell-hip-thrust', 3, 10, { targetLoadKg: 40, loadStepKg: 5 }],
      ['dumbbell-shoulder-press', 3, 10, { targetLoadKg: 4, loadStepKg: 1 }],
      ['reverse-lunge', 3, 8, { isPerSide: true, restSec: 60 }],
      ['dead-bug', 3, 6, { isPerSide: true, restSec: 45 }],
    ],
  },
];

const HOME_STRENGTH: WorkoutTemplate[] = [
  {
    day: 1,
    title: 'Legs at home',
    note: 'All you need is a mat and one pair of dumbbells.',
    items: [
      ['split-squat', 3, 8, { targetRepsMax: 12, isPerSide: true, restSec: 60 }],
      ['goblet-squat', 3, 12, { targetLoadKg: 8, restSec: 60 }],
      ['wall-sit', 3, 0, { targetDurationSec: 40, restSec: 45 }],
    ],
  },
  {
    day: 3,
    title: 'Upper body at home',
    items: [
      ['push-up', 3, 6, { targetRepsMax: 10, restSec: 0, isSupersetWithNext: true }],
      ['dumbbell-shoulder-press', 3, 10, { targetLoadKg: 5, restSec: 60 }],
      ['high-plank', 3, 0, { targetDurationSec: 30, restSec: 45 }],
    ],
  },
  {
    day: 6,
    title: 'Glutes and mobility',
    items: [
      ['glute-bridge', 3, 15, { restSec: 45 }],
      ['reverse-lunge', 3, 10, { isPerSide: true, restSec: 60 }],
      ['cat-cow', 2, 0, { targetDurationSec: 60, restSec: 15 }],
    ],
  },
];

function createItem(
  [exerciseId, sets, targetReps, options]: ItemTemplate,
  week: number,
): WorkoutItem {
  const { targetLoadKg, loadStepKg = 0, ...fields } = options ?? {};
  return workoutItemSchema.parse({
    exerciseId,
    sets,
    targetReps,
    restSec: 90,
    targetLoadKg: targetLoadKg && targetLoadKg + loadStepKg * Math.floor((week - 1) / 2),
    ...fields,
  });
}

function createPlan(title: string, weeks: number, templates: WorkoutTemplate[]): PlanContent {
  const workouts = Array.from({ length: weeks }, (_, index) => index + 1).flatMap((week) =>
    templates.map(({ items, note = null, ...template }) => ({
      ...template,
      week,
      note,
      items: items.map((item) => createItem(item, week)),
    })),
  );
  return { title, weeks, workouts };
}

/** Rotates the week, so that a Monday start puts "Lower body strength" on the weekday of `today`. */
export function createStrongStartPlan(today: IsoDate): PlanContent {
  const dayOffset = getIsoWeekday(today) - LOWER_BODY_DAY + 7;
  const templates = STRONG_START.map((template) => ({
    ...template,
    day: ((template.day - 1 + dayOffset) % 7) + 1,
  })).sort((left, right) => left.day - right.day);
  return createPlan('Strong Start', 8, templates);
}

export const FOUNDATIONS_PLAN = createPlan('Gym Foundations', 10, FOUNDATIONS);
export const HOME_PLAN = createPlan('Strong at Home', 12, HOME_STRENGTH);
