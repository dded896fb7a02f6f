import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';

import type { MealEntry } from '@core/food/schemas';

import { useHideImport } from '@/hooks/useHideImport';
import { t } from '@/i18n';

import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { SwipeableRow } from '../SwipeableRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MealRow } from './MealRow';
import { NutrientBreakdown } from './NutrientBreakdown';

export function ImportedMealRow({ entry }: { entry: MealEntry }): ReactNode {
  const hideImport = useHideImport();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function hideEntry(): void {
    setIsSheetVisible(false);
    void hideImport('mealEntries', entry.id);
  }

  return (
    <>
      <SwipeableRow actionLabel={t('food.day.hide')} actionIcon={EyeOff} onAction={hideEntry}>
        <Touchable onPress={() => setIsSheetVisible(true)}>
          <MealRow entry={entry} />
        </Touchable>
      </SwipeableRow>
      <Sheet title={entry.name} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Card>
          <NutrientBreakdown nutrients={entry} />
        </Card>
        <Text color="secondary">{t('food.day.importedMessage')}</Text>
        <Button variant="secondary" icon={EyeOff} label={t('food.day.hide')} onPress={hideEntry} />
      </Sheet>
    </>
  );
}
