import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';

import { useInterimSchedule } from '@/hooks/plans/useInterimSchedule';
import { formatRelativeDate } from '@/lib/formatDate';

import { ScheduleEntryRow } from '../training/plan/ScheduleEntryRow';
import { InterimSchedule } from './InterimSchedule';

export function MemberInterimSchedule({ today }: { today: IsoDate }): ReactNode {
  const entries = useInterimSchedule(today);
  return (
    <InterimSchedule
      entries={entries}
      renderEntry={(entry) => (
        <ScheduleEntryRow
          key={entry.workout.id}
          entry={entry}
          overline={formatRelativeDate(entry.date, today)}
        />
      )}
    />
  );
}
