import type { Exercise } from '@core/exercises/schemas';

export type Category = Exercise['muscleGroup' | 'equipment' | 'trackingType'];

const IRREGULAR_LABELS: Partial<Record<Category, string>> = {
  pullUpBar: 'Pull-up bar',
  duration: 'Time',
};

export function formatCategory(category: Category): string {
  return IRREGULAR_LABELS[category] ?? category.charAt(0).toUpperCase() + category.slice(1);
}
