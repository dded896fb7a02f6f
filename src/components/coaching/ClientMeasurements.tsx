import type { ReactNode } from 'react';

import { useClientRecords } from '@/hooks/useClientRecords';

import { ListQueryView } from '../ListQueryView';
import { MeasurementsPanel } from '../progress/MeasurementsPanel';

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
