import { ArrowRightLeft, Check, Mail } from 'lucide-react';
import type { ReactNode } from 'react';

import type { CoachReport } from '@core/admin/community';

import { ActionButton } from '../components/ActionButton';
import { Person } from '../components/Person';
import { Tag } from '../components/Tag';
import { formatDate } from '../lib/format';
import { AssignCoachButton } from '../members/AssignCoachButton';
import { setReportResolved } from './requests';

export function ReportCard({ report }: { report: CoachReport }): ReactNode {
  const { reporter, coachId, coachName, reason, createdAt, resolvedAt } = report;
  return (
    <article className="card report-card stack" aria-label={`Report about ${coachName}`}>
      <header>
        <h2 className="row-title">About {coachName}</h2>
        {reporter.coachId !== coachId && (
          <Tag tone="body" icon={ArrowRightLeft} label="No longer her coach" />
        )}
        {resolvedAt && (
          <Tag tone="nutrition" icon={Check} label={`Resolved ${formatDate(resolvedAt)}`} />
        )}
        <time className="caption" dateTime={createdAt}>
          Sent {formatDate(createdAt)}
        </time>
      </header>
      <blockquote>{reason}</blockquote>
      <footer>
        <Person person={reporter} />
        <div className="actions">
          <a
            className="button"
            data-variant="secondary"
            data-size="small"
            href={`mailto:${reporter.email}`}
          >
            <Mail />
            Email her
          </a>
          <AssignCoachButton member={reporter} />
          <ActionButton
            variant={resolvedAt ? 'secondary' : 'primary'}
            onAction={() => setReportResolved(report, !resolvedAt)}
          >
            {resolvedAt ? 'Reopen' : 'Mark resolved'}
          </ActionButton>
        </div>
      </footer>
    </article>
  );
}
