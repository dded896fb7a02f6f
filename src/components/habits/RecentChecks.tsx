import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getIsoWeekday, getTrailingRange, type IsoDate, listDates } from '@core/common/dates';
import { getHabitDayStatus } from '@core/habits/dayStatus';
import type { Habit } from '@core/habits/schemas';
import type { RecordReader } from '@core/sync/RecordSet';

import { t } from '@/i18n';
import { formatWeekday } from '@/lib/formatDate';
import { createStyles, RADII } from '@/theme';

import { Row } from '../Layout';
import { Text } from '../Text';

const TEXT_COLORS = {
  checked: 'inverse',
  unchecked: 'habit',
  beforeCreation: 'tertiary',
  unscheduled: 'tertiary',
} as const;

export interface HabitHistoryProps {
  records: RecordReader;
  habit: Habit;
  today: IsoDate;
}

/** The seven days that end today. */
export function RecentChecks({ records, habit, today }: HabitHistoryProps): ReactNode {
  const styles = useStyles();
  const days = listDates(getTrailingRange(today, 7)).map((date) => ({
    date,
    status: getHabitDayStatus(records, habit, date),
  }));
  const summary = t('habits.recentSummary', {
    checkedCount: days.filter(({ status }) => status === 'checked').length,
    scheduledCount: days.filter(({ status }) => status === 'checked' || status === 'unchecked')
      .length,
  });
  return (
    <Row role="img" aria-label={summary} gap="xs">
      {days.map(({ date, status }) => (
        <View key={date} style={[styles.day, styles[status]]}>
          <Text variant="tag" color={TEXT_COLORS[status]} allowFontScaling={false}>
            {formatWeekday(getIsoWeekday(date), 'narrow')}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  day: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  checked: { backgroundColor: palette.habit.text },
  unchecked: { backgroundColor: palette.habit.tint },
  beforeCreation: { backgroundColor: palette.surface },
  unscheduled: { backgroundColor: palette.surface },
}));
