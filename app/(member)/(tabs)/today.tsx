import type { ReactNode } from 'react';

import { TodayActivity } from '@/components/devices/TodayActivity';
import { TodayFood } from '@/components/food/TodayFood';
import { TodayHabits } from '@/components/habits/TodayHabits';
import { IllustratedCard } from '@/components/IllustratedCard';
import { NextReminder } from '@/components/reminders/NextReminder';
import { ReminderNotices } from '@/components/reminders/ReminderNotices';
import { Screen } from '@/components/Screen';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { LogButtons } from '@/components/today/LogButtons';
import { TodayHeader } from '@/components/today/TodayHeader';
import { TodayWorkout } from '@/components/training/TodayWorkout';
import { IntakeInvitation } from '@/components/wellbeing/IntakeInvitation';
import { TodayPause } from '@/components/wellbeing/TodayPause';
import { TodayWellbeing } from '@/components/wellbeing/TodayWellbeing';
import { useGoalCelebration } from '@/hooks/progress/useGoalCelebration';
import { useAccount, useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

export default function TodayScreen(): ReactNode {
  const { refresh } = useAccount();
  const { coachId } = useUser();
  useGoalCelebration();
  return (
    <Screen header={<TodayHeader />} footer={<LogButtons />} onRefresh={refresh}>
      <InitialSyncGate>
        <ReminderNotices />
        <TodayPause />
        {coachId === null && (
          <IllustratedCard
            illustration="plank"
            title={t('accounts.waitingForCoach.title')}
            message={t('accounts.waitingForCoach.message')}
          >
            <IntakeInvitation />
          </IllustratedCard>
        )}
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
