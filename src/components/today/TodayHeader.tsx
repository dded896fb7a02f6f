import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';

import { useUser } from '@/hooks/useAccount';
import { useCurrentMinute } from '@/hooks/useClock';
import { t } from '@/i18n';
import { getLocalDate } from '@/lib/clock';
import { formatFullDate } from '@/lib/formatDate';

import { TabHeader } from '../TabHeader';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function TodayHeader(): ReactNode {
  const { name, createdAt } = useUser();
  const nowMs = useCurrentMinute();
  const today = getLocalDate(nowMs);
  const greeting =
    getLocalDate(createdAt) === today ? 'firstDay' : getDayPeriod(new Date(nowMs).getHours());
  return (
    <TabHeader
      overline={formatFullDate(today)}
      title={t(`accounts.greetings.${greeting}`, { name: getFirstName(name) })}
    />
  );
}
