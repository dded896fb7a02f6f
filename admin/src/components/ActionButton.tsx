import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError } from '../lib/errors';
import { Button, type ButtonProps } from './Button';
import { useShowToast } from './ToastProvider';

interface ActionButtonProps extends ButtonProps {
  /** Resolves to the success message. */
  onAction: () => Promise<string>;
}

/** Runs a request without confirmation, and reports the result in a toast. */
export function ActionButton({ onAction, ...props }: ActionButtonProps): ReactNode {
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: onAction,
    onSuccess: (message) => showToast({ message }),
    onError: (error) => showToast({ message: describeError(error), isError: true }),
  });
  return <Button size="small" isPending={isPending} onClick={() => mutate()} {...props} />;
}
