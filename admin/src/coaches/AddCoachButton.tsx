import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { DialogButton } from '../components/dialogs/DialogButton';
import { NewCoachDialog } from './NewCoachDialog';

export function AddCoachButton(): ReactNode {
  return (
    <DialogButton variant="primary" icon={Plus} dialog={<NewCoachDialog />}>
      Add coach
    </DialogButton>
  );
}
