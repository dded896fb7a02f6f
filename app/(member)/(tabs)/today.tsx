import type { ReactNode } from 'react';

import { TodayActivity } from '@/components/devices/TodayActivity';
import { TodayFood } from '@/components/food/TodayFood';
import { TodayHabits } from '@/components/habits/TodayHabits';
import { NextReminder } from '@/components/reminders/NextReminder';
import { ReminderNotices } from '@/components/reminders/ReminderNotices';
import { Screen } from '@/components/Screen';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { LogButtons } from '@/components/today/LogButtons';
import { TodayHeader } from '@/components/today/TodayHeader';
import { WaitingForCoach } from '@/components/today/WaitingForCoach';
import { TodayWorkout } from '@/components/training/TodayWorkout';
import { ActivePauseNotice } from '@/components/wellbeing/ActivePauseNotice';
import { TodayWellbeing } from '@/components/wellbeing/TodayWellbeing';
import { useGoalCelebration } from '@/hooks/progress/useGoalCelebration';
import { useAccount, useUser } from '@/hooks/useAccount';

export default function TodayScreen(): ReactNode {
  const { refresh } = useAccount();
  const { coachId } = useUser();
  useGoalCelebration();
  return (
    <Screen header={<TodayHeader />} footer={<LogButtons />} onRefresh={refresh}>
      <InitialSyncGate>
        <ReminderNotices />
        <ActivePauseNotice />
        {coachId === null && <WaitingForCoach />}
        <TodayWorkout />
        <TodayHabits />
        <TodayFood />
        <TodayActivity />
        <TodayWellbeing />
        <NextReminder />
      </InitialSyncGate>
    </Screen>
  );
}
