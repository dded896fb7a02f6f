import type { IsoDate } from '@core/common/dates';
import type { UnitSystem } from '@core/common/units';
import { type Goal, GOAL_QUANTITIES } from '@core/progress/schemas';

import { t } from '@/i18n';

import { formatDate } from '../formatDate';
import { appendUnit, formatQuantity } from '../formatNumber';

export function formatGoalValue(goal: Goal, storedValue: number, units: UnitSystem): string {
  const text = formatQuantity(storedValue, GOAL_QUANTITIES[goal.type], units);
  return goal.type === 'custom' ? appendUnit(text, goal.unit) : text;
}

export function formatGoalTitle(goal: Goal, units: UnitSystem): string {
  return (
    goal.title ??
    t(`progress.goals.titles.${goal.type}`, {
      count: goal.target,
      target: formatGoalValue(goal, goal.target, units),
      field: goal.measurementField && t(`progress.fields.${goal.measurementField}.label`),
    })
  );
}

/** Returns the due date, or else the source of the goal's current value. */
export function formatGoalSubtitle({ type, dueDate }: Goal, today: IsoDate): string {
  if (!dueDate) return t(`progress.goals.sources.${type}`);
  return t(dueDate < today ? 'progress.goals.wasDueOn' : 'progress.goals.dueOn', {
    date: formatDate(dueDate),
  });
}
