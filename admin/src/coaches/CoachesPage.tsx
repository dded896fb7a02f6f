import { Ban, Check, ClipboardList, Mail } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import type { AdminCoach } from '@core/admin/accounts';

import { type Column, DataTable } from '../components/DataTable';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';
import { Person } from '../components/Person';
import { QueryView } from '../components/QueryView';
import { Tag, type TagProps } from '../components/Tag';
import { AddCoachButton } from './AddCoachButton';
import { CoachActions } from './CoachActions';
import { CoachLoad } from './CoachLoad';
import { useCoaches } from './requests';

const STATUS_TAGS: Record<AdminCoach['status'], TagProps> = {
  active: { tone: 'nutrition', icon: Check, label: 'Active' },
  invited: { tone: 'body', icon: Mail, label: 'Invited' },
  deactivated: { tone: 'neutral', icon: Ban, label: 'Deactivated' },
};

const COLUMNS: Column<AdminCoach>[] = [
  { header: 'Coach', renderCell: (coach) => <Person person={coach} /> },
  { header: 'Status', renderCell: ({ status }) => <Tag {...STATUS_TAGS[status]} /> },
  {
    header: 'Load',
    renderCell: (coach) => (
      <Link className="plain-link" to={`/members?coachId=${coach.id}`}>
        <CoachLoad coach={coach} />
      </Link>
    ),
  },
];

export function CoachesPage(): ReactNode {
  const coachesQuery = useCoaches();
  return (
    <>
      <PageHeader
        title="Coaches"
        description="Invite coaches and keep their client lists in balance."
      >
        <AddCoachButton />
      </PageHeader>
      <QueryView query={coachesQuery}>
        {(coaches) =>
          coaches.length === 0 ? (
            <EmptyState
              icon={ClipboardList}
              title="No coaches yet"
              message="Add your first coach, and she'll get an email to choose her password."
            />
          ) : (
            <DataTable
              label="Coaches"
              columns={COLUMNS}
              rows={coaches}
              renderActions={(coach) => <CoachActions coach={coach} />}
            />
          )
        }
      </QueryView>
    </>
  );
}
