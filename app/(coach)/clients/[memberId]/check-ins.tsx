import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { findLatestCheckIn } from '@core/wellbeing/checkIns';

import { ClientHeader } from '@/components/coaching/ClientHeader';
import { ListQueryView } from '@/components/ListQueryView';
import { Screen } from '@/components/Screen';
import { CheckInHistory } from '@/components/wellbeing/CheckInHistory';
import { useClientRecords } from '@/hooks/useClientRecords';
import { useMarkCheckInRead } from '@/hooks/wellbeing/useMarkCheckInRead';
import { t } from '@/i18n';

export default function ClientCheckInsScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useClientRecords(memberId, { collections: ['checkIns'] });
  useMarkCheckInRead(memberId, query.data && findLatestCheckIn(query.data));
  return (
    <Screen
      isScrollable={false}
      header={<ClientHeader memberId={memberId} title={t('wellbeing.checkIn.historyTitle')} />}
    >
      <ListQueryView query={query}>
        {(records) => <CheckInHistory checkIns={records.list('checkIns')} />}
      </ListQueryView>
    </Screen>
  );
}
