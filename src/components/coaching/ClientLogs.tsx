import { type ReactNode, useState } from 'react';

import type { ClientSummary } from '@core/coaching/schemas';
import { addDays, getWeekRange, type IsoDate } from '@core/common/dates';
import { listDistinctWorkouts } from '@core/devices/distinctWorkouts';
import { listMeals } from '@core/food/meals';
import type { RecordReader } from '@core/sync/RecordSet';

import { useClientRecords } from '@/hooks/useClientRecords';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/lib/formatDate';

import { Card, ListCard } from '../Card';
import { FoodDay } from '../food/FoodDay';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { Text } from '../Text';
import { WeekPicker, WeekStepper } from '../WeekPicker';
import { ClientWorkoutRow } from './ClientWorkoutRow';

function WeekWorkouts({ records, today }: { records: RecordReader; today: IsoDate }): ReactNode {
  const logs = listDistinctWorkouts(records.list('workoutLogs')).reverse();
  if (logs.length === 0) {
    return (
      <Card>
        <Text color="secondary">{t('coaching.workouts.noneInWeek')}</Text>
      </Card>
    );
  }
  return (
    <ListCard>
      {logs.map((log) => (
        <ClientWorkoutRow key={log.id} log={log} today={today} />
      ))}
    </ListCard>
  );
}

/** One week of a client's workouts, and her food on one of its days. */
export function ClientLogs({ client: { id, today } }: { client: ClientSummary }): ReactNode {
  const [selectedDate, setSelectedDate] = useState(today);
  const date = selectedDate > today ? today : selectedDate;
  const week = getWeekRange(date);
  const query = useClientRecords(id, {
    ...week,
    collections: ['workoutLogs', 'mealEntries', 'nutritionTargets'],
  });
  return (
    <>
      <WeekStepper
        week={week}
        hasNext={week.to < today}
        onStep={(weekOffset) => setSelectedDate(addDays(date, 7 * weekOffset))}
      />
      <QueryView query={query}>
        {(records) => (
          <>
            <Section title={t('coaching.workouts.title')}>
              <WeekWorkouts records={records} today={today} />
            </Section>
            <Section title={t('common.tabs.food')} detail={formatRelativeDate(date, today)}>
              <WeekPicker
                week={week}
                tone="nutrition"
                selectedDate={date}
                markedDates={new Set(listMeals(records, week).map((entry) => entry.date))}
                maxDate={today}
                onSelect={setSelectedDate}
              />
              <FoodDay records={records} date={date} />
            </Section>
          </>
        )}
      </QueryView>
    </>
  );
}
