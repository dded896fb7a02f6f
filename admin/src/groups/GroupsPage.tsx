import { Globe, Lock, MessagesSquare, Plus, UserRoundX } from 'lucide-react';
import type { ReactNode } from 'react';

import type { AdminGroup } from '@core/admin/community';

import { AddCoachButton } from '../coaches/AddCoachButton';
import { useHasNoCoaches } from '../coaches/requests';
import { type Column, DataTable } from '../components/DataTable';
import { ConfirmButton } from '../components/dialogs/ConfirmDialog';
import { DialogButton } from '../components/dialogs/DialogButton';
import { EmptyState } from '../components/EmptyState';
import { Identity } from '../components/Identity';
import { PageHeader } from '../components/PageHeader';
import { QueryView } from '../components/QueryView';
import { Tag } from '../components/Tag';
import { formatCount } from '../lib/format';
import { GroupDialog } from './GroupDialog';
import { GroupIllustration } from './GroupIllustration';
import { deleteGroup, useGroups } from './requests';

const COLUMNS: Column<AdminGroup>[] = [
  {
    header: 'Group',
    renderCell: ({ name, description, illustration }) => (
      <Identity
        avatar={<GroupIllustration name={illustration} />}
        tone="training"
        title={name}
        caption={description}
      />
    ),
  },
  {
    header: 'Access',
    renderCell: ({ open }) =>
      open ? (
        <Tag tone="nutrition" icon={Globe} label="Open" />
      ) : (
        <Tag tone="body" icon={Lock} label="Closed" />
      ),
  },
  {
    header: 'Coach',
    renderCell: ({ coachName }) =>
      coachName ?? <Tag tone="habit" icon={UserRoundX} label="No coach" />,
  },
  { header: 'Members', renderCell: ({ memberCount }) => memberCount.toLocaleString() },
  { header: 'Posts', renderCell: ({ postCount }) => postCount.toLocaleString() },
];

export function GroupsPage(): ReactNode {
  const groupsQuery = useGroups();
  const hasNoCoaches = useHasNoCoaches();
  return (
    <>
      <PageHeader
        title="Groups"
        description="Every community group. Coaches read and moderate the posts in the app."
      >
        <DialogButton
          variant="primary"
          icon={Plus}
          disabled={hasNoCoaches}
          dialog={<GroupDialog />}
        >
          Add group
        </DialogButton>
      </PageHeader>
      <QueryView query={groupsQuery}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState
              icon={MessagesSquare}
              title="No groups yet"
              message={
                hasNoCoaches
                  ? 'Every group needs a coach to look after it, so add a coach first.'
                  : 'Add an open group to give members somewhere to meet.'
              }
            >
              {hasNoCoaches && <AddCoachButton />}
            </EmptyState>
          ) : (
            <DataTable
              label="Groups"
              columns={COLUMNS}
              rows={groups}
              renderActions={(group) => <GroupActions group={group} />}
            />
          )
        }
      </QueryView>
    </>
  );
}

function describeDeletion({ postCount }: AdminGroup): string {
  return postCount === 0
    ? "It has no posts. This can't be undone."
    : `This deletes the group, its ${formatCount(postCount, 'post')} and every comment. It can't be undone.`;
}

function GroupActions({ group }: { group: AdminGroup }): ReactNode {
  return (
    <>
      <DialogButton size="small" dialog={<GroupDialog group={group} />}>
        Edit
      </DialogButton>
      <ConfirmButton
        label="Delete"
        title={`Delete ${group.name}?`}
        description={describeDeletion(group)}
        onSubmit={() => deleteGroup(group)}
      />
    </>
  );
}
