import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';
import type { ClientSummary } from '@core/coaching/schemas';
import { hasPlanEnded } from '@core/plans/assignments';
import { readCurrentPlan } from '@core/training/currentPlan';
import type { PlanAssignment } from '@core/training/schemas';

import { useAssignmentActions } from '@/hooks/plans/useAssignmentActions';
import { useClientSchedule } from '@/hooks/plans/useClientSchedule';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { t } from '@/i18n';

import { Button } from '../../Button';
import { Introduction } from '../../Introduction';
import { QueryView } from '../../QueryView';
import { ClientSchedule } from './ClientSchedule';

interface ActiveAssignmentProps {
  client: ClientSummary;
  assignment: PlanAssignment;
}

export function ActiveAssignment({ client, assignment }: ActiveAssignmentProps): ReactNode {
  const { today } = client;
  const query = useClientSchedule(assignment);
  const { cancelAssignment } = useAssignmentActions();
  const confirmAction = useConfirm();

  const [cancelPlan, isCancelling] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('plans.client.cancelTitle', { name: getFirstName(client.name) }),
      message: t('plans.client.cancelMessage'),
      confirmLabel: t('plans.client.cancel'),
      cancelLabel: t('plans.client.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelAssignment(assignment);
  });

  return (
    <>
      <Introduction title={assignment.title} />
      <QueryView query={query}>
        {(records) => {
          const plan = readCurrentPlan(records, today);
          return plan && <ClientSchedule plan={plan} records={records} today={today} />;
        }}
      </QueryView>
      {!hasPlanEnded(assignment, today) && (
        <Button
          variant="destructive"
          label={t('plans.client.cancel')}
          isLoading={isCancelling}
          onPress={cancelPlan}
        />
      )}
    </>
  );
}
