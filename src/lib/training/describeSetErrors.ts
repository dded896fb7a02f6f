import {
  type DraftSet,
  findFieldError,
  getFieldQuantity,
  SET_FIELDS,
  type SetField,
  type SetFormat,
} from '@core/training/draft/draftSet';

import { t } from '@/i18n';

import { describeQuantityError } from '../validationMessages';

/** Returns the name of `field` in the translation keys. */
export function getFieldKey(field: SetField, isTimed: boolean): 'reps' | 'seconds' | 'load' {
  if (field === 'load') return 'load';
  return isTimed ? 'seconds' : 'reps';
}

/** Returns the distinct messages for the invalid fields of `set`, with ranges in her units. */
export function describeSetErrors(set: DraftSet, format: SetFormat): string[] {
  const { isTimed, units } = format;
  const messages = SET_FIELDS.flatMap((field) => {
    const error = findFieldError(set, field, format);
    if (!error) return [];
    const noun = t(`training.sets.nouns.${getFieldKey(field, isTimed)}`);
    return describeQuantityError(error, getFieldQuantity(field, isTimed), units, noun);
  });
  return [...new Set(messages)];
}
