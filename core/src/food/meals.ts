import { compareStrings, type DateRange, type IsoDate } from '../common/dates';
import { listDistinctMeals } from '../devices/distinctMeals';
import type { RecordReader } from '../sync/RecordSet';
import type { Nutrients } from './nutrients';
import { MEAL_SLOTS, type MealEntry, type MealSlot } from './schemas';

/** What was eaten, without when. */
export type MealContent = Pick<MealEntry, 'name' | 'portion'> & Nutrients;

export interface MealDestination {
  date: IsoDate;
  slot: MealSlot;
}

export function getMealContent({
  name,
  portion,
  kcal,
  proteinG,
  carbsG,
  fatG,
}: MealContent): MealContent {
  return { name, portion, kcal, proteinG, carbsG, fatG };
}

/** Returns the entries that are neither hidden nor duplicates, in the order in which they were logged. */
export function listMeals(records: RecordReader, range: DateRange): MealEntry[] {
  return listDistinctMeals(records.listInRange('mealEntries', range)).sort(
    (left, right) =>
      compareStrings(left.date, right.date) ||
      compareStrings(left.createdAt ?? left.updatedAt, right.createdAt ?? right.updatedAt) ||
      compareStrings(left.id, right.id),
  );
}

/** Returns the slot that is most likely at `hour`, from 0 to 23. */
export function getDefaultSlot(hour: number): MealSlot {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
}

/** Omits the slots without entries. */
export function groupMealsBySlot(
  entries: readonly MealEntry[],
): { slot: MealSlot; entries: MealEntry[] }[] {
  return MEAL_SLOTS.map((slot) => ({
    slot,
    entries: entries.filter((entry) => entry.slot === slot),
  })).filter((group) => group.entries.length > 0);
}

export function isSameServing(left: MealContent, right: MealContent): boolean {
  return left.name === right.name && left.portion === right.portion && left.kcal === right.kcal;
}
