import type { ReactNode } from 'react';

import type { ScheduleEntry } from '@core/training/schedule';

import { t } from '@/i18n';

import { ListCard } from '../Card';
import { Section } from '../Section';

/** A plan can start a year ahead, so only the nearest workouts are listed. */
const MAX_ROW_COUNT = 7;

interface InterimScheduleProps {
  entries: readonly ScheduleEntry[];
  renderEntry: (entry: ScheduleEntry) => ReactNode;
}

/** The workouts that remain of the previous plan until the active one starts. */
export function InterimSchedule({ entries, renderEntry }: InterimScheduleProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section
      title={t('plans.interimTitle')}
      detail={t('plans.workoutCount', { count: entries.length })}
    >
      <ListCard>{entries.slice(0, MAX_ROW_COUNT).map(renderEntry)}</ListCard>
    </Section>
  );
}
