import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { getUnitSymbol, QUANTITIES } from '@core/common/quantities';
import type { DraftExercise } from '@core/training/draft/draftExercise';
import { type DraftSet, getFieldText, type SetField } from '@core/training/draft/draftSet';
import { type StepDirection, stepSetValue } from '@core/training/draft/stepSetValue';

import { useExercise } from '@/hooks/exercises/useExercises';
import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { playTapHaptic } from '@/lib/haptics';
import { getFieldKey } from '@/lib/training/describeSetErrors';
import { createStyles, RADII } from '@/theme';

import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

const DIRECTION_ICONS = { decrease: Minus, increase: Plus };
const MAX_FONT_SCALE = 1.2;

interface SetStepperProps {
  exercise: DraftExercise;
  nextSet: DraftSet;
  field: SetField;
}

export function SetStepper({ exercise, nextSet, field }: SetStepperProps): ReactNode {
  const { exerciseId, isTimed } = exercise;
  const styles = useStyles();
  const units = useUnits();
  const equipment = useExercise(exerciseId)?.equipment;
  const { updateExercise } = useLoggerActions();
  const fieldKey = getFieldKey(field, isTimed);
  const unitLabel =
    fieldKey === 'load' ? getUnitSymbol(QUANTITIES.load, units) : t(`training.sets.${fieldKey}`);

  function renderButton(direction: StepDirection): ReactNode {
    return (
      <IconButton
        variant="plain"
        icon={DIRECTION_ICONS[direction]}
        label={t(`training.steppers.${fieldKey}.${direction}`)}
        onPress={() => {
          playTapHaptic();
          updateExercise((current) =>
            stepSetValue(current, { field, direction, units, equipment }),
          );
        }}
      />
    );
  }

  return (
    <Row fill gap="none" style={styles.stepper}>
      {renderButton('decrease')}
      <Column accessible aria-live="polite" fill gap="none" align="center">
        <Text variant="numberSmall" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getFieldText(nextSet, field, { isTimed, units }) || '–'}
        </Text>
        <Text
          variant="label"
          color="tertiary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {unitLabel}
        </Text>
      </Column>
      {renderButton('increase')}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  stepper: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
}));
