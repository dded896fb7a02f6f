import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { isSameServing } from '@core/food/meals';

import type { FrequentFoods } from '@/hooks/food/useFrequentFoods';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { QuickAddList, type QuickAddProps } from './QuickAddList';

const MAX_SUGGESTION_COUNT = 15;

/** Her frequent foods for the slot, or for any slot until this one has a history. */
export function FoodSuggestions({
  allFoods,
  slotFoods,
  ...listProps
}: FrequentFoods & QuickAddProps): ReactNode {
  const hasSlotHistory = slotFoods.length > 0;
  const suggestions = (hasSlotHistory ? slotFoods : allFoods).slice(0, MAX_SUGGESTION_COUNT);
  const otherAddedEntries = listProps.addedEntries.filter(
    (entry) => !suggestions.some((food) => isSameServing(entry, food)),
  );
  if (suggestions.length === 0 && otherAddedEntries.length === 0) {
    return (
      <EmptyState
        icon={Utensils}
        tone="nutrition"
        title={t('food.add.emptyTitle')}
        message={t('food.add.emptyMessage')}
      />
    );
  }
  return (
    <>
      <QuickAddList title={t('food.add.justAdded')} foods={otherAddedEntries} {...listProps} />
      <QuickAddList
        title={t(
          hasSlotHistory ? `food.add.frequent.${listProps.destination.slot}` : 'food.add.ownFoods',
        )}
        foods={suggestions}
        {...listProps}
      />
    </>
  );
}
