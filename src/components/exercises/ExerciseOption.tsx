import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Exercise } from '@core/exercises/schemas';

import { formatEquipment, formatMuscleGroup } from '@/lib/exercises/formatExercise';
import { joinDetails } from '@/lib/joinDetails';
import { createStyles, RADII } from '@/theme';

import { CheckMark } from '../Checkbox';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ExerciseThumbnail } from './ExerciseThumbnail';

interface ExerciseOptionProps {
  exercise: Exercise;
  isMultiple: boolean;
  /** The index in the selection, or -1 when the exercise is not selected. */
  selectionIndex: number;
  onPress: () => void;
}

function SelectionMark({ index }: { index: number }): ReactNode {
  const styles = useStyles();
  if (index < 0) return <CheckMark isChecked={false} />;
  return (
    <View style={styles.mark}>
      <Text variant="numberSmall" color="inverse">
        {index + 1}
      </Text>
    </View>
  );
}

export function ExerciseOption({
  exercise,
  isMultiple,
  selectionIndex,
  onPress,
}: ExerciseOptionProps): ReactNode {
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'button'}
      aria-label={exercise.name}
      aria-checked={isMultiple ? selectionIndex >= 0 : undefined}
      onPress={onPress}
    >
      <ListRow
        title={exercise.name}
        subtitle={joinDetails(
          formatMuscleGroup(exercise.muscleGroup),
          formatEquipment(exercise.equipment),
        )}
        leading={<ExerciseThumbnail exerciseId={exercise.id} />}
        trailing={isMultiple && <SelectionMark index={selectionIndex} />}
      />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  mark: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: palette.text.primary,
  },
}));
