import { createContext, type ReactNode, use, useState } from 'react';

import { Button, type ButtonProps } from '../Button';

const CloseDialogContext = createContext<(() => void) | null>(null);

export function useCloseDialog(): () => void {
  const closeDialog = use(CloseDialogContext);
  if (!closeDialog) throw new Error('useCloseDialog requires a DialogButton ancestor');
  return closeDialog;
}

/** Mounts `dialog` on a click, so that each opening starts with new state. */
export function DialogButton({ dialog, ...props }: ButtonProps & { dialog: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...props} />
      {isOpen && <CloseDialogContext value={() => setIsOpen(false)}>{dialog}</CloseDialogContext>}
    </>
  );
}
