import { Flag } from 'lucide-react';
import type { ReactNode } from 'react';

import { reportFilterSchema } from '@core/admin/community';

import { EmptyState } from '../components/EmptyState';
import { PagedQueryView } from '../components/PagedQueryView';
import { PageHeader } from '../components/PageHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { useUrlFilter } from '../hooks/useUrlFilter';
import { ReportCard } from './ReportCard';
import { useReports } from './requests';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
] as const;

const EMPTY_STATES = {
  open: {
    title: 'No open reports',
    message: 'When a member reports her coach in the app, it appears here.',
  },
  resolved: { title: 'No resolved reports', message: 'Reports that you resolve are kept here.' },
};

export function ReportsPage(): ReactNode {
  const [filter, updateFilter] = useUrlFilter(reportFilterSchema);
  const reportsQuery = useReports(filter);
  return (
    <>
      <PageHeader
        title="Reports"
        description="What members have told you about their coaches. Coaches never see these."
      >
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={(status) => updateFilter({ status })}
        />
      </PageHeader>
      <PagedQueryView
        query={reportsQuery}
        offset={filter.cursor}
        onOffsetChange={(cursor) => updateFilter({ cursor })}
        emptyState={<EmptyState icon={Flag} tone="nutrition" {...EMPTY_STATES[filter.status]} />}
      >
        {(reports) => reports.map((report) => <ReportCard key={report.id} report={report} />)}
      </PagedQueryView>
    </>
  );
}
