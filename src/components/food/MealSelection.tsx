import type { ReactNode } from 'react';

import { groupMealsBySlot } from '@core/food/meals';
import type { MealEntry } from '@core/food/schemas';

import { useMealFormatter } from '@/hooks/food/useFoodFormatters';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { CheckMark } from '../Checkbox';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { SlotHeader } from './SlotHeader';

interface SelectionProps {
  entries: readonly MealEntry[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** A checkbox that selects or clears all of `entries`. */
function SelectionToggle({
  entries,
  selectedIds,
  onChange,
  children,
}: SelectionProps & { children: (checkMark: ReactNode) => ReactNode }): ReactNode {
  const ids = entries.map(({ id }) => id);
  const isChecked = ids.every((id) => selectedIds.includes(id));
  const otherIds = selectedIds.filter((id) => !ids.includes(id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(isChecked ? otherIds : [...otherIds, ...ids])}
    >
      {children(<CheckMark isChecked={isChecked} />)}
    </Touchable>
  );
}

/** Selects a whole day, a slot or single entries. */
export function MealSelection({
  entries: dayEntries,
  ...selectionProps
}: SelectionProps): ReactNode {
  const formatMeal = useMealFormatter();

  function renderGroup(title: string, entries: readonly MealEntry[]): ReactNode {
    return (
      <SelectionToggle entries={entries} {...selectionProps}>
        {(checkMark) => <SlotHeader title={title} entries={entries} trailing={checkMark} />}
      </SelectionToggle>
    );
  }

  return (
    <>
      <ListCard>{renderGroup(t('food.copy.wholeDay'), dayEntries)}</ListCard>
      {groupMealsBySlot(dayEntries).map(({ slot, entries }) => (
        <ListCard key={slot}>
          {renderGroup(t(`food.slots.${slot}`), entries)}
          {entries.map((entry) => (
            <SelectionToggle key={entry.id} entries={[entry]} {...selectionProps}>
              {(checkMark) => (
                <ListRow
                  title={entry.name}
                  titleVariant="bodyMedium"
                  subtitle={formatMeal(entry)}
                  trailing={checkMark}
                />
              )}
            </SelectionToggle>
          ))}
        </ListCard>
      ))}
    </>
  );
}
