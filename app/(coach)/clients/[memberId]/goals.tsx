import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { Goal } from '@core/progress/schemas';

import { Button } from '@/components/Button';
import { ClientHeader } from '@/components/coaching/ClientHeader';
import { GoalList } from '@/components/progress/GoalList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useClientGoalRecords } from '@/hooks/coaching/useClientGoalRecords';
import { t } from '@/i18n';

export default function ClientGoalsScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useClientGoalRecords(memberId);

  function openGoalForm(goal?: Goal): void {
    router.push({
      pathname: '/clients/[memberId]/edit-goal',
      params: { memberId, goalId: goal?.id },
    });
  }

  return (
    <Screen
      header={<ClientHeader memberId={memberId} title={t('coaching.program.goals')} />}
      footer={<Button icon={Plus} label={t('progress.goals.add')} onPress={openGoalForm} />}
    >
      <QueryView query={query}>
        {(records) => <GoalList records={records} onOpenGoal={openGoalForm} />}
      </QueryView>
    </Screen>
  );
}
