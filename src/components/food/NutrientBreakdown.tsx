import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KCAL_PER_GRAM, MACRONUTRIENTS, type Nutrients } from '@core/food/nutrients';

import { useKcalFormatter } from '@/hooks/food/useFoodFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { formatGrams, MACRONUTRIENT_TONES } from '@/lib/food/formatFood';
import { createStyles, RADII, usePalette } from '@/theme';

import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** Totals without a target. The bar divides their energy among the macronutrients. */
export function NutrientBreakdown({ nutrients }: { nutrients: Nutrients }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const kcalText = useKcalFormatter()(nutrients.kcal);
  return (
    <Column>
      {kcalText && <Text variant="numberMedium">{kcalText}</Text>}
      <View style={styles.bar}>
        {MACRONUTRIENTS.map((name) => (
          <View
            key={name}
            style={{
              flexGrow: Math.ceil(nutrients[name] * KCAL_PER_GRAM[name]),
              backgroundColor: palette[MACRONUTRIENT_TONES[name]].fill,
            }}
          />
        ))}
      </View>
      <Row wrap gap="xs" justify="space-between">
        {MACRONUTRIENTS.map((name) => (
          <Row key={name} gap="xs" align="baseline" style={isLargeText && styles.stackedAmount}>
            <Text variant="captionMedium" color={MACRONUTRIENT_TONES[name]}>
              {t(`food.nutrients.${name}`)}
            </Text>
            <Text variant="numberSmall">{formatGrams(nutrients[name])}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  stackedAmount: { width: '100%', justifyContent: 'space-between' },
}));
