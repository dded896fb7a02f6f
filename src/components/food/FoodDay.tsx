import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactNode, useState } from 'react';

import type { IsoDate } from '@core/common/dates';
import { groupMealsBySlot, listMeals } from '@core/food/meals';
import { findTargetOnDate } from '@core/food/nutrients';
import type { RecordReader } from '@core/sync/RecordSet';

import { t } from '@/i18n';

import { ListCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { ImageViewer } from '../media/ImageViewer';
import { Touchable } from '../Touchable';
import { MealRow } from './MealRow';
import { NutritionSummary } from './NutritionSummary';
import { SlotHeader } from './SlotHeader';

/** A client's meals and totals on `date`, read-only. Needs `mealEntries` and `nutritionTargets`. */
export function FoodDay({ records, date }: { records: RecordReader; date: IsoDate }): ReactNode {
  const [openPhotoPath, setOpenPhotoPath] = useState<string | null>(null);
  const dayEntries = listMeals(records, { from: date, to: date });
  if (dayEntries.length === 0) {
    return (
      <EmptyState
        icon={Utensils}
        tone="nutrition"
        title={t('food.day.emptyTitle')}
        message={t('food.day.emptyMessage')}
      />
    );
  }
  return (
    <Column>
      <NutritionSummary entries={dayEntries} target={findTargetOnDate(records, date)} />
      {groupMealsBySlot(dayEntries).map(({ slot, entries }) => (
        <ListCard key={slot}>
          <SlotHeader title={t(`food.slots.${slot}`)} entries={entries} />
          {entries.map((entry) =>
            entry.photoUrl ? (
              <Touchable key={entry.id} onPress={() => setOpenPhotoPath(entry.photoUrl)}>
                <MealRow entry={entry} />
              </Touchable>
            ) : (
              <MealRow key={entry.id} entry={entry} />
            ),
          )}
        </ListCard>
      ))}
      <ImageViewer path={openPhotoPath} onClose={() => setOpenPhotoPath(null)} />
    </Column>
  );
}
