import { type ReactNode, useState } from 'react';

import { isDateInRange, type IsoDate } from '@core/common/dates';
import { isWorkoutEditable } from '@core/plans/assignments';
import type { RecordReader } from '@core/sync/RecordSet';
import { type CurrentPlan, getPlanWeekRange } from '@core/training/currentPlan';

import { t } from '@/i18n';

import { ListCard } from '../../Card';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';
import { PlanProgressCard } from '../../training/plan/PlanProgressCard';
import { WeekStepper } from '../../WeekPicker';
import { ClientScheduleRow } from './ClientScheduleRow';

interface ClientScheduleProps {
  plan: CurrentPlan;
  records: RecordReader;
  /** In the client's time zone. */
  today: IsoDate;
}

export function ClientSchedule({ plan, records, today }: ClientScheduleProps): ReactNode {
  const [selectedWeek, setSelectedWeek] = useState(plan.currentWeek);
  const week = Math.min(selectedWeek, plan.assignment.weeks);
  const range = getPlanWeekRange(plan.assignment, week);
  const entries = plan.entries.filter(({ date }) => isDateInRange(date, range));

  return (
    <>
      <PlanProgressCard plan={plan} week={week} />
      <WeekStepper
        week={range}
        hasPrevious={week > 1}
        hasNext={week < plan.assignment.weeks}
        onStep={(weekOffset) => setSelectedWeek(week + weekOffset)}
      />
      <ListCard>
        {entries.map((entry) => (
          <ClientScheduleRow key={entry.workout.id} entry={entry} records={records} today={today} />
        ))}
        {entries.length === 0 && (
          <ListRow titleVariant="bodyMedium" title={t('schedule.restWeek')} />
        )}
      </ListCard>
      {entries.some(({ workout }) => isWorkoutEditable(records, workout, today)) && (
        <Text variant="caption" color="tertiary" align="center">
          {t('plans.client.adjustHint')}
        </Text>
      )}
    </>
  );
}
