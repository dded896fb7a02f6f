import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';

import { addDays, type IsoDate } from '@core/common/dates';
import { getMealContent } from '@core/food/meals';
import type { MealSlot } from '@core/food/schemas';

import { Button } from '@/components/Button';
import { SingleChoiceChips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { CalendarButton, MealWeekPicker } from '@/components/food/MealDatePicker';
import { MealSelection } from '@/components/food/MealSelection';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { useMealActions } from '@/hooks/food/useMealActions';
import { useMealDestination } from '@/hooks/food/useMealDestination';
import { useMealsOnDate } from '@/hooks/food/useMeals';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { listSlotOptions } from '@/lib/food/formatFood';
import { closeScreen } from '@/lib/navigation';

export default function CopyMealsScreen(): ReactNode {
  const { date } = useMealDestination();
  const previousDate = addDays(date, -1);
  const [sourceDate, setSourceDate] = useState(previousDate);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [slot, setSlot] = useState<MealSlot | null>(null);
  const entries = useMealsOnDate(sourceDate);
  const selectedEntries = entries.filter(({ id }) => selectedIds.includes(id));
  const { copyMealsWithUndo } = useMealActions();

  const [copySelection] = useAction(async () => {
    await copyMealsWithUndo(
      selectedEntries.map((entry) => ({
        ...getMealContent(entry),
        date,
        slot: slot ?? entry.slot,
      })),
    );
    // Removes the button, which would still receive taps during the closing animation.
    setSelectedIds([]);
    closeScreen();
  });

  function selectSourceDate(selectedDate: IsoDate): void {
    setSourceDate(selectedDate);
    setSelectedIds([]);
  }

  const dateProps = { date: sourceDate, maxDate: previousDate, onSelect: selectSourceDate };
  return (
    <Screen
      header={
        <NavigationHeader
          title={t('food.copy.title')}
          dismissal="close"
          trailing={<CalendarButton {...dateProps} />}
        />
      }
      footer={
        selectedEntries.length > 0 && (
          <>
            <FieldFrame label={t('food.copy.destination')}>
              <SingleChoiceChips
                isScrollable
                label={t('food.copy.destination')}
                options={[{ value: null, label: t('food.copy.sameSlot') }, ...listSlotOptions()]}
                value={slot}
                onChange={setSlot}
              />
            </FieldFrame>
            <Button
              label={t('food.copy.confirm', { count: selectedEntries.length })}
              onPress={copySelection}
            />
          </>
        )
      }
    >
      <MealWeekPicker {...dateProps} />
      {entries.length > 0 ? (
        <MealSelection entries={entries} selectedIds={selectedIds} onChange={setSelectedIds} />
      ) : (
        <EmptyState
          icon={Copy}
          tone="nutrition"
          title={t('food.copy.emptyTitle')}
          message={t('food.copy.emptyMessage')}
        />
      )}
    </Screen>
  );
}
