import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import type { BestImprovement } from '@core/training/workoutAwards';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { formatEstimate, formatLoggedSet } from '@/lib/training/formatTraining';

import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { ListRow } from '../../ListRow';
import { Tag } from '../../Tag';

export function BestImprovementRow({ best, gainKg }: BestImprovement): ReactNode {
  const units = useUnits();
  return (
    <ListRow
      leading={<ExerciseThumbnail exerciseId={best.exerciseId} size={44} />}
      title={useExerciseName(best.exerciseId)}
      subtitle={t('training.celebration.bestSet', { set: formatLoggedSet(best, units) })}
      accessory={<Tag tone="training" icon={Trophy} label={`+${formatEstimate(gainKg, units)}`} />}
    />
  );
}
