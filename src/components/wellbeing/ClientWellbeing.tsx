import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ClientSummary } from '@core/coaching/schemas';
import { sortByDate } from '@core/common/dates';
import type { RecordReader } from '@core/sync/RecordSet';
import { findLatestCheckIn } from '@core/wellbeing/checkIns';
import { hasCycleData } from '@core/wellbeing/cycle';
import { INTAKE_ID } from '@core/wellbeing/schemas';

import { t } from '@/i18n';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatSymptoms } from '@/lib/wellbeing/formatWellbeing';

import { Card, ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { CheckInCard } from './CheckInCard';
import { IntakeCard } from './IntakeCard';

interface ClientWellbeingProps {
  client: ClientSummary;
  /** Holds her intake, and her recent check-ins and shared cycle entries. */
  records: RecordReader;
}

function LatestCheckIn({ client, records }: ClientWellbeingProps): ReactNode {
  const checkIn = findLatestCheckIn(records);
  return (
    <Section
      title={t('wellbeing.checkIn.title')}
      action={{
        label: t('wellbeing.checkIn.trend'),
        onPress: () => router.push(`/clients/${client.id}/check-ins`),
      }}
    >
      {checkIn ? (
        <CheckInCard checkIn={checkIn} dateLabel={formatRelativeDate(checkIn.date, client.today)} />
      ) : (
        <Card>
          <Text color="secondary">{t('wellbeing.checkIn.noRecent')}</Text>
        </Card>
      )}
    </Section>
  );
}

/** Renders nothing without entries, so a private log is indistinguishable from an unused one. */
function SharedCycleEntries({ client, records }: ClientWellbeingProps): ReactNode {
  const entries = sortByDate(records.list('cycleEntries')).filter(hasCycleData).reverse();
  if (entries.length === 0) return null;
  return (
    <Section title={t('wellbeing.cycle.title')} detail={t('wellbeing.cycle.coachDetail')}>
      <ListCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            titleVariant="bodyMedium"
            title={formatRelativeDate(entry.date, client.today)}
            subtitle={formatSymptoms(entry)}
            accessory={
              entry.isPeriodDay && <Tag tone="training" label={t('wellbeing.cycle.periodDay')} />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function ClientWellbeing({ client, records }: ClientWellbeingProps): ReactNode {
  return (
    <>
      <LatestCheckIn client={client} records={records} />
      <Section title={t('wellbeing.intake.coachTitle')}>
        <IntakeCard intake={records.get('intakes', INTAKE_ID)} />
      </Section>
      <SharedCycleEntries client={client} records={records} />
    </>
  );
}
