import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';

import { DateTimeField } from '../forms/DateTimeField';
import type { FieldProps } from '../forms/FieldFrame';

const SUGGESTED_AGE_YEARS = 30;

export function BirthDateField<Values extends FieldValues>(
  fieldProps: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const today = useToday();
  const suggestedYear = Number(today.slice(0, 4)) - SUGGESTED_AGE_YEARS;
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      label={t('accounts.birthDate')}
      maxDate={today}
      suggestedValue={`${suggestedYear}-01-01`}
    />
  );
}
