import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sumNutrients } from '@core/food/nutrients';
import type { MealEntry } from '@core/food/schemas';

import { useKcalFormatter } from '@/hooks/food/useFoodFormatters';
import { useMealActions } from '@/hooks/food/useMealActions';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { closeScreen } from '@/lib/navigation';
import { SPACING } from '@/theme';

import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

/** The entries are already saved. Undo removes the latest, and Done only closes the screen. */
export function AddFoodFooter({ addedEntries }: { addedEntries: readonly MealEntry[] }): ReactNode {
  const formatVisibleKcal = useKcalFormatter();
  const { removeMeals } = useMealActions();
  const [removeLatestEntry] = useAction(() =>
    removeMeals(addedEntries.slice(-1).map(({ id }) => id)),
  );
  return (
    <Row>
      <Column fill gap="none" align="flex-start">
        <Text variant="rowTitle" aria-live="polite">
          {joinDetails(
            t('food.add.addedCount', { count: addedEntries.length }),
            formatVisibleKcal(sumNutrients(addedEntries).kcal),
          )}
        </Text>
        <TextLink
          isSmall
          label={t('common.undo')}
          onPress={removeLatestEntry}
          style={styles.undo}
        />
      </Column>
      <Button label={t('common.done')} onPress={closeScreen} style={styles.done} />
    </Row>
  );
}

const styles = StyleSheet.create({
  undo: { marginVertical: -SPACING.sm },
  done: { minWidth: 108 },
});
