import { useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { ExerciseLogList } from '@/components/training/history/ExerciseLogList';
import { useExerciseLogs } from '@/hooks/training/useExerciseLogs';
import { useExerciseName } from '@/hooks/training/useExerciseName';
import { t } from '@/i18n';

export default function ExerciseHistoryScreen(): ReactNode {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const name = useExerciseName(exerciseId);
  const history = useExerciseLogs(exerciseId);
  const isEmpty = history.period === 'all' && history.logs.length === 0;
  return (
    <Screen isScrollable={isEmpty} header={<NavigationHeader title={name} />}>
      {isEmpty ? (
        <InitialSyncGate>
          <EmptyState
            icon={ChartLine}
            title={t('training.exerciseHistory.emptyTitle')}
            message={t('training.exerciseHistory.emptyMessage')}
          />
        </InitialSyncGate>
      ) : (
        <ExerciseLogList exerciseId={exerciseId} {...history} />
      )}
    </Screen>
  );
}
