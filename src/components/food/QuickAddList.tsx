import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  getMealContent,
  isSameServing,
  type MealContent,
  type MealDestination,
} from '@core/food/meals';
import type { MealEntry } from '@core/food/schemas';

import { useMealFormatter } from '@/hooks/food/useFoodFormatters';
import { useMealActions } from '@/hooks/food/useMealActions';
import { useAction } from '@/hooks/useAction';
import { createStyles, RADII } from '@/theme';

import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Touchable } from '../Touchable';

export interface QuickAddProps {
  destination: MealDestination;
  /** The entries added to `destination` on this screen. Their rows are checked. */
  addedEntries: readonly MealEntry[];
}

function QuickAddRow({
  food,
  destination,
  addedEntries,
}: QuickAddProps & { food: MealContent }): ReactNode {
  const styles = useStyles();
  const formatMeal = useMealFormatter();
  const { addMeals, removeMeals } = useMealActions();
  const addedEntry = addedEntries.findLast((entry) => isSameServing(entry, food));
  const [toggleEntry] = useAction(() =>
    addedEntry
      ? removeMeals([addedEntry.id])
      : addMeals([{ ...getMealContent(food), ...destination }]),
  );
  return (
    <Touchable role="checkbox" aria-checked={addedEntry !== undefined} onPress={toggleEntry}>
      <ListRow
        title={food.name}
        titleVariant="bodyMedium"
        subtitle={formatMeal(food)}
        trailing={
          <View style={[styles.indicator, addedEntry && styles.checkedIndicator]}>
            <Icon
              isFixedSize
              icon={addedEntry ? Check : Plus}
              size={18}
              color={addedEntry ? 'inverse' : 'primary'}
            />
          </View>
        }
      />
    </Touchable>
  );
}

interface QuickAddListProps extends QuickAddProps {
  title: string;
  foods: readonly MealEntry[];
}

/** One tap saves a food, and another removes it. Renders nothing without foods. */
export function QuickAddList({ title, foods, ...rowProps }: QuickAddListProps): ReactNode {
  if (foods.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {foods.map((food) => (
          <QuickAddRow key={food.id} food={food} {...rowProps} />
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createStyles((palette) => ({
  indicator: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.round,
  },
  checkedIndicator: { borderColor: palette.text.primary, backgroundColor: palette.text.primary },
}));
