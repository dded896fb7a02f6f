import type * as z from 'zod';

import type { QuantityError } from '@core/common/parseQuantity';
import { getDisplayRange, getUnitSymbol, type Quantity } from '@core/common/quantities';
import type { UnitSystem } from '@core/common/units';

import { t, translateErrorCode } from '@/i18n';

import { appendUnit, formatNumber } from './formatNumber';

/** Returns the message that appears beside the field that `issue` concerns. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom' && issue.params?.code) return translateErrorCode(issue.params.code);
  if (issue.code === 'invalid_type') return t('common.errors.required');
  if (issue.code === 'invalid_value') return t('common.validation.chooseOne');
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return t('common.validation.email');
  if (issue.code === 'too_small' && issue.origin === 'array')
    return t('common.validation.chooseAtLeastOne');
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return issue.minimum === 1
      ? t('common.errors.required')
      : t('common.validation.tooShort', { min: issue.minimum });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('common.validation.tooLong', { max: formatNumber(Number(issue.maximum)) });
  }
  return t('common.validation.invalid');
}

/** `noun` names the value with its article: "Enter a weight between 25 and 300 kg." */
export function describeQuantityError(
  error: QuantityError,
  quantity: Quantity,
  units: UnitSystem,
  noun: string = t('common.nouns.number'),
): string {
  const { min, max } = getDisplayRange(quantity, units);
  return t(`common.validation.${error}`, {
    noun,
    min: formatNumber(min),
    max: appendUnit(formatNumber(max), getUnitSymbol(quantity, units)),
  });
}
