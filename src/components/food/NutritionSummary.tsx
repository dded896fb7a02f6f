import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MACRONUTRIENTS, NUTRIENT_NAMES, type Nutrients, sumNutrients } from '@core/food/nutrients';

import { useUser } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { formatGrams, formatKcal, MACRONUTRIENT_TONES } from '@/lib/food/formatFood';
import { formatNumber } from '@/lib/formatNumber';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';
import { NutrientBreakdown } from './NutrientBreakdown';

interface ProgressProps {
  totals: Nutrients;
  target: Nutrients;
}

function EnergyRing({ totals, target }: ProgressProps): ReactNode {
  const values = { total: formatNumber(totals.kcal), target: formatKcal(target.kcal) };
  return (
    <ProgressRing
      size={104}
      strokeWidth={7}
      fraction={totals.kcal / target.kcal}
      label={t('food.summary.progress', { name: t('food.nutrients.kcal'), ...values })}
    >
      <Text variant="numberMedium" maxFontSizeMultiplier={1.1}>
        {values.total}
      </Text>
      <Text color="tertiary" maxFontSizeMultiplier={1.1} style={styles.ringCaption}>
        {t('food.summary.ofTarget', values)}
      </Text>
    </ProgressRing>
  );
}

function NutrientBar({
  name,
  totals,
  target,
}: ProgressProps & { name: keyof Nutrients }): ReactNode {
  const values = {
    name: t(`food.nutrients.${name}`),
    total: formatNumber(Math.round(totals[name])),
    target: name === 'kcal' ? formatKcal(target.kcal) : formatGrams(target[name]),
  };
  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="secondary">
          {values.name}
        </Text>
        <Text variant="caption" color="tertiary">
          <Text variant="numberSmall" style={styles.total}>
            {values.total}
          </Text>{' '}
          / {values.target}
        </Text>
      </Row>
      <ProgressBar
        tone={name === 'kcal' ? 'neutral' : MACRONUTRIENT_TONES[name]}
        fraction={totals[name] / Math.max(target[name], 1)}
        label={t('food.summary.progress', values)}
      />
    </Column>
  );
}

interface NutritionSummaryProps {
  entries: readonly Nutrients[];
  target: Nutrients | undefined;
  onPress?: () => void;
}

/** A day's totals, against the target if there is one. */
export function NutritionSummary({ entries, target, onPress }: NutritionSummaryProps): ReactNode {
  const { areCaloriesHidden } = useUser();
  // The ring cannot hold large text, so energy then gets a bar.
  const isLargeText = useIsLargeText();
  const hasEnergyRing = !areCaloriesHidden && !isLargeText;
  const barNames = !areCaloriesHidden && isLargeText ? NUTRIENT_NAMES : MACRONUTRIENTS;
  const totals = sumNutrients(entries);
  return (
    <Card onPress={onPress}>
      {target ? (
        <Row gap="lg">
          {hasEnergyRing && <EnergyRing totals={totals} target={target} />}
          <Column fill gap="sm">
            {barNames.map((name) => (
              <NutrientBar key={name} name={name} totals={totals} target={target} />
            ))}
          </Column>
        </Row>
      ) : (
        <NutrientBreakdown nutrients={totals} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ringCaption: { fontSize: 11, lineHeight: 14 },
  total: { fontSize: 13, lineHeight: 18 },
});
