import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  onDismiss: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ onDismiss, onDiscard }: DiscardDialogProps): ReactNode {
  return (
    <Dialog
      title="Discard your changes?"
      description="They haven't been saved."
      onDismiss={onDismiss}
    >
      <div className="dialog-footer">
        <Button onClick={onDismiss}>Keep editing</Button>
        <Button variant="danger" onClick={onDiscard}>
          Discard
        </Button>
      </div>
    </Dialog>
  );
}
