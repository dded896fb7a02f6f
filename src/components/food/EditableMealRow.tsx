import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { MealEntry } from '@core/food/schemas';

import { useMealActions } from '@/hooks/food/useMealActions';
import { t } from '@/i18n';

import { SwipeableRow } from '../SwipeableRow';
import { Touchable } from '../Touchable';
import { MealRow } from './MealRow';

export function EditableMealRow({ entry }: { entry: MealEntry }): ReactNode {
  const { deleteMealWithUndo } = useMealActions();
  const deleteEntry = (): Promise<void> => deleteMealWithUndo(entry.id);
  return (
    <SwipeableRow onAction={deleteEntry}>
      <Touchable
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={deleteEntry}
        onPress={() => router.push({ pathname: '/edit-meal', params: { entryId: entry.id } })}
      >
        <MealRow entry={entry} />
      </Touchable>
    </SwipeableRow>
  );
}
