import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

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
