import type { ReactNode } from 'react';

import type { Identity } from '@core/accounts/onboarding';

import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

import { BirthDateField } from '../BirthDateField';
import { NameField } from '../NameField';
import { FormStep, type StepProps } from './StepScreen';

export function IdentityStep({
  form,
  ...stepProps
}: StepProps & { form: SchemaForm<Identity, Identity> }): ReactNode {
  return (
    <FormStep
      {...stepProps}
      form={form}
      title={t('accounts.onboarding.identity.title')}
      message={t('accounts.onboarding.identity.message')}
    >
      <NameField control={form.control} name="name" />
      <BirthDateField
        control={form.control}
        name="birthDate"
        hint={t('accounts.onboarding.identity.birthDateHint')}
      />
    </FormStep>
  );
}
