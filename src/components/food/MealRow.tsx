import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MealEntry } from '@core/food/schemas';

import { useUser } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { formatKcal, formatProtein } from '@/lib/food/formatFood';
import { formatNumber } from '@/lib/formatNumber';
import { joinDetails } from '@/lib/joinDetails';
import { RADII, SPACING } from '@/theme';

import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { MediaImage } from '../media/MediaImage';
import { ImportSourceTag } from '../sync/ImportSourceTag';
import { SyncTag } from '../sync/SyncTag';
import { Text } from '../Text';

export function MealRow({ entry }: { entry: MealEntry }): ReactNode {
  const { areCaloriesHidden } = useUser();
  // Large text moves the figure out of its column, where it needs its unit.
  const formatEnergy = useIsLargeText() ? formatKcal : formatNumber;
  const details = joinDetails(entry.portion, formatProtein(entry.proteinG));
  return (
    <ListRow
      title={entry.name}
      titleVariant="bodyMedium"
      leading={
        entry.photoUrl && (
          <MediaImage
            path={entry.photoUrl}
            label={t('food.day.photoOf', { name: entry.name })}
            variant="thumbnail"
            style={styles.photo}
          />
        )
      }
      accessory={
        !areCaloriesHidden && (
          <Text variant="numberSmall" isTabular style={styles.kcal}>
            {formatEnergy(entry.kcal)}
          </Text>
        )
      }
    >
      <Row wrap gap="xs">
        {details ? (
          <Text variant="caption" color="tertiary" style={styles.details}>
            {details}
          </Text>
        ) : null}
        <ImportSourceTag provider={entry.provider} />
        <SyncTag collection="mealEntries" id={entry.id} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  photo: { width: 44, height: 44, borderRadius: RADII.control },
  kcal: { flexShrink: 0 },
  details: { marginRight: SPACING.xs },
});
