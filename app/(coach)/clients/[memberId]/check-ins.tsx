import { router, useLocalSearchParams } from 'expo-router';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';

import { findLatestCheckIn } from '@core/wellbeing/checkIns';

import { Button } from '@/components/Button';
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
  const latestCheckIn = query.data && findLatestCheckIn(query.data);
  useMarkCheckInRead(memberId, latestCheckIn);
  return (
    <Screen
      isScrollable={false}
      header={<ClientHeader memberId={memberId} title={t('wellbeing.checkIn.historyTitle')} />}
      footer={
        latestCheckIn && (
          <Button
            icon={Reply}
            label={t('coaching.reply')}
            onPress={() => router.push(`/thread/${memberId}`)}
          />
        )
      }
    >
      <ListQueryView query={query}>
        {(records) => <CheckInHistory checkIns={records.list('checkIns')} />}
      </ListQueryView>
    </Screen>
  );
}
