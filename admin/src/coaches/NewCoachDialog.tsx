import type { ReactNode } from 'react';

import { newCoachSchema } from '@core/admin/accounts';

import { FormDialog } from '../components/dialogs/FormDialog';
import { TextField } from '../components/Fields';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { createCoach } from './requests';

export function NewCoachDialog(): ReactNode {
  const form = useSchemaForm(newCoachSchema, { name: '', email: '' });
  return (
    <FormDialog
      title="Add a coach"
      description="She'll get an email with a link to choose her password in the Sorrel app."
      submitLabel="Send invitation"
      form={form}
      onSubmit={createCoach}
    >
      <TextField name="name" label="Name" hint="Her clients see this name." />
      <TextField name="email" label="Email" type="email" />
    </FormDialog>
  );
}
