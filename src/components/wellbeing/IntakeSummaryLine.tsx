import type { ReactNode } from 'react';

import { INTAKE_ID } from '@core/wellbeing/schemas';

import { useClientRecords } from '@/hooks/useClientRecords';

import { QueryView } from '../QueryView';
import { Skeleton } from '../Skeleton';
import { IntakeCard } from './IntakeCard';

/** Loads the intake that a coach reads before she assigns a plan. */
export function IntakeSummaryLine({ memberId }: { memberId: string }): ReactNode {
  const query = useClientRecords(memberId, { collections: ['intakes'] });
  return (
    <QueryView query={query} skeleton={<Skeleton height={154} />}>
      {(records) => <IntakeCard intake={records.get('intakes', INTAKE_ID)} />}
    </QueryView>
  );
}
