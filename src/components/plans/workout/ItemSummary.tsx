import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type DraftItem, hasInvalidTarget } from '@core/plans/draft';

import { useExercise } from '@/hooks/exercises/useExercises';
import { useUnits } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { formatTarget } from '@/lib/training/formatTraining';
import { createStyles, SPACING } from '@/theme';

import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

interface ItemSummaryProps {
  item: DraftItem;
  isExpanded: boolean;
  isInSuperset: boolean;
  dragHandle: ReactNode;
  onPress: () => void;
}

export function ItemSummary({
  item,
  isExpanded,
  isInSuperset,
  dragHandle,
  onPress,
}: ItemSummaryProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const units = useUnits();
  const name = useExercise(item.exerciseId)?.name ?? t('plans.item.unknown');
  const target = hasInvalidTarget(item) ? t('plans.builder.incomplete') : formatTarget(item, units);
  return (
    <Row gap="none" align="stretch">
      {isInSuperset && <View style={styles.supersetBar} />}
      <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.target}>
        <Row>
          {!isLargeText && <ExerciseThumbnail exerciseId={item.exerciseId} size={44} />}
          <Column gap="none" fill>
            <Text variant="rowTitle">{name}</Text>
            <Text variant="caption" color="tertiary">
              {joinDetails(target, isInSuperset && t('plans.item.inSuperset'))}
            </Text>
            {item.note && !isExpanded ? (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {item.note}
              </Text>
            ) : null}
          </Column>
        </Row>
      </Touchable>
      {dragHandle}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  target: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: 10 },
  supersetBar: {
    position: 'absolute',
    top: -1,
    bottom: 0,
    width: 4,
    backgroundColor: palette.training.fill,
  },
}));
