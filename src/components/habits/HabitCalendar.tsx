import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';
import { getHabitDayStatus, type HabitDayStatus } from '@core/habits/dayStatus';
import { getHabitCheckId } from '@core/habits/schemas';
import { isHabitDone } from '@core/habits/streaks';

import { useCheckHabit } from '@/hooks/habits/useCheckHabit';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/lib/formatDate';
import { playTapHaptic } from '@/lib/haptics';

import { ListCard } from '../Card';
import { CheckMark } from '../Checkbox';
import { ListRow } from '../ListRow';
import { type CalendarDay, MonthCalendar } from '../MonthCalendar';
import { SyncTag } from '../sync/SyncTag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { HabitHistoryProps } from './RecentChecks';

const CALENDAR_DAYS: Record<HabitDayStatus, CalendarDay> = {
  checked: { marker: 'filled', isChecked: true },
  unchecked: { marker: 'tinted', isChecked: false },
  beforeCreation: { marker: 'none', isChecked: false },
  unscheduled: { marker: 'none', isChecked: false, isDisabled: true },
};

/** A checkbox for `focusedDate`, above a calendar that opens on its month. */
export function HabitCalendar({
  records,
  habit,
  today,
  focusedDate,
}: HabitHistoryProps & { focusedDate: IsoDate }): ReactNode {
  const checkHabit = useCheckHabit(habit.id);
  const status = getHabitDayStatus(records, habit, focusedDate);
  const isChecked = status === 'checked';
  const dateLabel = formatRelativeDate(focusedDate, today);

  function toggleCheck(date: IsoDate): void {
    playTapHaptic();
    void checkHabit(date, !isHabitDone(records, habit.id, date));
  }

  return (
    <>
      {status !== 'unscheduled' && (
        <ListCard>
          <Touchable
            role="checkbox"
            aria-label={dateLabel}
            aria-checked={isChecked}
            onPress={() => toggleCheck(focusedDate)}
          >
            <ListRow
              title={dateLabel}
              value={t(isChecked ? 'habits.status.checked' : 'habits.status.unchecked')}
              leading={<CheckMark isChecked={isChecked} />}
              accessory={
                <SyncTag collection="habitChecks" id={getHabitCheckId(habit.id, focusedDate)} />
              }
            />
          </Touchable>
        </ListCard>
      )}
      <MonthCalendar
        tone="habit"
        initialDate={focusedDate}
        getDay={(date) => CALENDAR_DAYS[getHabitDayStatus(records, habit, date)]}
        onPressDate={toggleCheck}
      />
      <Text variant="caption" color="tertiary">
        {t('habits.calendarHint')}
      </Text>
    </>
  );
}
