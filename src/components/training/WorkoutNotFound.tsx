import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { EmptyState } from '../EmptyState';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { InitialSyncGate } from '../sync/InitialSyncGate';

/** The screen for a link to a workout, a draft or a log that no longer exists. */
export function WorkoutNotFound(): ReactNode {
  return (
    <Screen header={<NavigationHeader />}>
      <InitialSyncGate>
        <EmptyState
          icon={SearchX}
          title={t('training.notFound.title')}
          message={t('training.notFound.message')}
          action={{ label: t('common.goBack'), variant: 'secondary', onPress: closeScreen }}
        />
      </InitialSyncGate>
    </Screen>
  );
}
