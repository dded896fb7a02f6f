import type { MealContent } from '@core/food/meals';

import { formatKcal, formatProtein } from '@/lib/food/formatFood';
import { joinDetails } from '@/lib/joinDetails';

import { useUser } from '../useAccount';

/** Returns a formatter that gives null when the signed-in user hides calories. */
export function useKcalFormatter(): (kcal: number) => string | null {
  const { areCaloriesHidden } = useUser();
  return (kcal) => (areCaloriesHidden ? null : formatKcal(kcal));
}

/** Returns a formatter for "1 bowl · 430 kcal · 22 g protein", which also respects hidden calories. */
export function useMealFormatter(): (meal: MealContent) => string {
  const formatVisibleKcal = useKcalFormatter();
  return ({ portion, kcal, proteinG }) =>
    joinDetails(portion, formatVisibleKcal(kcal), formatProtein(proteinG));
}
