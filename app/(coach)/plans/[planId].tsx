import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlanBuilder } from '@/components/plans/builder/PlanBuilder';
import { PendingScreen } from '@/components/plans/PendingScreen';
import { usePlanDraft } from '@/hooks/plans/usePlanDraft';
import { t } from '@/i18n';

export default function PlanBuilderScreen(): ReactNode {
  const { planId, isNew } = useLocalSearchParams<{ planId: string; isNew?: string }>();
  const query = usePlanDraft(planId, isNew === 'true');
  if (!query.data) return <PendingScreen title={t('plans.builder.title')} query={query} />;
  return <PlanBuilder key={planId} draft={query.data} />;
}
