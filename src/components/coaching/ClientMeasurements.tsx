import { type ReactNode, useState } from 'react';

import type { MeasurementField } from '@core/progress/schemas';

import { useClientRecords } from '@/hooks/useClientRecords';

import { ListQueryView } from '../ListQueryView';
import { MeasurementsPanel } from '../progress/MeasurementsPanel';

export function ClientMeasurements({ memberId }: { memberId: string }): ReactNode {
  const [field, setField] = useState<MeasurementField>('weightKg');
  const query = useClientRecords(memberId, {
    collections: ['measurements', 'goals', 'intakes', 'cycleEntries'],
  });
  return (
    <ListQueryView query={query}>
      {(records) => <MeasurementsPanel records={records} field={field} onFieldChange={setField} />}
    </ListQueryView>
  );
}
