import type { ReactNode } from 'react';

import type { AdminMember } from '@core/admin/accounts';

import { AddCoachButton } from '../coaches/AddCoachButton';
import { CoachPickerDialog } from '../coaches/CoachPickerDialog';
import { useHasNoCoaches } from '../coaches/requests';
import { DialogButton } from '../components/dialogs/DialogButton';
import { getDisplayName } from '../lib/format';
import { assignCoach } from './requests';

export function AssignCoachButton({ member }: { member: AdminMember }): ReactNode {
  const hasNoCoaches = useHasNoCoaches();
  if (hasNoCoaches) return <AddCoachButton size="small" />;

  const description = member.coachId
    ? `${member.coachName} loses access to her logs at once. Her photos and cycle log become private again.`
    : "She'll see her coach in the app straight away. Coaches with the fewest clients come first.";
  return (
    <DialogButton
      size="small"
      variant={member.status === 'waiting' ? 'primary' : 'secondary'}
      dialog={
        <CoachPickerDialog
          title={`Choose a coach for ${getDisplayName(member)}`}
          description={description}
          submitLabel={member.coachId ? 'Save' : 'Assign'}
          currentCoachId={member.coachId}
          onSubmit={(coachId) => assignCoach(member, coachId)}
        />
      }
    >
      {member.coachId ? 'Change coach' : 'Assign coach'}
    </DialogButton>
  );
}
