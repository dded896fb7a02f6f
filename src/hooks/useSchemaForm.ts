import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { describeError, getErrorBody } from '@/lib/errors';
import { describeIssue } from '@/lib/validationMessages';

import { useAction } from './useAction';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** Reports the first issue of each field, in the user's words. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = {};
    for (const issue of result.error.issues) {
      const path = issue.path.join('.');
      if (!get(errors, path))
        set(errors, path, {
          type: issue.code === 'custom' && issue.params ? 'rule' : issue.code,
          message: describeIssue(issue),
        });
    }
    return { values: {}, errors };
  };
}

/** A react-hook-form form that validates with a schema from `core`. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
}

/** Validates and calls `onValid` once at a time. A failure appears beside its field or in `FormError`. */
export function useSubmit<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  onValid: (values: Output) => Promise<unknown> | void,
): [submitForm: () => Promise<void>, isSubmitting: boolean] {
  return useAction(async () => {
    try {
      await form.handleSubmit((values) => onValid(values))();
    } catch (error) {
      const { code, details } = getErrorBody(error);
      if (code === 'unexpected') throw error;
      const field = details?.find((detail) => detail.field in form.getValues())?.field as
        Path<Input> | undefined;
      form.setError(field ?? 'root', { type: 'rule', message: describeError(error) });
    }
  });
}
