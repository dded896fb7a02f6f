import { useEffect } from 'react';

import type { MealContent } from '@core/food/meals';
import { NUTRIENT_NAMES, type Nutrients, scaleNutrients } from '@core/food/nutrients';
import { calculatePortionRatio } from '@core/food/portions';
import type { MealFormInput, MealFormValues } from '@core/food/schemas';

import type { SchemaForm } from '../useSchemaForm';

/** Scales the nutrient fields of `form` with the portion's amount, except those that she edited. */
export function usePortionScaling(
  { watch, setValue }: SchemaForm<MealFormInput, MealFormValues>,
  original: MealContent | undefined,
): void {
  useEffect(() => {
    if (!original) return;
    let appliedNutrients: Nutrients = original;
    const subscription = watch((values, { name: fieldName }) => {
      if (fieldName !== 'portion') return;
      const ratio = calculatePortionRatio(original.portion, values.portion ?? '') ?? 1;
      const uneditedNames = NUTRIENT_NAMES.filter(
        (name) => values[name] === appliedNutrients[name],
      );
      appliedNutrients = scaleNutrients(original, ratio);
      uneditedNames.forEach((name) => setValue(name, appliedNutrients[name]));
    });
    return () => subscription.unsubscribe();
  }, [watch, setValue, original]);
}
