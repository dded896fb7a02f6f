import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssignPlanEditor } from '@/components/plans/assign/AssignPlanEditor';
import { PendingScreen } from '@/components/plans/PendingScreen';
import { useClients } from '@/hooks/coaching/useClients';
import { usePlans } from '@/hooks/plans/usePlans';
import { t } from '@/i18n';

export default function AssignPlanScreen(): ReactNode {
  const { planId, memberId } = useLocalSearchParams<{ planId?: string; memberId?: string }>();
  const plansQuery = usePlans();
  const clientsQuery = useClients();

  if (!plansQuery.data) return <PendingScreen title={t('plans.assign.title')} query={plansQuery} />;
  if (!clientsQuery.data)
    return <PendingScreen title={t('plans.assign.title')} query={clientsQuery} />;
  return (
    <AssignPlanEditor
      plans={plansQuery.data.filter(({ workoutCount }) => workoutCount > 0)}
      clients={clientsQuery.data}
      initialPlanId={planId}
      initialMemberId={memberId}
    />
  );
}
