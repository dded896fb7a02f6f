import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import type { ExerciseResult } from '@core/training/exerciseResults';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { formatSetProgress, formatTargetLabel } from '@/lib/training/formatTraining';

import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { LoggedSetTags } from './LoggedSetTags';

interface ExerciseResultRowProps {
  result: ExerciseResult;
  isPlannedWorkout: boolean;
  hasBadge: boolean;
  onPress?: () => void;
}

function MissingSetsTag({ result: { sets, prescription } }: { result: ExerciseResult }): ReactNode {
  if (!prescription || sets.length >= prescription.sets) return null;
  const label =
    sets.length === 0
      ? t('training.log.omitted')
      : formatSetProgress({ completedCount: sets.length, totalCount: prescription.sets });
  return <Tag tone="habit" label={label} />;
}

export function ExerciseResultRow({
  result,
  isPlannedWorkout,
  hasBadge,
  onPress,
}: ExerciseResultRowProps): ReactNode {
  const { exerciseId, prescription, sets } = result;
  const units = useUnits();
  const prescribedId = prescription?.exerciseId ?? exerciseId;
  const prescribedName = useExerciseName(prescribedId);
  return (
    <ListRow
      leading={<ExerciseThumbnail exerciseId={exerciseId} />}
      title={useExerciseName(exerciseId)}
      subtitle={joinDetails(
        prescribedId !== exerciseId && t('training.replaces', { name: prescribedName }),
        prescription && formatTargetLabel(prescription, units),
        isPlannedWorkout && !prescription && t('training.log.added'),
      )}
      onPress={onPress}
    >
      <LoggedSetTags sets={sets}>
        <MissingSetsTag result={result} />
        {hasBadge && <Tag tone="training" icon={Trophy} label={t('training.personalBest')} />}
      </LoggedSetTags>
    </ListRow>
  );
}
