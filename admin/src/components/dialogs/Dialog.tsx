import { type ReactNode, type SyntheticEvent, useId, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

export interface DialogProps {
  title: string;
  description?: string;
  isWide?: boolean;
  /** Called on Escape. The dialog stays open until its parent unmounts it. */
  onDismiss: () => void;
  children: ReactNode;
}

export function Dialog({
  title,
  description,
  isWide,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const descriptionId = useId();

  // The cleanup of a layout effect precedes the removal, so `close` can restore the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function requestDismissal(event: SyntheticEvent): void {
    event.preventDefault();
    onDismiss();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      className={isWide ? 'dialog dialog-wide' : 'dialog'}
      aria-labelledby={titleId}
      aria-describedby={description && descriptionId}
      // The `cancel` event of a repeated Escape cannot be prevented, but its `keydown` can.
      onKeyDown={(event) => event.key === 'Escape' && requestDismissal(event)}
      // A file input's `cancel` event bubbles to the dialog.
      onCancel={(event) => event.target === event.currentTarget && requestDismissal(event)}
    >
      <div className="dialog-header">
        <h2 id={titleId}>{title}</h2>
        {description && <p id={descriptionId}>{description}</p>}
      </div>
      {children}
    </dialog>,
    document.body,
  );
}
