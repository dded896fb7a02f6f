import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUnitSymbol, QUANTITIES } from '@core/common/quantities';
import { addSet, type DraftExercise, removeSet } from '@core/training/draft/draftExercise';
import { isSetCompleted } from '@core/training/draft/draftSet';
import type { LoggedSet } from '@core/training/schemas';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useUnits } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { Button } from '../../Button';
import { Row } from '../../Layout';
import { StackingRow } from '../../StackingRow';
import { Text, type TextProps } from '../../Text';
import { SetRow, type SetRowCallbacks } from './SetRow';
import { columnStyles } from './tableLayout';

interface SetTableProps extends SetRowCallbacks {
  exercise: DraftExercise;
  previousSets?: readonly LoggedSet[];
  /** The index of the set that gets a trophy. */
  newBestIndex?: number;
  /** In a saved log every set starts completed, so completed rows are not highlighted. */
  isSavedLog?: boolean;
}

function ColumnLabel(textProps: TextProps): ReactNode {
  return <Text variant="label" color="tertiary" maxFontSizeMultiplier={1.2} {...textProps} />;
}

function ColumnLabels({
  isTimed,
  hasHistory,
}: {
  isTimed: boolean;
  hasHistory: boolean;
}): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row aria-hidden align="flex-end" style={[columnStyles.row, styles.labels]}>
      <ColumnLabel style={columnStyles.number}>{t('training.sets.set')}</ColumnLabel>
      <ColumnLabel style={columnStyles.previous}>
        {hasHistory && t(isNarrow ? 'training.sets.last' : 'training.sets.lastTime')}
      </ColumnLabel>
      <ColumnLabel align="center" style={columnStyles.field}>
        {t(isTimed ? 'training.sets.seconds' : 'training.sets.reps')}
      </ColumnLabel>
      <ColumnLabel align="center" style={columnStyles.field}>
        {getUnitSymbol(QUANTITIES.load, useUnits())}
      </ColumnLabel>
      <View style={columnStyles.checkbox} />
    </Row>
  );
}

/** The editable sets of one exercise. A row renders again only when its own set changes. */
export function SetTable({
  exercise: { exerciseId, isTimed, sets },
  previousSets = [],
  newBestIndex,
  isSavedLog = false,
  onUpdate,
  onToggle,
}: SetTableProps): ReactNode {
  const exerciseName = useExerciseName(exerciseId);
  return (
    <View>
      <ColumnLabels isTimed={isTimed} hasHistory={previousSets.length > 0} />
      {sets.map((set, setIndex) => (
        <SetRow
          key={setIndex}
          exerciseName={exerciseName}
          isTimed={isTimed}
          set={set}
          setIndex={setIndex}
          previousSet={previousSets[setIndex]}
          isHighlighted={!isSavedLog && isSetCompleted(set)}
          isNewBest={setIndex === newBestIndex}
          onUpdate={onUpdate}
          onToggle={onToggle}
        />
      ))}
      <StackingRow gap="none">
        <Button
          fill
          isCompact
          variant="plain"
          icon={Minus}
          label={t('training.sets.remove')}
          disabled={sets.length <= QUANTITIES.setCount.min}
          onPress={() => onUpdate(removeSet)}
        />
        <Button
          fill
          isCompact
          variant="plain"
          icon={Plus}
          label={t('training.sets.add')}
          disabled={sets.length >= QUANTITIES.setCount.max}
          onPress={() =>
            onUpdate((exercise) => addSet(exercise, isSavedLog ? 'completed' : 'incomplete'))
          }
        />
      </StackingRow>
    </View>
  );
}

const styles = StyleSheet.create({ labels: { paddingBottom: SPACING.xs } });
