import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { type Food, getDefaultServing } from '@core/food/catalog';
import type { MealDestination } from '@core/food/meals';

import { useFoodSearch } from '@/hooks/food/useFoodCatalog';
import { useMealFormatter } from '@/hooks/food/useFoodFormatters';
import { t } from '@/i18n';
import { convertServingToMeal } from '@/lib/food/formatFood';

import { ListCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { CatalogCredit } from './CatalogCredit';

export function CatalogResults({
  query,
  destination,
}: {
  query: string;
  destination: MealDestination;
}): ReactNode {
  const search = useFoodSearch(query);
  const formatMeal = useMealFormatter();

  function renderFoods(foods: Food[]): ReactNode {
    if (foods.length === 0) {
      return (
        <EmptyState
          icon={Search}
          tone="nutrition"
          title={t('food.search.emptyTitle')}
          message={t('food.search.emptyMessage')}
        />
      );
    }
    return (
      <>
        <ListCard>
          {foods.map((food) => (
            <ListRow
              key={food.id}
              title={food.name}
              titleVariant="bodyMedium"
              subtitle={formatMeal(convertServingToMeal(food, getDefaultServing(food)))}
              onPress={() =>
                router.push({
                  pathname: '/add-serving',
                  params: { ...destination, foodId: food.id },
                })
              }
            />
          ))}
        </ListCard>
        <CatalogCredit />
      </>
    );
  }

  return (
    <Section title={t('food.search.catalog')}>
      <QueryView query={search}>{renderFoods}</QueryView>
    </Section>
  );
}
