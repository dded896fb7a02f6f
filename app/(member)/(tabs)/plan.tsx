import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { IconAvatar } from '@/components/Avatar';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MemberInterimSchedule } from '@/components/plans/MemberInterimSchedule';
import { Screen } from '@/components/Screen';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { TabHeader } from '@/components/TabHeader';
import { LogWorkoutButton } from '@/components/training/plan/LogWorkoutButton';
import { PlanPhaseNotice } from '@/components/training/plan/PlanPhaseNotice';
import { PlanWeeks } from '@/components/training/plan/PlanWeeks';
import { ActivePauseNotice } from '@/components/wellbeing/ActivePauseNotice';
import { useCoachFirstName } from '@/hooks/training/useCoachFirstName';
import { useCurrentPlan } from '@/hooks/training/useSchedule';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';

export default function PlanScreen(): ReactNode {
  const { refresh } = useAccount();
  const today = useToday();
  const plan = useCurrentPlan();
  const coachName = useCoachFirstName();
  const overline = coachName ? t('schedule.withCoach', { name: coachName }) : t('common.tabs.plan');
  return (
    <Screen
      header={
        <TabHeader overline={overline} title={plan?.assignment.title ?? t('schedule.title')} />
      }
      footer={<LogWorkoutButton label={t(plan ? 'schedule.logAnother' : 'schedule.logWorkout')} />}
      onRefresh={refresh}
    >
      <InitialSyncGate>
        <ActivePauseNotice />
        <MemberInterimSchedule today={today} />
        <PlanPhaseNotice plan={plan} />
        {plan && <PlanWeeks key={`${plan.assignment.id}:${today}`} plan={plan} today={today} />}
        <ListCard>
          <ListRow
            leading={<IconAvatar icon={ClipboardList} tone="training" />}
            title={t('training.history.title')}
            subtitle={t('training.history.subtitle')}
            onPress={() => router.navigate('/workout-history')}
          />
        </ListCard>
      </InitialSyncGate>
    </Screen>
  );
}
