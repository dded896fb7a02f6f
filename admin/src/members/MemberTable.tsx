import { Ban, Hourglass, PencilLine } from 'lucide-react';
import type { ReactNode } from 'react';

import type { AdminMember, MemberStatus } from '@core/admin/accounts';

import { ActionButton } from '../components/ActionButton';
import { type Column, DataTable } from '../components/DataTable';
import { ConfirmButton } from '../components/dialogs/ConfirmDialog';
import { Person } from '../components/Person';
import { Tag, type TagProps } from '../components/Tag';
import { formatDate, getDisplayName } from '../lib/format';
import { AssignCoachButton } from './AssignCoachButton';
import { setMemberSuspended } from './requests';

const STATUS_TAGS: Record<Exclude<MemberStatus, 'coached'>, TagProps> = {
  waiting: { tone: 'habit', icon: Hourglass, label: 'Waiting' },
  onboarding: { tone: 'body', icon: PencilLine, label: 'Signing up' },
  suspended: { tone: 'error', icon: Ban, label: 'Suspended' },
};

const COLUMNS: Column<AdminMember>[] = [
  { header: 'Member', renderCell: (member) => <Person person={member} /> },
  {
    header: 'Coach',
    renderCell: ({ coachName, status }) => (
      <>
        {coachName && <div>{coachName}</div>}
        {status !== 'coached' && <Tag {...STATUS_TAGS[status]} />}
      </>
    ),
  },
  {
    header: 'Joined',
    renderCell: ({ createdAt }) => <time dateTime={createdAt}>{formatDate(createdAt)}</time>,
  },
];

export function MemberTable({ members }: { members: AdminMember[] }): ReactNode {
  return (
    <DataTable
      label="Members"
      columns={COLUMNS}
      rows={members}
      renderActions={(member) => (
        <>
          <AssignCoachButton member={member} />
          <SuspensionButton member={member} />
        </>
      )}
    />
  );
}

function SuspensionButton({ member }: { member: AdminMember }): ReactNode {
  if (member.status === 'suspended')
    return (
      <ActionButton variant="ghost" onAction={() => setMemberSuspended(member, false)}>
        Restore
      </ActionButton>
    );
  return (
    <ConfirmButton
      label="Suspend"
      title={`Suspend ${getDisplayName(member)}?`}
      description="She'll be signed out on every device and can't sign in until you restore her. Nothing of hers is deleted."
      onSubmit={() => setMemberSuspended(member, true)}
    />
  );
}
