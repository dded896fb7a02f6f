import { useEffect } from 'react';

import type { MealContent } from '@core/food/meals';
import { MACRONUTRIENTS, NUTRIENT_NAMES, type Nutrients } from '@core/food/nutrients';
import { scaleMealToPortion } from '@core/food/portions';
import type { MealFormInput, MealFormValues } from '@core/food/schemas';

import { useUser } from '../useAccount';
import type { SchemaForm } from '../useSchemaForm';

/** Scales the nutrient fields of `form` with the portion's amount, except those that she edited. */
export function usePortionScaling(
  { watch, setValue }: SchemaForm<MealFormInput, MealFormValues>,
  original: MealContent | undefined,
): void {
  const fieldNames = useUser().areCaloriesHidden ? MACRONUTRIENTS : NUTRIENT_NAMES;
  useEffect(() => {
    if (!original) return;
    let appliedNutrients: Nutrients = original;
    const subscription = watch((values, { name: fieldName }) => {
      if (fieldName !== 'portion') return;
      const uneditedNames = fieldNames.filter((name) => values[name] === appliedNutrients[name]);
      appliedNutrients = scaleMealToPortion(original, values.portion ?? '');
      uneditedNames.forEach((name) => setValue(name, appliedNutrients[name]));
    });
    return () => subscription.unsubscribe();
  }, [watch, setValue, original, fieldNames]);
}
