import type { ReactNode } from 'react';

import {
  calculateServingNutrients,
  convertServing,
  createServingSchema,
  type Food,
  type FoodPortion,
  getDefaultServing,
  GRAM_PORTION,
  isWeightUnit,
  OUNCE_PORTION,
} from '@core/food/catalog';
import type { MealDestination } from '@core/food/meals';
import { PORTION_AMOUNT } from '@core/food/portions';

import { useMealActions } from '@/hooks/food/useMealActions';
import { useUnits } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { convertServingToMeal, formatPortion } from '@/lib/food/formatFood';

import { Card } from '../Card';
import { SingleChoiceChips } from '../Chips';
import { FieldFrame } from '../forms/FieldFrame';
import { FormScreen } from '../forms/FormScreen';
import { QuantityField } from '../forms/QuantityField';
import { Text } from '../Text';
import { CatalogCredit } from './CatalogCredit';
import { NutrientBreakdown } from './NutrientBreakdown';

export function ServingForm({
  food,
  destination,
}: {
  food: Food;
  destination: MealDestination;
}): ReactNode {
  const units = useUnits();
  const { addMeals } = useMealActions();
  const form = useSchemaForm(createServingSchema(food), getDefaultServing(food));
  // A blank amount is null and an invalid one is NaN.
  const serving = { amount: form.watch('amount') || 0, portion: form.watch('portion') };
  const weightUnits = units === 'imperial' ? [OUNCE_PORTION, GRAM_PORTION] : [GRAM_PORTION];
  const portions = [...food.portions, ...weightUnits];

  function selectPortion(portion: FoodPortion): void {
    form.reset(convertServing(serving, portion), { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t('food.serving.title')}
      saveLabel={t(`food.day.addToSlot.${destination.slot}`)}
      form={form}
      onSave={(values) => addMeals([{ ...convertServingToMeal(food, values), ...destination }])}
    >
      <Text role="heading" variant="heading">
        {food.name}
      </Text>
      <Card>
        <NutrientBreakdown nutrients={calculateServingNutrients(food, serving)} />
      </Card>
      <FieldFrame label={t('food.serving.measure')}>
        <SingleChoiceChips
          label={t('food.serving.measure')}
          options={portions.map((portion) => ({
            value: portion,
            label: formatPortion(portion, units),
          }))}
          value={portions.find(({ label }) => label === serving.portion.label)}
          onChange={selectPortion}
        />
      </FieldFrame>
      <QuantityField
        control={form.control}
        name="amount"
        label={t('food.serving.amount')}
        noun={t('food.serving.amountNoun')}
        quantity={{
          ...PORTION_AMOUNT,
          symbol: isWeightUnit(serving.portion) ? serving.portion.label : undefined,
        }}
        selectTextOnFocus
      />
      <CatalogCredit />
    </FormScreen>
  );
}
