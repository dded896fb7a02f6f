import { type ReactNode, useState } from 'react';

import { isDateInRange, type IsoDate } from '@core/common/dates';
import { type CurrentPlan, getPlanWeekRange } from '@core/training/currentPlan';

import { useDistinctLogs } from '@/hooks/training/useLogHistory';
import { t } from '@/i18n';

import { ListCard } from '../../Card';
import { Section } from '../../Section';
import { WeekPicker, WeekStepper } from '../../WeekPicker';
import { WorkoutLogRow } from '../history/WorkoutLogRow';
import { PlanProgressCard } from './PlanProgressCard';
import { WeekSchedule } from './WeekSchedule';

/** One week of the plan at a time, starting with the current one. */
export function PlanWeeks({ plan, today }: { plan: CurrentPlan; today: IsoDate }): ReactNode {
  const [requestedWeek, setRequestedWeek] = useState(plan.currentWeek);
  const [requestedDate, setRequestedDate] = useState(today);
  // The coach can shorten the plan while it is open.
  const weekNumber = Math.min(requestedWeek, plan.assignment.weeks);
  const week = getPlanWeekRange(plan.assignment, weekNumber);
  const selectedDate = isDateInRange(requestedDate, week) ? requestedDate : null;
  const entries = plan.entries.filter(({ date }) => isDateInRange(date, week));
  const otherLogs = useDistinctLogs(week).filter(
    ({ id }) => !plan.entries.some(({ log }) => log?.id === id),
  );

  return (
    <>
      <PlanProgressCard plan={plan} week={weekNumber} />
      <WeekStepper
        week={week}
        hasPrevious={weekNumber > 1}
        hasNext={weekNumber < plan.assignment.weeks}
        onStep={(weekOffset) => setRequestedWeek(weekNumber + weekOffset)}
      />
      <WeekPicker
        week={week}
        tone="training"
        selectedDate={selectedDate}
        markedDates={new Set(entries.map(({ date }) => date))}
        onSelect={setRequestedDate}
      />
      <WeekSchedule week={week} entries={entries} selectedDate={selectedDate} />
      {otherLogs.length > 0 && (
        <Section title={t('schedule.otherWorkouts')}>
          <ListCard>
            {otherLogs.map((log) => (
              <WorkoutLogRow key={log.id} log={log} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
