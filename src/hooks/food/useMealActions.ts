import type { MealContent, MealDestination } from '@core/food/meals';
import type { MealEntry } from '@core/food/schemas';

import { t } from '@/i18n';
import { playTapHaptic } from '@/lib/haptics';
import { createId } from '@/lib/ids';
import { showToast } from '@/lib/toast';

import { useAccount } from '../useAccount';
import { useRecordActions } from '../useRecordActions';
import { useShowError } from '../useShowError';

type NewMeal = MealContent & MealDestination & Partial<Pick<MealEntry, 'photoUrl'>>;

interface MealActions {
  /** Resolves to the ids of the new entries. */
  addMeals: (meals: readonly NewMeal[]) => Promise<string[]>;
  removeMeals: (ids: readonly string[]) => Promise<unknown>;
  copyMealsWithUndo: (meals: readonly NewMeal[]) => Promise<void>;
  deleteMealWithUndo: (id: string) => Promise<void>;
}

export function useMealActions(): MealActions {
  const { saveEdits, deleteWithUndo } = useRecordActions();
  const account = useAccount();
  const showError = useShowError();

  async function addMeals(meals: readonly NewMeal[]): Promise<string[]> {
    const nowMs = Date.now();
    // Consecutive timestamps keep the order of `meals`.
    const records = meals.map((meal, index) => ({
      ...meal,
      id: createId(),
      createdAt: new Date(nowMs + index).toISOString(),
    }));
    await saveEdits(records.map((record) => ({ collection: 'mealEntries', record })));
    playTapHaptic();
    return records.map(({ id }) => id);
  }

  function removeMeals(ids: readonly string[]): Promise<unknown> {
    const deletedAt = new Date().toISOString();
    return saveEdits(ids.map((id) => ({ collection: 'mealEntries', record: { id, deletedAt } })));
  }

  async function copyMealsWithUndo(meals: readonly NewMeal[]): Promise<void> {
    const ids = await addMeals(meals);
    showToast(t('food.copy.copied', { count: ids.length }), {
      label: t('common.undo'),
      onPress: () => void removeMeals(ids).catch(showError),
    });
  }

  async function deleteMealWithUndo(id: string): Promise<void> {
    const entry = account.records.visible.get('mealEntries', id);
    if (entry)
      await deleteWithUndo('mealEntries', entry, t('food.day.deleted', { name: entry.name }));
  }

  return { addMeals, removeMeals, copyMealsWithUndo, deleteMealWithUndo };
}
