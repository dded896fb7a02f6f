import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCardItem } from '@/components/Card';
import { NewPlanButton } from '@/components/plans/NewPlanButton';
import { NoPlansCard } from '@/components/plans/NoPlansCard';
import { PlanRow } from '@/components/plans/PlanRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { TabHeader } from '@/components/TabHeader';
import { usePlanDrafts, usePlans } from '@/hooks/plans/usePlans';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { mergeDraftsIntoPlans } from '@/lib/plans/planListEntries';
import { SPACING } from '@/theme';

export default function PlansScreen(): ReactNode {
  const query = usePlans();
  const entries = mergeDraftsIntoPlans(query.data ?? [], usePlanDrafts());
  const [refreshPlans, isRefreshing] = useAction(() => query.refetch());
  const count = entries.length;
  const overline = t(count > 0 ? 'plans.list.overlineWithCount' : 'plans.list.overline', { count });

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader overline={overline} title={t('common.tabs.plans')} />}
      footer={<NewPlanButton />}
    >
      <ScreenList
        data={entries}
        keyExtractor={({ id }) => id}
        refreshing={isRefreshing}
        onRefresh={refreshPlans}
        ListFooterComponent={
          <QueryView query={query}>{() => count === 0 && <NoPlansCard />}</QueryView>
        }
        ListFooterComponentStyle={count > 0 && styles.footer}
        renderItem={({ item: plan, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === count - 1}>
            <PlanRow
              plan={plan}
              onPress={() => router.push(`/plans/${plan.id}?isNew=${plan.revision === 0}`)}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
