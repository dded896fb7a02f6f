import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import type { CurrentPlan } from '@core/training/currentPlan';

import { useCoachFirstName } from '@/hooks/training/useCoachFirstName';
import { t } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';
import { formatPlanProgress } from '@/lib/training/formatTraining';

import { Button } from '../../Button';
import { IllustratedCard } from '../../IllustratedCard';
import { Notice } from '../../Notice';

/** Explains a missing, upcoming or finished plan. Renders nothing for a running one. */
export function PlanPhaseNotice({ plan }: { plan: CurrentPlan | null }): ReactNode {
  const name = useCoachFirstName();
  if (!plan) {
    const messageKey = name ? 'schedule.noPlan.message' : 'schedule.noPlan.messageWithoutCoach';
    return (
      <IllustratedCard
        illustration="lunge"
        title={t('schedule.noPlan.title')}
        message={t(messageKey, { name })}
      />
    );
  }
  if (plan.phase === 'running') return null;
  if (plan.phase === 'upcoming') {
    const date = formatFullDate(plan.assignment.startDate);
    return (
      <Notice tone="training" icon={CalendarDays} message={t('schedule.startsOn', { date })} />
    );
  }
  return (
    <IllustratedCard
      illustration="stretch"
      title={t('schedule.finished.title')}
      message={t('schedule.finished.message', { summary: formatPlanProgress(plan) })}
    >
      {name !== null && (
        <Button
          label={t('schedule.finished.action', { name })}
          onPress={() => router.navigate('/chat')}
        />
      )}
    </IllustratedCard>
  );
}
