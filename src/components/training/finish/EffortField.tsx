import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { QUANTITIES } from '@core/common/quantities';
import type { WorkoutDetails } from '@core/training/draft/workoutDetails';

import { t } from '@/i18n';
import { createStyles, RADII, SIZES } from '@/theme';

import { FieldFrame } from '../../forms/FieldFrame';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

const RPE_VALUES = Array.from({ length: QUANTITIES.rpe.max }, (_, index) => index + 1);
/** Each level describes two consecutive values. */
const EFFORT_LEVELS = ['veryEasy', 'easy', 'moderate', 'hard', 'veryHard'] as const;

function describeEffort(rpe: number | null): string {
  const level = rpe && EFFORT_LEVELS[Math.ceil(rpe / 2) - 1];
  return t(level ? `training.details.effortLevels.${level}` : 'training.details.effortHint');
}

/** Chooses the RPE. A second tap on the chosen value clears it. */
export function EffortField({ control }: { control: Control<WorkoutDetails> }): ReactNode {
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'rpe' }).field;
  const label = t('training.details.effort');
  return (
    <FieldFrame label={label} hint={describeEffort(value)}>
      <Row role="radiogroup" aria-label={label} wrap gap="sm">
        {RPE_VALUES.map((rpe) => (
          <Touchable
            key={rpe}
            role="radio"
            aria-label={t('training.details.effortOption', { rpe })}
            aria-checked={rpe === value}
            onPress={() => onChange(rpe === value ? null : rpe)}
            style={[styles.option, rpe === value && styles.selectedOption]}
          >
            <Text variant="rowTitle" color={rpe === value ? 'inverse' : 'primary'} align="center">
              {rpe}
            </Text>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyles((palette) => ({
  // The basis fits five options in a row.
  option: {
    flexGrow: 1,
    flexBasis: '17%',
    minHeight: SIZES.control,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  selectedOption: { borderColor: palette.text.primary, backgroundColor: palette.text.primary },
}));
