import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DialogButton } from './DialogButton';
import { FormDialog } from './FormDialog';

interface ConfirmDialogProps {
  title: string;
  description: string;
  submitLabel: string;
  /** Resolves to the success message. */
  onSubmit: () => Promise<string>;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  return <FormDialog form={useForm()} isDestructive {...props} />;
}

/** Runs a destructive request after a confirmation, whose submit button repeats `label`. */
export function ConfirmButton({
  label,
  ...dialogProps
}: Omit<ConfirmDialogProps, 'submitLabel'> & { label: string }): ReactNode {
  return (
    <DialogButton
      size="small"
      variant="ghost"
      dialog={<ConfirmDialog {...dialogProps} submitLabel={label} />}
    >
      {label}
    </DialogButton>
  );
}
