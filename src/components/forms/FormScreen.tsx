import { type ReactNode, useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type SchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { Button } from '../Button';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { FormError } from './FormError';

interface FormScreenProps<Input extends FieldValues, Output, Result> {
  title: string;
  form: SchemaForm<Input, Output>;
  onSave: (values: Output) => Promise<Result>;
  /** Navigates after a save. The default closes the screen. */
  onSaved?: (result: Result) => void;
  saveLabel?: string;
  /** A button below the fields. The screen then closes, unless `onPress` resolves to false. */
  destructiveAction?: { label: string; onPress: () => Promise<boolean | void> };
  headerTrailing?: ReactNode;
  children: ReactNode;
}

/** A modal form that saves once, keeps the input after a failure, and asks before discarding it. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  title,
  form,
  onSave,
  onSaved = closeScreen,
  saveLabel = t('common.save'),
  destructiveAction,
  headerTrailing,
  children,
}: FormScreenProps<Input, Output, Result>): ReactNode {
  const liftGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  // The buttons still receive taps during the closing animation.
  const isClosingRef = useRef(false);

  const [submitForm, isSubmitting] = useSubmit(form, async (values) => {
    if (isClosingRef.current) return;
    const result = await onSave(values);
    isClosingRef.current = true;
    liftGuard();
    onSaved(result);
  });
  const [runDestructiveAction, isRunningAction] = useAction(async () => {
    if (isClosingRef.current || (await destructiveAction?.onPress()) === false) return;
    isClosingRef.current = true;
    liftGuard();
    closeScreen();
  });

  return (
    <Screen
      header={<NavigationHeader title={title} dismissal="close" trailing={headerTrailing} />}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={saveLabel} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {children}
      {destructiveAction && (
        <Button
          variant="destructive"
          label={destructiveAction.label}
          isLoading={isRunningAction}
          onPress={runDestructiveAction}
        />
      )}
    </Screen>
  );
}
