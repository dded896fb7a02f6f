import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getIsoWeekday,
  getMonth,
  getWeekRange,
  ISO_WEEKDAYS,
  type IsoDate,
  listDates,
} from '@core/common/dates';

import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatFullDate, formatWeekday } from '@/lib/formatDate';
import { RADII, SIZES, SPACING, type Tone, usePalette } from '@/theme';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.4;

export interface CalendarDay {
  marker: 'filled' | 'tinted' | 'none';
  /** Makes the day a checkbox. A day without it is a button. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Follows the date in the accessible name. */
  description?: string;
}

interface MonthCalendarProps {
  /** A date in the month that is shown first. The default is today. */
  initialDate?: IsoDate;
  /** The date with a ring. The default is today. */
  selectedDate?: IsoDate;
  tone: Tone;
  /** Not called for a future date. */
  getDay: (date: IsoDate) => CalendarDay;
  onPressDate: (date: IsoDate) => void;
}

interface DayCellProps extends CalendarDay {
  date: IsoDate;
  tone: Tone;
  hasRing: boolean;
  onPress: () => void;
}

const FUTURE_DAY: CalendarDay = { marker: 'none', isDisabled: true };

/** Returns the Monday-to-Sunday weeks that overlap `month`, which is formatted `YYYY-MM`. */
function listWeeks(month: string): IsoDate[][] {
  const { from } = getWeekRange(`${month}-01`);
  return listDates({ from, to: `${month}-${dayjs(month).daysInMonth()}` })
    .filter((date) => getIsoWeekday(date) === 1)
    .map((monday) => listDates(getWeekRange(monday)));
}

function DayCell({ date, tone, hasRing, onPress, marker, ...day }: DayCellProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = {
    filled: palette[tone].text,
    tinted: palette[tone].tint,
    none: undefined,
  }[marker];
  const textColor = ({ filled: 'inverse', tinted: tone, none: 'tertiary' } as const)[marker];
  return (
    <Touchable
      role={day.isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={day.isChecked}
      aria-label={[formatFullDate(date), day.description].filter(Boolean).join(', ')}
      disabled={day.isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, hasRing && { borderColor: palette.text.primary }]}>
        <View style={[styles.marker, { backgroundColor }]}>
          <Text variant="numberSmall" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {dayjs(date).date()}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/** A month of days that can be pressed up to today, with buttons to change the month. */
export function MonthCalendar({
  initialDate,
  selectedDate,
  tone,
  getDay,
  onPressDate,
}: MonthCalendarProps): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(initialDate ?? today));
  const shiftMonth = (offset: number): void =>
    setMonth(dayjs(month).add(offset, 'month').format('YYYY-MM'));

  function renderDate(date: IsoDate): ReactNode {
    if (getMonth(date) !== month) return <View key={date} style={styles.cell} />;
    return (
      <DayCell
        key={date}
        {...(date > today ? FUTURE_DAY : getDay(date))}
        date={date}
        tone={tone}
        hasRing={date === (selectedDate ?? today)}
        onPress={() => onPressDate(date)}
      />
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <Text role="heading" aria-live="polite" variant="rowTitle" align="center">
          {dayjs(month).format('MMMM YYYY')}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('common.nextMonth')}
          disabled={month >= getMonth(today)}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none" style={styles.header}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            color="tertiary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.cell}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </Row>
      {listWeeks(month).map((week) => (
        <Row key={week[0]} gap="none">
          {week.map(renderDate)}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt targets and the border are wider than the content of a 320 pt screen.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * SIZES.touchTarget + 2,
    paddingBottom: SPACING.sm,
  },
  header: { paddingVertical: SPACING.xs },
  cell: { flex: 1, alignItems: 'center' },
  ring: { padding: 2, borderWidth: 1.5, borderColor: 'transparent', borderRadius: RADII.round },
  marker: {
    width: 35,
    height: 35,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
});
