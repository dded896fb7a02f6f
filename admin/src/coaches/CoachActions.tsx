import type { ReactNode } from 'react';

import type { AdminCoach } from '@core/admin/accounts';

import { ActionButton } from '../components/ActionButton';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { DialogButton } from '../components/dialogs/DialogButton';
import { formatCount } from '../lib/format';
import { CoachPickerDialog } from './CoachPickerDialog';
import { resendInvitation, setCoachActive, transferClients } from './requests';

interface CoachProps {
  coach: AdminCoach;
}

export function CoachActions({ coach }: CoachProps): ReactNode {
  if (coach.status === 'deactivated')
    return <ActionButton onAction={() => setCoachActive(coach, true)}>Restore</ActionButton>;
  return (
    <>
      {coach.status === 'invited' && (
        <ActionButton onAction={() => resendInvitation(coach)}>Resend invitation</ActionButton>
      )}
      {coach.clientCount > 0 && (
        <DialogButton size="small" dialog={<TransferDialog coach={coach} />}>
          Move clients
        </DialogButton>
      )}
      <DialogButton size="small" variant="ghost" dialog={<DeactivationDialog coach={coach} />}>
        Deactivate
      </DialogButton>
    </>
  );
}

function TransferDialog({ coach }: CoachProps): ReactNode {
  return (
    <CoachPickerDialog
      title={`Move ${formatCount(coach.clientCount, 'client')}`}
      description={`${coach.name} loses access to their logs at once. Photos and cycle logs that they shared become private again.`}
      submitLabel="Move clients"
      currentCoachId={coach.id}
      onSubmit={(targetCoachId) => transferClients(coach, targetCoachId)}
    />
  );
}

function DeactivationDialog({ coach }: CoachProps): ReactNode {
  const title = `Deactivate ${coach.name}?`;
  const description = "She'll be signed out and can't sign in until you restore her.";

  async function transferAndDeactivate(targetCoachId: string | null): Promise<string> {
    const transferMessage = await transferClients(coach, targetCoachId);
    return `${transferMessage} ${await setCoachActive(coach, false)}`;
  }

  return coach.clientCount === 0 ? (
    <ConfirmDialog
      title={title}
      description={description}
      submitLabel="Deactivate"
      onSubmit={() => setCoachActive(coach, false)}
    />
  ) : (
    <CoachPickerDialog
      title={title}
      description={`${description} First, choose who takes her ${formatCount(coach.clientCount, 'client')}.`}
      submitLabel="Move and deactivate"
      isDestructive
      currentCoachId={coach.id}
      onSubmit={transferAndDeactivate}
    />
  );
}
