import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';
import { MEAL_SLOTS } from '@core/food/schemas';

import { CalendarButton, MealWeekPicker } from '@/components/food/MealDatePicker';
import { NutritionSummary } from '@/components/food/NutritionSummary';
import { SlotCard } from '@/components/food/SlotCard';
import { Screen } from '@/components/Screen';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { TabHeader } from '@/components/TabHeader';
import { useMealsOnDate, useNutritionTarget } from '@/hooks/food/useMeals';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useDateParam } from '@/hooks/useDateParam';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/lib/formatDate';

export default function FoodScreen(): ReactNode {
  const { refresh } = useAccount();
  const today = useToday();
  const date = useDateParam();
  const entries = useMealsOnDate(date);
  const target = useNutritionTarget(date);

  // Without the parameter, the screen follows today past midnight.
  function selectDate(selectedDate: IsoDate): void {
    router.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  return (
    <Screen
      header={
        <TabHeader
          overline={t('common.tabs.food')}
          title={formatRelativeDate(date, today)}
          action={<CalendarButton date={date} maxDate={today} onSelect={selectDate} />}
        />
      }
      onRefresh={refresh}
    >
      <InitialSyncGate>
        <MealWeekPicker date={date} maxDate={today} onSelect={selectDate} />
        <NutritionSummary entries={entries} target={target} />
        {MEAL_SLOTS.map((slot) => (
          <SlotCard key={slot} date={date} slot={slot} />
        ))}
      </InitialSyncGate>
    </Screen>
  );
}
