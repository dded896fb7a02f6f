import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import type { PlanSummary } from '@core/plans/schemas';

import { usePlanDrafts } from '@/hooks/plans/usePlans';
import { t } from '@/i18n';

import { ListCard } from '../../Card';
import { Notice } from '../../Notice';
import { Section } from '../../Section';
import { NewPlanButton } from '../NewPlanButton';
import { NoPlansCard } from '../NoPlansCard';
import { PlanRow } from '../PlanRow';

interface PlanChoiceProps {
  plans: PlanSummary[];
  selectedPlan: PlanSummary | undefined;
  /** Receives an empty string when the coach clears her choice. */
  onChange: (planId: string) => void;
}

export function PlanChoice({ plans, selectedPlan, onChange }: PlanChoiceProps): ReactNode {
  const draftsById = usePlanDrafts();
  if (plans.length === 0) {
    return (
      <NoPlansCard>
        <NewPlanButton />
      </NoPlansCard>
    );
  }
  if (!selectedPlan) {
    return (
      <Section title={t('plans.assign.choosePlan')}>
        <ListCard>
          {plans.map((plan) => (
            <PlanRow key={plan.id} plan={plan} onPress={() => onChange(plan.id)} />
          ))}
        </ListCard>
      </Section>
    );
  }
  const changeAction = { label: t('plans.assign.changePlan'), onPress: () => onChange('') };
  return (
    <Section title={t('common.tabs.plan')} action={plans.length > 1 ? changeAction : undefined}>
      <ListCard>
        <PlanRow plan={selectedPlan} />
      </ListCard>
      {selectedPlan.id in draftsById && (
        <Notice icon={Pencil} message={t('plans.assign.draftWarning')} />
      )}
    </Section>
  );
}
