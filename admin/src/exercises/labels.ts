import type { Exercise } from '@core/exercises/schemas';

import { capitalizeWord } from '../lib/format';

export type Category = Exercise['muscleGroup' | 'equipment' | 'trackingType'];

const IRREGULAR_LABELS: Partial<Record<Category, string>> = {
  pullUpBar: 'Pull-up bar',
  duration: 'Time',
};

export function formatCategory(category: Category): string {
  return IRREGULAR_LABELS[category] ?? capitalizeWord(category);
}
