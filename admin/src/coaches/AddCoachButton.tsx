import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../components/Button';
import { DialogButton } from '../components/dialogs/DialogButton';
import { NewCoachDialog } from './NewCoachDialog';

export function AddCoachButton({ size }: Pick<ButtonProps, 'size'>): ReactNode {
  return (
    <DialogButton variant="primary" size={size} icon={Plus} dialog={<NewCoachDialog />}>
      Add coach
    </DialogButton>
  );
}
