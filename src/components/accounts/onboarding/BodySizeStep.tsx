import type { ReactNode } from 'react';

import type { BodySize } from '@core/accounts/onboarding';
import { QUANTITIES } from '@core/common/quantities';

import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

import { QuantityField } from '../../forms/QuantityField';
import { HeightField } from '../HeightField';
import { UnitsPicker } from '../UnitsPicker';
import { FormStep, type StepProps } from './StepScreen';

export function BodySizeStep({
  form,
  ...stepProps
}: StepProps & { form: SchemaForm<BodySize, BodySize> }): ReactNode {
  return (
    <FormStep
      {...stepProps}
      form={form}
      title={t('accounts.onboarding.bodySize.title')}
      message={t('accounts.onboarding.bodySize.message')}
    >
      <UnitsPicker />
      <HeightField control={form.control} name="heightCm" />
      <QuantityField
        control={form.control}
        name="weightKg"
        label={t('accounts.onboarding.bodySize.weight')}
        noun={t('common.nouns.weight')}
        quantity={QUANTITIES.bodyWeight}
      />
    </FormStep>
  );
}
