import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useMemo } from 'react';

import { createFoodSearch } from '@core/food/foodSearch';
import type { MealEntry } from '@core/food/schemas';

import { useAccount, useIsOnline } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { CatalogResults } from './CatalogResults';
import { QuickAddList, type QuickAddProps } from './QuickAddList';

/** Online, her own foods leave room for the catalog's above the keyboard. */
const MAX_OWN_RESULT_COUNTS = { online: 3, offline: 20 };
const MIN_CATALOG_QUERY_LENGTH = 2;

interface FoodSearchResultsProps extends QuickAddProps {
  query: string;
  ownFoods: readonly MealEntry[];
}

/** One lost request is enough to go offline, so Retry checks the connection again. */
function OfflineNotice(): ReactNode {
  const [refreshAccount] = useAction(useAccount().refresh);
  return (
    <Notice
      tone="body"
      icon={CloudOff}
      message={t('food.search.offline')}
      action={{ label: t('common.retry'), onPress: refreshAccount }}
    />
  );
}

export function FoodSearchResults({
  query,
  ownFoods,
  ...listProps
}: FoodSearchResultsProps): ReactNode {
  const isOnline = useIsOnline();
  const searchOwnFoods = useMemo(() => createFoodSearch(ownFoods), [ownFoods]);
  const { destination } = listProps;
  return (
    <>
      {!isOnline && <OfflineNotice />}
      <QuickAddList
        title={t('food.add.ownFoods')}
        foods={searchOwnFoods(query).slice(
          0,
          MAX_OWN_RESULT_COUNTS[isOnline ? 'online' : 'offline'],
        )}
        {...listProps}
      />
      {isOnline && query.length >= MIN_CATALOG_QUERY_LENGTH && (
        <CatalogResults query={query} destination={destination} />
      )}
      <Button
        variant="secondary"
        icon={PencilLine}
        label={t('food.search.enterQuery')}
        onPress={() =>
          router.push({ pathname: '/log-meal', params: { ...destination, name: query } })
        }
      />
    </>
  );
}
