import { type ReactNode, useCallback, useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type SchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { ScrollToFieldContext } from '@/hooks/useScrollToInvalidField';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { Button } from '../Button';
import { Column } from '../Layout';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Input extends FieldValues, Output, Result> {
  title: string;
  form: SchemaForm<Input, Output>;
  onSave: (values: Output) => Promise<Result>;
  /** Navigates after a save. The default closes the screen. */
  onSaved?: (result: Result) => void;
  saveLabel?: string;
  /** True while input that is held outside `form` is unsaved. */
  hasUnsavedInput?: boolean;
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
  hasUnsavedInput = false,
  destructiveAction,
  headerTrailing,
  children,
}: FormScreenProps<Input, Output, Result>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty || hasUnsavedInput);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  // The buttons still receive taps during the closing animation.
  const isClosingRef = useRef(false);

  const [submitForm, isSubmitting] = useSubmit(form, async (values) => {
    if (isClosingRef.current) return;
    const result = await onSave(values);
    isClosingRef.current = true;
    disableGuard();
    onSaved(result);
  });
  const [runDestructiveAction, isRunningAction] = useAction(async () => {
    if (isClosingRef.current || (await destructiveAction?.onPress()) === false) return;
    isClosingRef.current = true;
    disableGuard();
    closeScreen();
  });

  const scrollToField = useCallback((field: View) => {
    if (contentRef.current)
      field.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, []);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<NavigationHeader title={title} dismissal="close" trailing={headerTrailing} />}
      footer={
        <SubmitButton
          control={form.control}
          label={saveLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Column ref={contentRef}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </Column>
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
