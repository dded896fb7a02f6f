import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { getFoodKey } from '@core/food/frequentFoods';
import { isSameServing } from '@core/food/meals';

import type { FrequentFoods } from '@/hooks/food/useFrequentFoods';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { QuickAddList, type QuickAddProps } from './QuickAddList';

const MAX_SUGGESTION_COUNT = 15;

/** Her frequent foods for the slot, followed by those of other slots while there is room. */
export function FoodSuggestions({
  allFoods,
  slotFoods,
  ...listProps
}: FrequentFoods & QuickAddProps): ReactNode {
  const slotSuggestions = slotFoods.slice(0, MAX_SUGGESTION_COUNT);
  const slotKeys = new Set(slotSuggestions.map(getFoodKey));
  const otherSuggestions = allFoods
    .filter((food) => !slotKeys.has(getFoodKey(food)))
    .slice(0, MAX_SUGGESTION_COUNT - slotSuggestions.length);
  const suggestions = [...slotSuggestions, ...otherSuggestions];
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
        title={t(`food.add.frequent.${listProps.destination.slot}`)}
        foods={slotSuggestions}
        {...listProps}
      />
      <QuickAddList
        title={t(slotSuggestions.length > 0 ? 'food.add.otherFoods' : 'food.add.ownFoods')}
        foods={otherSuggestions}
        {...listProps}
      />
    </>
  );
}
