import type { ReactNode } from 'react';

import type { ClientDetail } from '@core/coaching/schemas';
import { addDays } from '@core/common/dates';

import { useClientRecords } from '@/hooks/useClientRecords';

import { ActivitySummary } from '../devices/ActivitySummary';
import { QueryView } from '../QueryView';
import { ClientWellbeing } from '../wellbeing/ClientWellbeing';
import { AdherenceCard } from './AdherenceCard';
import { ClientNotices } from './ClientNotices';
import { ClientProgram } from './ClientProgram';
import { LatestWorkout } from './LatestWorkout';

const RECENT_DAY_COUNT = 28;

export function ClientOverview({ client }: { client: ClientDetail }): ReactNode {
  const query = useClientRecords(client.id, {
    from: addDays(client.today, -RECENT_DAY_COUNT),
    collections: [
      'habits',
      'goals',
      'nutritionTargets',
      'dailyMetrics',
      'intakes',
      'checkIns',
      'cycleEntries',
    ],
  });
  return (
    <>
      <ClientNotices client={client} />
      <AdherenceCard client={client} />
      <LatestWorkout client={client} />
      <QueryView query={query}>
        {(records) => (
          <>
            <ActivitySummary records={records} today={client.today} />
            <ClientProgram client={client} records={records} />
            <ClientWellbeing client={client} records={records} />
          </>
        )}
      </QueryView>
    </>
  );
}
