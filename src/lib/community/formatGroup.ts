import type { GroupPreview } from '@core/community/schemas';

import { t } from '@/i18n';

import { joinDetails } from '../joinDetails';

/** "Open group · 248 members" */
export function formatGroupSummary({ open, memberCount }: GroupPreview): string {
  const visibility = t(open ? 'community.group.open' : 'community.group.closed');
  return joinDetails(visibility, t('community.group.memberCount', { count: memberCount }));
}
