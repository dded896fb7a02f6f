import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { countSets, type DraftExercise } from '@core/training/draft/draftExercise';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';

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
  const { done, total } = countSets([exercise]);
  const completedStyle = done === total && ({ tone: 'nutrition', icon: Check } as const);
  return (
    <ListRow
      aria-label={joinDetails(overline, name, t('training.setProgress', { done, count: total }))}
      leading={<ExerciseThumbnail exerciseId={exercise.exerciseId} size={44} />}
      overline={overline}
      title={name}
      accessory={<Tag label={`${done} / ${total}`} {...completedStyle} />}
      onPress={onPress}
    />
  );
}
