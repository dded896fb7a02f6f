import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Nutrients, sumNutrients } from '@core/food/nutrients';

import { useKcalFormatter } from '@/hooks/food/useFoodFormatters';
import { SIZES, SPACING } from '@/theme';

import { Row } from '../Layout';
import { Text } from '../Text';

interface SlotHeaderProps {
  title: string;
  entries: readonly Nutrients[];
  trailing?: ReactNode;
}

export function SlotHeader({ title, entries, trailing }: SlotHeaderProps): ReactNode {
  const formatVisibleKcal = useKcalFormatter();
  return (
    <Row style={styles.header}>
      <Row fill wrap gap="sm" align="baseline" style={styles.texts}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        {entries.length > 0 && (
          <Text variant="caption" color="tertiary">
            {formatVisibleKcal(sumNutrients(entries).kcal)}
          </Text>
        )}
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.control, paddingHorizontal: SPACING.lg },
  texts: { rowGap: 0, paddingVertical: SPACING.sm },
});
