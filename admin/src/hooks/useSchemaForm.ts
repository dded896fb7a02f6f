import { useMutation } from '@tanstack/react-query';
import type { SyntheticEvent } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { describeError, getErrorBody } from '../lib/errors';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') return `Use at most ${issue.maximum} characters.`;
  if (issue.code === 'too_small' && issue.minimum > 1)
    return `Use at least ${issue.minimum} characters.`;
  if (!issue.input || issue.code === 'too_small') return 'This is required.';
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return 'Enter an email address like name@example.com.';
  return 'Check this value.';
}

/** A react-hook-form form that validates with a schema from `core`. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver(values) {
      const result = schema.safeParse(values, { error: describeIssue });
      if (result.success) return { values: result.data, errors: {} };
      const errors = {};
      // Reversed, so that the first issue of a field overwrites the others.
      for (const { path, code, message } of result.error.issues.toReversed())
        set(errors, path.join('.'), { type: code, message });
      return { values: {}, errors };
    },
  });
}

/** Calls `onValid` once at a time. A failure is set on its field, or else on `root`. */
export function useSubmit<Input extends FieldValues, Output, Result>(
  form: SchemaForm<Input, Output>,
  onValid: (values: Output) => Promise<Result>,
  onSuccess: (result: Result) => void,
): [submitForm: (event: SyntheticEvent) => void, isSubmitting: boolean] {
  const { mutate, isPending } = useMutation({
    mutationFn: onValid,
    onSuccess,
    onError(error) {
      const field = getErrorBody(error)?.details?.[0]?.field ?? '';
      const name = field in form.getValues() ? (field as Path<Input>) : 'root';
      form.setError(name, { message: describeError(error) }, { shouldFocus: true });
    },
  });

  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    if (!isPending) void form.handleSubmit((values) => mutate(values))();
  }

  return [submitForm, isPending];
}
