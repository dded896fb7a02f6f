import type { ReactNode } from 'react';

import { bodySizeSchema, createIdentitySchema } from '@core/accounts/onboarding';
import { profileSchema } from '@core/accounts/schemas';

import { BirthDateField } from '@/components/accounts/BirthDateField';
import { HeightField } from '@/components/accounts/HeightField';
import { NameField } from '@/components/accounts/NameField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useUpdateProfile, useUser } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

const coachProfileSchema = profileSchema.pick({ name: true });

function CoachProfileForm(): ReactNode {
  const form = useSchemaForm(coachProfileSchema, { name: useUser().name });
  return (
    <FormScreen title={t('settings.editProfile')} form={form} onSave={useUpdateProfile()}>
      <NameField control={form.control} name="name" />
    </FormScreen>
  );
}

function MemberProfileForm(): ReactNode {
  const { name, birthDate, heightCm } = useUser();
  const schema = createIdentitySchema(useToday()).extend({
    heightCm: bodySizeSchema.shape.heightCm,
  });
  const form = useSchemaForm(schema, {
    name,
    birthDate: birthDate ?? undefined,
    heightCm: heightCm ?? undefined,
  });
  return (
    <FormScreen title={t('settings.editProfile')} form={form} onSave={useUpdateProfile()}>
      <NameField control={form.control} name="name" />
      <BirthDateField control={form.control} name="birthDate" />
      <HeightField control={form.control} name="heightCm" />
    </FormScreen>
  );
}

export default function EditProfileScreen(): ReactNode {
  return useUser().role === 'member' ? <MemberProfileForm /> : <CoachProfileForm />;
}
