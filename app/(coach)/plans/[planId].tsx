import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlanBuilder } from '@/components/plans/builder/PlanBuilder';
import { ScreenQueryView } from '@/components/ScreenQueryView';
import { usePlanDraft } from '@/hooks/plans/usePlanDraft';
import { t } from '@/i18n';

export default function PlanBuilderScreen(): ReactNode {
  const { planId, isNew } = useLocalSearchParams<{ planId: string; isNew?: string }>();
  const query = usePlanDraft(planId, isNew === 'true');
  return (
    <ScreenQueryView title={t('plans.builder.title')} query={query}>
      {(draft) => <PlanBuilder key={planId} draft={draft} />}
    </ScreenQueryView>
  );
}
