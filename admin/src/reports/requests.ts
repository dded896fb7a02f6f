import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CoachReport, ReportFilter } from '@core/admin/community';
import type { Page } from '@core/admin/paging';

import { api, fetchJson } from '../lib/api';

export function useReports(filter: ReportFilter): UseQueryResult<Page<CoachReport>> {
  return useQuery({
    queryKey: ['reports', filter],
    queryFn: () => fetchJson<Page<CoachReport>>('/admin/coach-reports', filter),
    placeholderData: keepPreviousData,
  });
}

export async function setReportResolved({ id }: CoachReport, isResolved: boolean): Promise<string> {
  await api.put(`/admin/coach-reports/${id}/resolution`, { isResolved });
  return isResolved ? 'The report is resolved.' : 'The report is open again.';
}
