import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import type { Exercise } from '@core/exercises/schemas';

import { t } from '@/i18n';

import { Button, type ButtonProps } from '../../Button';
import { ExercisePicker } from '../../exercises/ExercisePicker';

interface AddExerciseButtonProps extends Pick<ButtonProps, 'variant' | 'fill' | 'isCompact'> {
  onAdd: (exercises: Exercise[]) => void;
}

export function AddExerciseButton({ onAdd, ...buttonProps }: AddExerciseButtonProps): ReactNode {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t('training.logger.addExercise');
  return (
    <>
      <Button icon={Plus} label={label} onPress={() => setIsPickerVisible(true)} {...buttonProps} />
      <ExercisePicker
        isMultiple
        isVisible={isPickerVisible}
        title={label}
        onConfirm={(exercises) => {
          setIsPickerVisible(false);
          onAdd(exercises);
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
