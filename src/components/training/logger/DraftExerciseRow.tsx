import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { countSets, type DraftExercise } from '@core/training/draft/draftExercise';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { joinDetails } from '@/lib/joinDetails';
import { formatSetProgress } from '@/lib/training/formatTraining';

import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { ListRow } from '../../ListRow';
import { Tag } from '../../Tag';

interface DraftExerciseRowProps {
  exercise: DraftExercise;
  overline: string;
  onPress: () => void;
}

export function DraftExerciseRow({
  exercise,
  overline,
  onPress,
}: DraftExerciseRowProps): ReactNode {
  const name = useExerciseName(exercise.exerciseId);
  const { completedCount, totalCount } = countSets([exercise]);
  const completedStyle =
    completedCount === totalCount && ({ tone: 'nutrition', icon: Check } as const);
  return (
    <ListRow
      aria-label={joinDetails(overline, name, formatSetProgress({ completedCount, totalCount }))}
      leading={<ExerciseThumbnail exerciseId={exercise.exerciseId} size={44} />}
      overline={overline}
      title={name}
      accessory={<Tag label={`${completedCount} / ${totalCount}`} {...completedStyle} />}
      onPress={onPress}
    />
  );
}
