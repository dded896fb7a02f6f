import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type DateRange, getIsoWeekday, type IsoDate, listDates } from '@core/common/dates';
import type { ScheduleEntry } from '@core/training/schedule';

import { t } from '@/i18n';
import { formatWeekday } from '@/lib/formatDate';
import { createStyles, RADII, SPACING } from '@/theme';

import { ListCard } from '../../Card';
import { ListRow } from '../../ListRow';
import { IconTile } from '../IconTile';
import { ScheduleEntryRow } from './ScheduleEntryRow';

interface WeekScheduleProps {
  week: DateRange;
  entries: readonly ScheduleEntry[];
  selectedDate: IsoDate | null;
}

function RestRow({ overline, title }: { overline?: string; title: string }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={Leaf} tone="nutrition" />}
      overline={overline}
      title={title}
      subtitle={t('schedule.restDayMessage')}
    />
  );
}

/** Lists the week's workouts. The selected day is marked, and is listed even as a rest day. */
export function WeekSchedule({ week, entries, selectedDate }: WeekScheduleProps): ReactNode {
  const styles = useStyles();

  function renderDay(date: IsoDate): ReactNode[] {
    const overline = formatWeekday(getIsoWeekday(date), 'long');
    const isSelected = date === selectedDate;
    const rows = entries
      .filter((entry) => entry.date === date)
      .map((entry) => (
        <ScheduleEntryRow key={entry.workout.id} entry={entry} overline={overline} />
      ));
    if (isSelected && rows.length === 0) {
      rows.push(<RestRow key={date} overline={overline} title={t('schedule.restDay')} />);
    }
    return rows.map((row) => (
      <View key={row.key}>
        {row}
        {isSelected && <View style={styles.selectionMarker} />}
      </View>
    ));
  }

  const rows = listDates(week).flatMap(renderDay);
  return <ListCard>{rows.length > 0 ? rows : <RestRow title={t('schedule.restWeek')} />}</ListCard>;
}

const useStyles = createStyles((palette) => ({
  selectionMarker: {
    position: 'absolute',
    top: SPACING.lg,
    bottom: SPACING.lg,
    left: 5,
    width: 3,
    borderRadius: RADII.round,
    backgroundColor: palette.text.primary,
  },
}));
