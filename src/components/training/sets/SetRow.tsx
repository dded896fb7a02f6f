import Trophy from 'lucide-react-native/icons/trophy';
import { type ComponentProps, memo, type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { getUnitSymbol } from '@core/common/quantities';
import { changeSetText, type ExerciseUpdate } from '@core/training/draft/draftExercise';
import {
  type DraftSet,
  findFieldError,
  getFieldQuantity,
  getFieldText,
  isSetCompleted,
  type SetField,
} from '@core/training/draft/draftSet';
import type { LoggedSet } from '@core/training/schemas';

import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { describeSetErrors, getFieldKey } from '@/lib/training/describeSetErrors';
import { formatCompactSet } from '@/lib/training/formatTraining';
import { createStyles, SPACING } from '@/theme';

import { Checkbox } from '../../Checkbox';
import { createNextKeyProps } from '../../forms/TextField';
import { Icon } from '../../Icon';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { SetInput } from './SetInput';
import { columnStyles, MAX_CELL_FONT_SCALE } from './tableLayout';

export interface SetRowCallbacks {
  onUpdate: (update: ExerciseUpdate) => void;
  onToggle: (setIndex: number) => void;
}

interface SetRowProps extends SetRowCallbacks {
  exerciseName: string;
  isTimed: boolean;
  set: DraftSet;
  setIndex: number;
  previousSet: LoggedSet | undefined;
  isHighlighted: boolean;
  isNewBest: boolean;
}

function PreviousSetCell({
  previousSet,
  isNewBest,
}: Pick<SetRowProps, 'previousSet' | 'isNewBest'>): ReactNode {
  const units = useUnits();
  return (
    <Row gap="xs" wrap style={columnStyles.previous}>
      {previousSet && (
        <Text
          variant="captionMedium"
          color="tertiary"
          isTabular
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {formatCompactSet(previousSet, units)}
        </Text>
      )}
      {isNewBest && (
        <View accessible role="img" aria-label={t('training.personalBest')}>
          <Icon isFixedSize icon={Trophy} size={16} color="training" />
        </View>
      )}
    </Row>
  );
}

export const SetRow = memo(function SetRow({
  exerciseName,
  isTimed,
  set,
  setIndex,
  isHighlighted,
  onUpdate,
  onToggle,
  ...previousSetProps
}: SetRowProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const loadInputRef = useRef<TextInput>(null);
  const format = { isTimed, units };
  const labelValues = { name: exerciseName, number: setIndex + 1 };

  function getInputProps(field: SetField): ComponentProps<typeof SetInput> {
    return {
      'aria-label': t(`training.sets.${getFieldKey(field, isTimed)}Label`, labelValues),
      accessibilityHint: getUnitSymbol(getFieldQuantity(field, isTimed), units),
      value: getFieldText(set, field, format),
      isTransparent: isHighlighted,
      isInvalid: findFieldError(set, field, format) !== null,
      onChangeText: (text) =>
        onUpdate((exercise) => changeSetText(exercise, { setIndex, field, text, units })),
    };
  }

  return (
    <View style={[styles.container, isHighlighted && styles.highlighted]}>
      <Row style={columnStyles.row}>
        <Text
          aria-hidden
          variant="numberSmall"
          isTabular
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={columnStyles.number}
        >
          {setIndex + 1}
        </Text>
        <PreviousSetCell {...previousSetProps} />
        <SetInput
          inputMode="numeric"
          {...createNextKeyProps(() => loadInputRef.current?.focus())}
          {...getInputProps('amount')}
        />
        <SetInput
          ref={loadInputRef}
          inputMode="decimal"
          returnKeyType="done"
          {...getInputProps('load')}
        />
        <Checkbox
          label={t('training.sets.doneLabel', labelValues)}
          isChecked={isSetCompleted(set)}
          onChange={() => onToggle(setIndex)}
        />
      </Row>
      {describeSetErrors(set, format).map((message) => (
        <Text
          key={message}
          role="alert"
          variant="caption"
          color="error"
          align="right"
          style={styles.error}
        >
          {message}
        </Text>
      ))}
    </View>
  );
});

const useStyles = createStyles((palette) => ({
  container: { paddingVertical: SPACING.xs },
  highlighted: { backgroundColor: palette.training.tint },
  error: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
