import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { getFirstName } from '@core/accounts/profile';
import type { ClientSummary } from '@core/coaching/schemas';

import type { AssignPlanForm } from '@/hooks/plans/useAssignPlanForm';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatShortDate } from '@/lib/formatDate';
import { isPlanReplaced } from '@/lib/plans/assignOptions';

import { SubmitButton } from '../../forms/SubmitButton';
import { Notice } from '../../Notice';

interface AssignFooterProps {
  form: AssignPlanForm;
  /** The selected clients. */
  clients: ClientSummary[];
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** "Maya", "Maya and Jo" or "3 clients" */
function formatClients(clients: ClientSummary[]): string {
  if (clients.length > 2) return t('plans.clientCount', { count: clients.length });
  const [first = '', second] = clients.map(({ name }) => getFirstName(name));
  return second ? t('plans.assign.namePair', { first, second }) : first;
}

export function AssignFooter({
  form,
  clients,
  isSubmitting,
  onSubmit,
}: AssignFooterProps): ReactNode {
  const { isSubmitSuccessful } = useFormState({ control: form.control });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const today = useToday();
  const affectedClients = clients.filter((client) => isPlanReplaced(client, startDate));
  const hasClients = clients.length > 0;
  return (
    <>
      {affectedClients.length > 0 && !isSubmitSuccessful && (
        <Notice
          icon={TriangleAlert}
          message={t('plans.assign.replaceWarning', {
            clients: formatClients(affectedClients),
            date: formatShortDate(startDate > today ? startDate : today),
          })}
        />
      )}
      <SubmitButton
        control={form.control}
        label={
          hasClients
            ? t('plans.assign.confirm', { clients: formatClients(clients) })
            : t('plans.assign.chooseClients')
        }
        disabled={!hasClients || isSubmitSuccessful}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
