import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode, useCallback } from 'react';

import {
  type DraftExercise,
  type ExerciseUpdate,
  toggleSet,
} from '@core/training/draft/draftExercise';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { Card } from '../../Card';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { IconButton } from '../../IconButton';
import { ListRow } from '../../ListRow';
import { SetTable } from '../sets/SetTable';

/** A null replacement removes the exercise. */
export type ExerciseReplacer = (
  exerciseIndex: number,
  createReplacement: (exercise: DraftExercise) => DraftExercise | null,
) => void;

interface LoggedExerciseCardProps {
  exercise: DraftExercise;
  exerciseIndex: number;
  onReplace: ExerciseReplacer;
}

export const LoggedExerciseCard = memo(function LoggedExerciseCard({
  exercise,
  exerciseIndex,
  onReplace,
}: LoggedExerciseCardProps): ReactNode {
  const units = useUnits();
  const name = useExerciseName(exercise.exerciseId);
  const updateExercise = useCallback(
    (update: ExerciseUpdate) => onReplace(exerciseIndex, update),
    [onReplace, exerciseIndex],
  );
  const toggleLoggedSet = useCallback(
    (setIndex: number) => updateExercise((current) => toggleSet(current, setIndex, units)),
    [updateExercise, units],
  );
  return (
    <Card isFlush>
      <ListRow
        leading={<ExerciseThumbnail exerciseId={exercise.exerciseId} size={44} />}
        title={name}
        trailing={
          <IconButton
            icon={Trash}
            label={t('training.logger.removeNamedExercise', { name })}
            onPress={() => onReplace(exerciseIndex, () => null)}
          />
        }
      />
      <SetTable
        exercise={exercise}
        isSavedLog
        onUpdate={updateExercise}
        onToggle={toggleLoggedSet}
      />
    </Card>
  );
});
