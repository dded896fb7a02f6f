import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';
import { hasCycleData } from '@core/wellbeing/cycle';
import type { CycleEntry } from '@core/wellbeing/schemas';

import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { formatSymptoms } from '@/lib/wellbeing/formatWellbeing';

import { type CalendarDay, MonthCalendar } from '../MonthCalendar';

function describeEntry(entry: CycleEntry | undefined): CalendarDay {
  if (!entry || !hasCycleData(entry)) return { marker: 'none' };
  return entry.isPeriodDay
    ? { marker: 'filled', description: t('wellbeing.cycle.periodDay') }
    : { marker: 'tinted', description: formatSymptoms(entry) };
}

export function CycleCalendar({
  selectedDate,
  onSelect,
}: {
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}): ReactNode {
  const entriesByDate = new Map(useRecords('cycleEntries').map((entry) => [entry.date, entry]));
  return (
    <MonthCalendar
      tone="training"
      selectedDate={selectedDate}
      getDay={(date) => describeEntry(entriesByDate.get(date))}
      onPressDate={onSelect}
    />
  );
}
