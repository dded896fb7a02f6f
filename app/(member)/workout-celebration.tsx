import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import {
  FirstWorkoutHeadline,
  PersonalBestHeadline,
} from '@/components/training/finish/AwardHeadline';
import { BestImprovementRow } from '@/components/training/finish/BestImprovementRow';
import { MessageCoachRow } from '@/components/training/MessageCoachRow';
import { WorkoutStats } from '@/components/training/WorkoutStats';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

export default function WorkoutCelebrationScreen(): ReactNode {
  const awards = useAccount().training.latestAwards;
  const log = useRecord('workoutLogs', awards?.logId);
  const { coachName } = useUser();
  if (!awards || !log) return <Redirect href="/today" />;

  const [topImprovement, ...otherImprovements] = awards.improvements;
  return (
    <Screen footer={<Button label={t('common.done')} onPress={closeScreen} />}>
      <Column gap="xl">
        {topImprovement ? <PersonalBestHeadline {...topImprovement} /> : <FirstWorkoutHeadline />}
        <WorkoutStats log={log} />
      </Column>
      {(otherImprovements.length > 0 || coachName !== null) && (
        <ListCard>
          {otherImprovements.map((improvement) => (
            <BestImprovementRow key={improvement.best.id} {...improvement} />
          ))}
          {coachName !== null && <MessageCoachRow coachName={coachName} logId={log.id} />}
        </ListCard>
      )}
    </Screen>
  );
}
