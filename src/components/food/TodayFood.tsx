import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { type Nutrients, sumNutrients } from '@core/food/nutrients';

import { useMealsOnDate, useNutritionTarget } from '@/hooks/food/useMeals';
import { useUser } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatKcal } from '@/lib/food/formatFood';

import { IconAvatar } from '../Avatar';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { NutritionSummary } from './NutritionSummary';

function describeRemainingEnergy(entries: readonly Nutrients[], target: Nutrients): string {
  const remainingKcal = target.kcal - sumNutrients(entries).kcal;
  return remainingKcal > 0
    ? t('food.summary.remaining', { kcal: formatKcal(remainingKcal) })
    : t('food.summary.reached');
}

function FirstMealPrompt(): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={t('food.summary.emptyTitle')}
        subtitle={t('food.summary.emptyMessage')}
        leading={<IconAvatar icon={Utensils} tone="nutrition" />}
        trailing={<Icon icon={Plus} />}
        onPress={() => router.push('/add-food')}
      />
    </ListCard>
  );
}

export function TodayFood(): ReactNode {
  const today = useToday();
  const entries = useMealsOnDate(today);
  const target = useNutritionTarget(today);
  const { areCaloriesHidden } = useUser();
  if (entries.length === 0 && !target) return <FirstMealPrompt />;

  return (
    <Section
      title={t('common.tabs.food')}
      detail={target && !areCaloriesHidden ? describeRemainingEnergy(entries, target) : undefined}
    >
      {entries.length > 0 ? (
        <NutritionSummary
          entries={entries}
          target={target}
          onPress={() => router.navigate('/food')}
        />
      ) : (
        <FirstMealPrompt />
      )}
    </Section>
  );
}
