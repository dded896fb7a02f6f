import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Introduction } from '@/components/Introduction';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { ImportSourceTag } from '@/components/sync/ImportSourceTag';
import { SyncTag } from '@/components/sync/SyncTag';
import { RemoveLogButton } from '@/components/training/history/RemoveLogButton';
import { MessageCoachRow } from '@/components/training/MessageCoachRow';
import { WorkoutLogDetail } from '@/components/training/WorkoutLogDetail';
import { WorkoutNotFound } from '@/components/training/WorkoutNotFound';
import { useRetainedValue } from '@/hooks/training/useRetainedValue';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';
import { formatWorkoutTitle } from '@/lib/training/formatTraining';
import { openExerciseHistory } from '@/lib/training/trainingRoutes';

export default function WorkoutLogScreen(): ReactNode {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const { records } = useAccount();
  const { coachName } = useUser();
  const log = useRetainedValue(useRecord('workoutLogs', logId));
  if (!log) return <WorkoutNotFound />;

  const isImported = log.source === 'import';
  const headerAccessory = isImported ? (
    <ImportSourceTag provider={log.provider} />
  ) : (
    <IconButton
      icon={Pencil}
      label={t('training.log.edit')}
      onPress={() => router.navigate({ pathname: '/edit-workout-log', params: { logId } })}
    />
  );
  return (
    <Screen
      header={<NavigationHeader title={formatFullDate(log.date)} trailing={headerAccessory} />}
    >
      <Introduction
        title={formatWorkoutTitle(log)}
        message={isImported ? t('training.log.importedHint') : undefined}
      />
      <SyncTag collection="workoutLogs" id={logId} />
      <WorkoutLogDetail records={records.visible} log={log} onOpenExercise={openExerciseHistory} />
      {coachName !== null && (
        <ListCard>
          <MessageCoachRow coachName={coachName} logId={logId} />
        </ListCard>
      )}
      <RemoveLogButton log={log} />
    </Screen>
  );
}
