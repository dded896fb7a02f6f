import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addDays } from '@core/common/dates';
import { getMealContent, type MealDestination } from '@core/food/meals';
import { sumNutrients } from '@core/food/nutrients';
import type { MealEntry } from '@core/food/schemas';

import { useKcalFormatter } from '@/hooks/food/useFoodFormatters';
import { useMealActions } from '@/hooks/food/useMealActions';
import { useMealsInSlot } from '@/hooks/food/useMeals';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { SPACING } from '@/theme';

import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { EditableMealRow } from './EditableMealRow';
import { ImportedMealRow } from './ImportedMealRow';
import { SlotHeader } from './SlotHeader';

function CopyPreviousDayRow({
  date,
  slot,
  sourceEntries,
}: MealDestination & { sourceEntries: readonly MealEntry[] }): ReactNode {
  const today = useToday();
  const formatVisibleKcal = useKcalFormatter();
  const { copyMealsWithUndo } = useMealActions();
  const [copyEntries] = useAction(() =>
    copyMealsWithUndo(sourceEntries.map((entry) => ({ ...getMealContent(entry), date, slot }))),
  );
  return (
    <Touchable onPress={copyEntries} style={styles.copyRow}>
      <Row gap="sm">
        <Icon icon={Copy} size={16} color="secondary" />
        <Text variant="caption" color="secondary">
          {joinDetails(
            t(date === today ? `food.day.copyYesterday.${slot}` : 'food.day.copyPreviousDay'),
            formatVisibleKcal(sumNutrients(sourceEntries).kcal),
          )}
        </Text>
      </Row>
    </Touchable>
  );
}

export function SlotCard({ date, slot }: MealDestination): ReactNode {
  const entries = useMealsInSlot(date, slot);
  const previousEntries = useMealsInSlot(addDays(date, -1), slot);
  return (
    <ListCard>
      <SlotHeader
        title={t(`food.slots.${slot}`)}
        entries={entries}
        trailing={
          <IconButton
            variant="plain"
            icon={CirclePlus}
            label={t(`food.day.addToSlot.${slot}`)}
            onPress={() => router.push({ pathname: '/add-food', params: { date, slot } })}
            style={styles.addButton}
          />
        }
      />
      {entries.map((entry) =>
        entry.source === 'import' ? (
          <ImportedMealRow key={entry.id} entry={entry} />
        ) : (
          <EditableMealRow key={entry.id} entry={entry} />
        ),
      )}
      {entries.length === 0 && previousEntries.length > 0 && (
        <CopyPreviousDayRow date={date} slot={slot} sourceEntries={previousEntries} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  addButton: { marginRight: -SPACING.md },
  copyRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
