import { type ReactNode, useState } from 'react';

import { AddFoodFooter } from '@/components/food/AddFoodFooter';
import { AddFoodShortcuts } from '@/components/food/AddFoodShortcuts';
import { FoodSearchResults } from '@/components/food/FoodSearchResults';
import { FoodSuggestions } from '@/components/food/FoodSuggestions';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { Text } from '@/components/Text';
import { useAddedMeals } from '@/hooks/food/useAddedMeals';
import { useFrequentFoods } from '@/hooks/food/useFrequentFoods';
import { useMealDestination } from '@/hooks/food/useMealDestination';
import { useSearchText } from '@/hooks/food/useSearchText';
import { useToday } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { listSlotOptions } from '@/lib/food/formatFood';
import { formatRelativeDate } from '@/lib/formatDate';

export default function AddFoodScreen(): ReactNode {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { date, slot: initialSlot } = useMealDestination();
  const [slot, setSlot] = useState(initialSlot);
  const addedEntries = useAddedMeals(date);
  const [searchText, setSearchText] = useSearchText(addedEntries.length);
  const query = searchText.trim();
  const { allFoods, slotFoods } = useFrequentFoods(
    slot,
    addedEntries,
    query === '' ? 'suggestions' : 'search',
  );
  const destination = { date, slot };
  const listProps = {
    destination,
    addedEntries: addedEntries.filter((entry) => entry.slot === slot),
  };

  return (
    <Screen
      header={
        <>
          <NavigationHeader
            title={t('food.add.title')}
            dismissal="close"
            trailing={
              <Text variant="caption" color="secondary">
                {formatRelativeDate(date, today)}
              </Text>
            }
          />
          <SegmentedTabs
            hasTwoColumns={isLargeText}
            options={listSlotOptions()}
            value={slot}
            onChange={setSlot}
          />
          <SearchInput
            label={t('food.add.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      footer={addedEntries.length > 0 && <AddFoodFooter addedEntries={addedEntries} />}
    >
      {query === '' ? (
        <>
          <AddFoodShortcuts destination={destination} />
          <FoodSuggestions allFoods={allFoods} slotFoods={slotFoods} {...listProps} />
        </>
      ) : (
        <FoodSearchResults query={query} ownFoods={allFoods} {...listProps} />
      )}
    </Screen>
  );
}
