import type { UnitSystem } from '@core/common/units';
import type { TargetField } from '@core/plans/draft';
import { TARGET_QUANTITIES, type TargetError } from '@core/plans/targets';

import { t } from '@/i18n';

import { describeQuantityError } from '../validationMessages';

export function describeTargetError(
  field: TargetField,
  error: TargetError,
  units: UnitSystem,
): string {
  if (error === 'invalid_rep_range') return t('plans.errors.invalid_rep_range');
  return describeQuantityError(
    error === 'blank' ? 'out_of_range' : error,
    TARGET_QUANTITIES[field],
    units,
    t(`plans.targets.${field}.noun`),
  );
}
