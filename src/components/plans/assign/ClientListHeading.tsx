import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { ClientSummary } from '@core/coaching/schemas';

import type { AssignPlanForm } from '@/hooks/plans/useAssignPlanForm';
import { t } from '@/i18n';

import { Section } from '../../Section';

interface ClientListHeadingProps {
  form: AssignPlanForm;
  clients: readonly ClientSummary[];
}

/** Its action selects every client without a plan, or clears a selection of several clients. */
export function ClientListHeading({ form, clients }: ClientListHeadingProps): ReactNode {
  const memberIds = useWatch({ control: form.control, name: 'memberIds' });
  const idsWithoutPlan = clients
    .filter(({ planEndDate }) => planEndDate === null)
    .map(({ id }) => id);
  const title = t('common.tabs.clients');

  const clearAction = {
    label: t('plans.assign.clearSelection'),
    onPress: () => form.setValue('memberIds', []),
  };
  const selectAction = {
    label: t('plans.assign.selectWithoutPlan', { count: idsWithoutPlan.length }),
    onPress: () => form.setValue('memberIds', [...new Set([...memberIds, ...idsWithoutPlan])]),
  };

  if (memberIds.length > 1) return <Section title={title} action={clearAction} />;
  return <Section title={title} action={idsWithoutPlan.length > 1 ? selectAction : undefined} />;
}
