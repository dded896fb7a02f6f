import type { GroupPreview } from '@core/community/schemas';

import { t } from '@/i18n';

/** "Open group · 248 members" */
export function formatGroupSummary({ open, memberCount }: GroupPreview): string {
  const visibility = t(open ? 'community.group.open' : 'community.group.closed');
  return `${visibility} · ${t('community.group.memberCount', { count: memberCount })}`;
}
