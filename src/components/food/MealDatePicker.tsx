import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { addDays, getWeekRange, type IsoDate } from '@core/common/dates';

import { useMealsInRange } from '@/hooks/food/useMeals';
import { t } from '@/i18n';

import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { PickerDialog } from '../PickerDialog';
import { WeekPicker, WeekStepper } from '../WeekPicker';

interface DateSelectionProps {
  date: IsoDate;
  maxDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** The week of `date`, with a dot on each day that has meals. */
export function MealWeekPicker({ date, maxDate, onSelect }: DateSelectionProps): ReactNode {
  const week = getWeekRange(date);
  const loggedDates = new Set(useMealsInRange(week).map((entry) => entry.date));

  function stepWeek(weekOffset: number): void {
    const steppedDate = addDays(date, 7 * weekOffset);
    onSelect(steppedDate > maxDate ? maxDate : steppedDate);
  }

  return (
    <Column gap="sm">
      <WeekStepper week={week} hasNext={week.to < maxDate} onStep={stepWeek} />
      <WeekPicker
        week={week}
        tone="nutrition"
        selectedDate={date}
        markedDates={loggedDates}
        maxDate={maxDate}
        onSelect={onSelect}
      />
    </Column>
  );
}

export function CalendarButton({ date, maxDate, onSelect }: DateSelectionProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Calendar}
        label={t('common.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerDialog
          mode="date"
          title={t('common.chooseDate')}
          initialValue={date}
          maxDate={maxDate}
          onConfirm={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
