import type { ReactNode } from 'react';

import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { ConnectionStatus } from '@/components/sync/ConnectionStatus';
import { WorkoutHistoryList } from '@/components/training/history/WorkoutHistoryList';
import { t } from '@/i18n';

export default function WorkoutHistoryScreen(): ReactNode {
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationHeader title={t('training.history.title')} />
          <ConnectionStatus />
        </>
      }
    >
      <WorkoutHistoryList />
    </Screen>
  );
}
