import type { ReactNode } from 'react';

import { useClientRecords } from '@/hooks/useClientRecords';

import { MeasurementsPanel } from '../progress/MeasurementsPanel';
import { ListQueryView } from './ListQueryView';

export function ClientMeasurements({ memberId }: { memberId: string }): ReactNode {
  const query = useClientRecords(memberId, {
    collections: ['measurements', 'goals', 'intakes', 'cycleEntries'],
  });
  return (
    <ListQueryView query={query}>
      {(records) => <MeasurementsPanel records={records} />}
    </ListQueryView>
  );
}
