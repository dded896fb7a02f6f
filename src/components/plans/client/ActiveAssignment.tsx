import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';
import type { ClientSummary } from '@core/coaching/schemas';
import type { RecordReader } from '@core/sync/RecordSet';
import type { CurrentPlan } from '@core/training/currentPlan';

import { useAssignmentActions } from '@/hooks/plans/useAssignmentActions';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { t } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';

import { Button } from '../../Button';
import { Introduction } from '../../Introduction';
import { ClientSchedule } from './ClientSchedule';

interface ActiveAssignmentProps {
  client: ClientSummary;
  plan: CurrentPlan;
  records: RecordReader;
}

export function ActiveAssignment({ client, plan, records }: ActiveAssignmentProps): ReactNode {
  const { assignment, phase } = plan;
  const isUpcoming = phase === 'upcoming';
  const startText = t('plans.client.startsOn', { date: formatFullDate(assignment.startDate) });
  const { cancelAssignment } = useAssignmentActions();
  const confirmAction = useConfirm();

  const [cancelPlan, isCancelling] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('plans.client.cancelTitle', { name: getFirstName(client.name) }),
      message: t(isUpcoming ? 'plans.client.cancelUpcomingMessage' : 'plans.client.cancelMessage'),
      confirmLabel: t('plans.client.cancel'),
      cancelLabel: t('plans.client.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelAssignment(assignment);
  });

  return (
    <>
      <Introduction title={assignment.title} message={isUpcoming ? startText : undefined} />
      <ClientSchedule plan={plan} records={records} today={client.today} />
      {phase !== 'finished' && (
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
