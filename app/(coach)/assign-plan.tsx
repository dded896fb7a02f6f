import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssignPlanEditor } from '@/components/plans/assign/AssignPlanEditor';
import { ScreenQueryView } from '@/components/ScreenQueryView';
import { useClients } from '@/hooks/coaching/useClients';
import { usePlans } from '@/hooks/plans/usePlans';
import { t } from '@/i18n';

export default function AssignPlanScreen(): ReactNode {
  const { planId, memberId } = useLocalSearchParams<{ planId?: string; memberId?: string }>();
  const plansQuery = usePlans();
  const clientsQuery = useClients();
  const title = t('plans.assign.title');

  return (
    <ScreenQueryView title={title} query={plansQuery}>
      {(plans) => (
        <ScreenQueryView title={title} query={clientsQuery}>
          {(clients) => (
            <AssignPlanEditor
              plans={plans.filter(({ workoutCount }) => workoutCount > 0)}
              clients={clients}
              initialPlanId={planId}
              initialMemberId={memberId}
            />
          )}
        </ScreenQueryView>
      )}
    </ScreenQueryView>
  );
}
