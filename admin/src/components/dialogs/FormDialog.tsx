import { type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { useNavigationGuard } from '../../hooks/useNavigationGuard';
import { type SchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { Alert } from '../Alert';
import { Button } from '../Button';
import { useShowToast } from '../ToastProvider';
import { Dialog, type DialogProps } from './Dialog';
import { useCloseDialog } from './DialogButton';
import { DiscardDialog } from './DiscardDialog';

interface FormDialogProps<Input extends FieldValues, Output> extends Omit<
  DialogProps,
  'onDismiss' | 'children'
> {
  form: SchemaForm<Input, Output>;
  submitLabel: string;
  isDestructive?: boolean;
  /** Blocks submission, and counts as an unsaved change. */
  isUploading?: boolean;
  shouldConfirmDiscard?: boolean;
  /** Resolves to the success message. */
  onSubmit: (values: Output) => Promise<string>;
  children?: ReactNode;
}

export function FormDialog<Input extends FieldValues, Output>({
  form,
  submitLabel,
  isDestructive = false,
  isUploading = false,
  shouldConfirmDiscard = true,
  onSubmit,
  children,
  ...dialogProps
}: FormDialogProps<Input, Output>): ReactNode {
  const closeDialog = useCloseDialog();
  const showToast = useShowToast();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty, errors } = form.formState;
  const hasUnsavedChanges = shouldConfirmDiscard && (isDirty || isUploading);
  const blocker = useNavigationGuard(hasUnsavedChanges);
  const [submitForm, isSubmitting] = useSubmit(form, onSubmit, (message) => {
    closeDialog();
    showToast({ message });
  });

  function dismissDialog(): void {
    if (isSubmitting) return;
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else closeDialog();
  }

  return (
    <FormProvider {...form}>
      {/* Unmounts first, so that closing the form's dialog can focus the page again. */}
      {isConfirmingDiscard && (
        <DiscardDialog onDismiss={() => setIsConfirmingDiscard(false)} onDiscard={closeDialog} />
      )}
      {blocker.state === 'blocked' && (
        <DiscardDialog onDismiss={blocker.reset} onDiscard={blocker.proceed} />
      )}
      <Dialog {...dialogProps} onDismiss={dismissDialog}>
        <form noValidate onSubmit={submitForm}>
          {children && <div className="dialog-body stack">{children}</div>}
          <div className="dialog-footer">
            <Alert message={errors.root?.message} />
            <Button disabled={isSubmitting} onClick={dismissDialog}>
              Cancel
            </Button>
            <Button
              type="submit"
              variant={isDestructive ? 'danger' : 'primary'}
              isPending={isSubmitting || isUploading}
            >
              {submitLabel}
            </Button>
          </div>
        </form>
      </Dialog>
    </FormProvider>
  );
}
