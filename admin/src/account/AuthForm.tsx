import type { ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { Alert } from '../components/Alert';
import { Button } from '../components/Button';
import { type SchemaForm, useSubmit } from '../hooks/useSchemaForm';

interface AuthFormProps<Input extends FieldValues, Output, Result> {
  form: SchemaForm<Input, Output>;
  submitLabel: string;
  onSubmit: (values: Output) => Promise<Result>;
  onSuccess: (result: Result) => void;
  children: ReactNode;
}

export function AuthForm<Input extends FieldValues, Output, Result>({
  form,
  submitLabel,
  onSubmit,
  onSuccess,
  children,
}: AuthFormProps<Input, Output, Result>): ReactNode {
  const [submitForm, isSubmitting] = useSubmit(form, onSubmit, onSuccess);
  return (
    <FormProvider {...form}>
      <form className="stack" noValidate onSubmit={submitForm}>
        {children}
        <Alert message={form.formState.errors.root?.message} />
        <Button type="submit" variant="primary" isPending={isSubmitting}>
          {submitLabel}
        </Button>
      </form>
    </FormProvider>
  );
}
