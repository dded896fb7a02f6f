import { router, useLocalSearchParams } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ClientHeader } from '@/components/coaching/ClientHeader';
import { EmptyState } from '@/components/EmptyState';
import { Introduction } from '@/components/Introduction';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { WorkoutLogDetail } from '@/components/training/WorkoutLogDetail';
import { useClientWorkoutLog } from '@/hooks/coaching/useClientWorkoutLog';
import { useMarkPainReportRead } from '@/hooks/wellbeing/useMarkPainReportRead';
import { t } from '@/i18n';
import { getAccessibleData } from '@/lib/api/getAccessibleData';
import { formatFullDate } from '@/lib/formatDate';
import { formatWorkoutTitle } from '@/lib/training/formatTraining';

export default function ClientWorkoutLogScreen(): ReactNode {
  const { memberId, logId } = useLocalSearchParams<{ memberId: string; logId: string }>();
  const query = useClientWorkoutLog(memberId, logId);
  useMarkPainReportRead(query.data?.log);

  function openReply(): void {
    router.push({ pathname: '/thread/[memberId]', params: { memberId, workoutLogId: logId } });
  }

  return (
    <Screen
      header={<ClientHeader memberId={memberId} title={t('coaching.workouts.log')} />}
      footer={
        getAccessibleData(query)?.log && (
          <Button icon={Reply} label={t('coaching.reply')} onPress={openReply} />
        )
      }
    >
      <QueryView query={query}>
        {({ log, records }) =>
          log ? (
            <>
              <Introduction title={formatWorkoutTitle(log)} message={formatFullDate(log.date)} />
              <WorkoutLogDetail records={records} log={log} />
            </>
          ) : (
            <EmptyState
              icon={Dumbbell}
              title={t('coaching.workouts.missingTitle')}
              message={t('coaching.workouts.missingMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
