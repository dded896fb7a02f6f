import type { ReactNode } from 'react';

import { useCoachFirstName } from '@/hooks/training/useCoachFirstName';
import { useDistinctLogs } from '@/hooks/training/useLogHistory';
import { useTodayEntries } from '@/hooks/training/useSchedule';
import { useWorkoutInProgress } from '@/hooks/training/useWorkoutDraft';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { WorkoutLogRow } from './history/WorkoutLogRow';
import { ScheduleEntryRow } from './plan/ScheduleEntryRow';
import { PlanStatusRow } from './today/PlanStatusRow';
import { ResumeWorkoutCard, StartWorkoutCard } from './today/WorkoutCards';

/** The workout in progress, today's scheduled workouts and today's logs. */
export function TodayWorkout(): ReactNode {
  const today = useToday();
  const coachName = useCoachFirstName();
  const inProgress = useWorkoutInProgress();
  const logs = useDistinctLogs({ from: today, to: today });
  const entries = useTodayEntries(today).filter(
    ({ workout, log }) => workout.id !== inProgress?.workoutId && log?.date !== today,
  );
  const dueEntries = entries.filter(({ status }) => status === 'today');
  const otherEntries = entries.filter(({ status }) => status !== 'today');
  const hasOwnWorkout =
    inProgress !== null || entries.length > 0 || logs.some(({ source }) => source !== 'import');
  const showsPlanStatus = coachName !== null && !hasOwnWorkout;

  return (
    <>
      {inProgress && <ResumeWorkoutCard workoutId={inProgress.workoutId} />}
      {dueEntries.map(({ workout }) => (
        <StartWorkoutCard key={workout.id} workout={workout} />
      ))}
      {(showsPlanStatus || otherEntries.length + logs.length > 0) && (
        <ListCard>
          {showsPlanStatus && <PlanStatusRow coachName={coachName} today={today} />}
          {otherEntries.map((entry) => (
            <ScheduleEntryRow key={entry.workout.id} entry={entry} overline={t('common.today')} />
          ))}
          {logs.map((log) => (
            <WorkoutLogRow key={log.id} log={log} overline={t('schedule.doneToday')} />
          ))}
        </ListCard>
      )}
    </>
  );
}
